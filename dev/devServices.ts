import { Platform } from "react-native";

import { TrackPlot } from "@/features/map/components/TrackPlot";
import type { AppServices } from "@/services/appServices";
import { expoClipboard } from "@/services/clipboard/expoClipboard";
import { createExpoDatabaseDriver } from "@/services/database/expoDatabaseDriver";
import { expoFileTransfer } from "@/services/fileTransfer/expoFileTransfer";
import { expoRandomSource } from "@/services/random/expoRandomSource";

import { devCloudClient } from "./devCloud";
import { createBrowserFileTransfer } from "./fakes/browserFileTransfer";
import { createFakeClock } from "./fakes/fakeClock";
import { createFakeDevice } from "./fakes/fakeDevice";

export const devServices = {
  ...createFakeDevice(createFakeClock(Date.now(), -new Date().getTimezoneOffset())),
  clipboard: expoClipboard,
  cloudClient: devCloudClient,
  databaseDriver: createExpoDatabaseDriver("halfrope-dev.db"),
  fileTransfer: Platform.OS === "web" ? createBrowserFileTransfer() : expoFileTransfer,
  randomSource: expoRandomSource,
  TrackMap: TrackPlot,
} satisfies AppServices;

import { Platform } from "react-native";

import { TrackPlot } from "@/features/map/components/TrackPlot";

import type { AppServices } from "./appServices";
import { expoClipboard } from "./clipboard/expoClipboard";
import { calculateSha256 } from "./cloud/expoSha256";
import { createHttpCloudClient } from "./cloud/httpCloudClient";
import { createExpoDatabaseDriver } from "./database/expoDatabaseDriver";
import { expoFileTransfer } from "./fileTransfer/expoFileTransfer";
import { expoHaptics } from "./haptics/expoHaptics";
import { expoKeepAwake } from "./keepAwake/expoKeepAwake";
import { createExpoLocationSource } from "./location/expoLocationSource";
import { isNativeMapAvailable, NativeTrackMap } from "./map/NativeTrackMap";
import { createAndroidServices, createIosServices } from "./platformServices";
import { expoRandomSource } from "./random/expoRandomSource";
import { createExpoTiltSource } from "./tilt/expoTiltSource";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

const platformServices =
  Platform.OS === "android" ? createAndroidServices(Platform.Version) : createIosServices();

export const deviceServices: AppServices = {
  ...platformServices,
  clipboard: expoClipboard,
  cloudClient: apiUrl ? createHttpCloudClient(apiUrl, calculateSha256) : null,
  databaseDriver: createExpoDatabaseDriver("halfrope.db"),
  fileTransfer: expoFileTransfer,
  haptics: expoHaptics,
  keepAwake: expoKeepAwake,
  locationSource: createExpoLocationSource(),
  randomSource: expoRandomSource,
  tiltSource: createExpoTiltSource(platformServices.clock),
  TrackMap: isNativeMapAvailable() ? NativeTrackMap : TrackPlot,
};

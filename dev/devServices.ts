import type { AppServices } from "@/services/appServices";
import { expoClipboard } from "@/services/clipboard/expoClipboard";
import { createExpoDatabaseDriver } from "@/services/database/expoDatabaseDriver";
import { expoRandomSource } from "@/services/random/expoRandomSource";

import { createFakeClock } from "./fakes/fakeClock";
import { createFakeDevice } from "./fakes/fakeDevice";

export const devServices = {
  ...createFakeDevice(createFakeClock(Date.now(), -new Date().getTimezoneOffset())),
  clipboard: expoClipboard,
  databaseDriver: createExpoDatabaseDriver("halfrope-dev.db"),
  randomSource: expoRandomSource,
} satisfies AppServices;

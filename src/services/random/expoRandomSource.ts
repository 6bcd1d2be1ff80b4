import { getRandomValues, randomUUID } from "expo-crypto";

import type { RandomSource } from "./randomSource";

export const expoRandomSource: RandomSource = {
  createUuid: randomUUID,
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};

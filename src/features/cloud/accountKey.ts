import { z } from "zod";

import { formatHex } from "@/lib/formatHex";
import type { RandomSource } from "@/services/random/randomSource";

import { normalizeCode, splitIntoGroups } from "./codeText";
import type { CloudAccount } from "./types";

const KEY_BYTE_COUNT = 16;
const KEY_LENGTH = KEY_BYTE_COUNT * 2;

/** Converts a typed account code to a key. */
export const accountKeySchema = z
  .string()
  .overwrite((text) => normalizeCode(text).toLowerCase())
  .min(1, "Enter the code from your other phone")
  .regex(/^[0-9a-f]*$/, "A code has only the digits 0 to 9 and the letters A to F")
  .superRefine(({ length }, context) => {
    if (length === KEY_LENGTH) return;
    context.addIssue(`A code has ${KEY_LENGTH} characters, and this one has ${length}`);
  });

export function generateAccount(randomSource: RandomSource): CloudAccount {
  const key = formatHex(randomSource.getRandomBytes(KEY_BYTE_COUNT));
  return { key, isGenerated: true, isAcknowledged: false };
}

export function formatAccountKey(key: string): string {
  return splitIntoGroups(key).join(" ");
}

/** Replaces all but the last four characters. */
export function maskAccountKey(key: string): string {
  return key.slice(-4).padStart(key.length, "•");
}

/** Formats as `•••• 7F2C`. */
export function abbreviateAccountKey(key: string): string {
  return formatAccountKey(maskAccountKey(key).slice(-8));
}

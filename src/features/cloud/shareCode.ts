import { SHARE_CODE_PATTERN } from "@/services/cloud/cloudClient";

import { normalizeCode, splitIntoGroups } from "./codeText";

const LINK_PATTERN = /halfrope:\/\/share\/([0-9a-z-]+)/i;
const GROUPED_CODE_PATTERN = /(?<![\w-])\w{4}-\w{4}-\w{4}(?![\w-])/;

/** Extracts the code from a typed code, a share link, or a message that contains either. */
export function parseShareCode(text: string): string | null {
  const candidate = LINK_PATTERN.exec(text)?.[1] ?? GROUPED_CODE_PATTERN.exec(text)?.[0] ?? text;
  const code = normalizeCode(candidate);
  return SHARE_CODE_PATTERN.test(code) ? code : null;
}

export function formatShareCode(code: string): string {
  return splitIntoGroups(code).join("-");
}

export function formatShareLink(code: string): string {
  return `halfrope://share/${code}`;
}

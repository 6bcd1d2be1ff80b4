import type { Clipboard } from "@/services/clipboard/clipboard";

export function createFakeClipboard(): Clipboard {
  let storedText = "";
  return {
    readText: () => Promise.resolve(storedText),
    writeText(text) {
      storedText = text;
      return Promise.resolve();
    },
  };
}

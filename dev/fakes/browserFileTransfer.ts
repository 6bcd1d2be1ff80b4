import { getDocumentAsync } from "expo-document-picker";

import { createFakeFileTransfer, type FakeFileTransfer } from "./fakeFileTransfer";

/** Shares a file as a browser download, and picks one through the browser's file dialog. */
export function createBrowserFileTransfer(): FakeFileTransfer {
  const fileTransfer = createFakeFileTransfer();
  return {
    ...fileTransfer,
    shareFile({ name, mimeType, content }) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
      return Promise.resolve();
    },
    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      return file ? fileTransfer.addFile(new Uint8Array(await file.arrayBuffer())) : null;
    },
  };
}

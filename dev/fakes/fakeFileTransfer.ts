import { createEmitter } from "@/lib/emitter";
import type { FileTransfer, OutgoingFile } from "@/services/fileTransfer/fileTransfer";

export interface FakeFileTransfer extends FileTransfer {
  sharedFiles: OutgoingFile[];
  /** The result of `pickFile`. */
  pickedUri: string | null;
  /** Stores a file in memory and returns its URI. */
  addFile: (content: string | Uint8Array) => string;
  /** Opens the app with `url`. Without a subscriber, `url` becomes the launch URL. */
  openUrl: (url: string) => void;
}

export function createFakeFileTransfer(): FakeFileTransfer {
  const filesByUri = new Map<string, Uint8Array>();
  const urlEmitter = createEmitter<string>();
  let launchUrl: string | null = null;

  const fileTransfer: FakeFileTransfer = {
    sharedFiles: [],
    pickedUri: null,
    addFile(content) {
      const uri = `content://files/${filesByUri.size + 1}`;
      const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
      filesByUri.set(uri, bytes);
      return uri;
    },
    openUrl(url) {
      if (urlEmitter.getListenerCount() === 0) launchUrl = url;
      urlEmitter.emit(url);
    },
    shareFile(file) {
      fileTransfer.sharedFiles.push(file);
      return Promise.resolve();
    },
    pickFile: () => Promise.resolve(fileTransfer.pickedUri),
    getFileSize: (uri) => filesByUri.get(uri)?.length ?? 0,
    readFile(uri) {
      const bytes = filesByUri.get(uri);
      return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`no file at uri ${uri}`));
    },
    releaseFile: () => undefined,
    subscribeToIncomingUrls(listener) {
      if (launchUrl !== null) listener(launchUrl);
      launchUrl = null;
      return urlEmitter.subscribe(listener);
    },
  };
  return fileTransfer;
}

import type { Listener, Unsubscribe } from "@/lib/emitter";

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
}

/** Exchanges files and links with other apps. */
export interface FileTransfer {
  /** Opens the system share sheet, and resolves when it closes, also after a cancellation. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Opens the system file picker. Returns the file's URI, or null after a cancellation. */
  pickFile: () => Promise<string | null>;
  /** Returns the size in bytes, without reading the content. */
  getFileSize: (uri: string) => number;
  readFile: (uri: string) => Promise<Uint8Array>;
  /** Deletes `uri` if it is a copy that the system made for this app. */
  releaseFile: (uri: string) => void;
  /** Reports each link or file URI that opens the app, starting with the one that launched it. */
  subscribeToIncomingUrls: (listener: Listener<string>) => Unsubscribe;
}

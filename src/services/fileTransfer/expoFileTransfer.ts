import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { FileTransfer } from "./fileTransfer";

/** iOS copies a file that another app opens with this one to this directory, and leaves it there. */
const IOS_INBOX_PATTERN = /^file:.*\/Application\/[^/]+\/Documents\/Inbox\/[^/]+$/;

export const expoFileTransfer: FileTransfer = {
  async shareFile({ name, mimeType, content }) {
    // The receiving app may read the file after the share sheet closes, so the next export deletes it.
    const directory = new Directory(Paths.cache, "exports");
    if (directory.exists) directory.delete();
    directory.create();
    // `Paths.join` leaves these three characters unescaped, and Android's java.net.URI rejects them.
    const file = new File(Paths.join(directory, name).replace(/[[\]^]/g, encodeURIComponent));
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // A renamed file has any type. Without the copy, an oversized file is refused unread.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
    return assets?.[0]?.uri ?? null;
  },

  getFileSize: (uri) => new File(uri).size,

  readFile: (uri) => new File(uri).bytes(),

  releaseFile(uri) {
    // On Android another app chooses `uri`, so it could name one of this app's own files.
    if (Platform.OS !== "ios" || !IOS_INBOX_PATTERN.test(uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  subscribeToIncomingUrls(listener) {
    // expo-linking retains the latest URL, which a later subscriber would otherwise receive again.
    function consumeUrl(url: string): void {
      clearInitialURL();
      listener(url);
    }

    const launchUrl = getLinkingURL();
    if (launchUrl) consumeUrl(launchUrl);
    const subscription = addEventListener("url", ({ url }) => consumeUrl(url));
    return () => subscription.remove();
  },
};

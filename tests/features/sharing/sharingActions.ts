import { act, screen, waitFor } from "@testing-library/react-native";

import { flushUpdates, openTab, pressButton } from "@tests/support/renderApp";

export async function openImportScreen() {
  await openTab("Climbs");
  await pressButton("Import");
}

/** Chooses a file with `content` on the open Import screen. */
export async function chooseFile({ fileTransfer }, content) {
  fileTransfer.pickedUri = fileTransfer.addFile(content);
  await pressButton(/^Choose a file/);
  await waitFor(() => expect(screen.queryByRole("progressbar")).toBeNull());
}

/** Presses the button `name` and returns the file that reaches the system share sheet. */
export async function exportFile({ fileTransfer }, name) {
  const fileCount = fileTransfer.sharedFiles.length;
  await pressButton(name);
  await waitFor(() => expect(fileTransfer.sharedFiles).toHaveLength(fileCount + 1));
  await flushUpdates();
  return fileTransfer.sharedFiles.at(-1);
}

/** Opens the running app with a link or a file URI, as another app does. */
export async function openUrl({ fileTransfer }, url) {
  await act(() => fileTransfer.openUrl(url));
  await flushUpdates();
}

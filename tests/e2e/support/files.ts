import { pressButton } from "./fixtures";

/** Chooses a file with `content` on the open Import screen. */
export async function chooseFile(page, content, name = "climb.json") {
  const fileChooserPromise = page.waitForEvent("filechooser");
  await pressButton(page, /^Choose a file/);
  const file = { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
  await (await fileChooserPromise).setFiles(file);
}

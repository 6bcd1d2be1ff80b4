import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { expoFileTransfer } from "@/services/fileTransfer/expoFileTransfer";

// expo-file-system runs on the in-memory native module that it ships.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-linking", () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const IOS_DOCUMENTS_URI = "file:///private/var/mobile/Containers/Data/Application/4F2A/Documents";

beforeEach(() => {
  jest.resetAllMocks();
});

async function shareText(name, content = "Été") {
  await expoFileTransfer.shareFile({ name, mimeType: "text/csv", content });
  return shareAsync.mock.lastCall[0];
}

async function createFile(uri, content) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  await file.write(content);
  return file;
}

test("the share sheet gets the written file and its type", async () => {
  const uri = await shareText("log.csv", "Été 🧗");
  expect(await new File(uri).text()).toBe("Été 🧗");
  expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: "text/csv" });
});

test("a shared file's URI escapes each character that java.net.URI rejects", async () => {
  const uri = await shareText("#1 [50%] ^{a}.csv");
  expect(uri.split("/").at(-1)).toBe("%231%20%5B50%25%5D%20%5E%7Ba%7D.csv");
});

test("an export deletes the previous one", async () => {
  await shareText("first.csv");
  await shareText("second.csv");
  const files = new Directory(Paths.cache, "exports").list();
  expect(files.map(({ name }) => name)).toEqual(["second.csv"]);
});

test("the picker offers every type and returns the URI of the file, uncopied", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "content://docs/7" }] });
  expect(await expoFileTransfer.pickFile()).toBe("content://docs/7");
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: false });
});

test("a cancelled picker returns null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await expoFileTransfer.pickFile()).toBeNull();
});

test("a file's size is in bytes", async () => {
  const { uri } = await createFile(`${IOS_DOCUMENTS_URI}/a.json`, "Été");
  expect(expoFileTransfer.getFileSize(uri)).toBe(5);
});

test("a file is read as bytes", async () => {
  const { uri } = await createFile(`${IOS_DOCUMENTS_URI}/a.json`, "{}");
  expect([...(await expoFileTransfer.readFile(uri))]).toEqual([123, 125]);
});

test("releasing a file deletes the copy in the iOS inbox", async () => {
  const file = await createFile(`${IOS_DOCUMENTS_URI}/Inbox/a.json`, "{}");
  expoFileTransfer.releaseFile(file.uri);
  expect(file.exists).toBe(false);
});

test("releasing a file never deletes the user's own", async () => {
  const file = await createFile("file:///storage/emulated/0/Documents/Inbox/a.json", "{}");
  expoFileTransfer.releaseFile(file.uri);
  expect(file.exists).toBe(true);
});

test("releasing a file deletes nothing on Android", async () => {
  const file = await createFile(`${IOS_DOCUMENTS_URI}/Inbox/a.json`, "{}");
  const platformOverride = jest.replaceProperty(Platform, "OS", "android");
  expoFileTransfer.releaseFile(file.uri);
  platformOverride.restore();
  expect(file.exists).toBe(true);
});

test("the launch URL reaches only the first subscriber", () => {
  getLinkingURL.mockReturnValue("content://mail/42");
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
  const listener = jest.fn();
  expoFileTransfer.subscribeToIncomingUrls(listener);
  expoFileTransfer.subscribeToIncomingUrls(listener);
  expect(listener.mock.calls).toEqual([["content://mail/42"]]);
});

test("a URL that arrives while the app runs reaches the subscriber", () => {
  const listener = jest.fn();
  expoFileTransfer.subscribeToIncomingUrls(listener);
  addEventListener.mock.lastCall[1]({ url: "halfrope://share/7K3MQ9TD2XHB" });
  expect(listener.mock.calls).toEqual([["halfrope://share/7K3MQ9TD2XHB"]]);
});

test("unsubscribing removes the URL listener", () => {
  const remove = jest.fn();
  addEventListener.mockReturnValue({ remove });
  expoFileTransfer.subscribeToIncomingUrls(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(1);
});

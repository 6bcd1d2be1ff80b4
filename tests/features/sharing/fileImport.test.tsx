import { screen } from "@testing-library/react-native";

import { listClimbOverviews } from "@/features/climbs/repositories/overviewRepository";
import { pressButton, renderApp } from "@tests/support/renderApp";
import { failDatabaseWrites } from "@tests/support/testDatabase";
import { createTestServices } from "@tests/support/testServices";

import { chooseFile, openImportScreen, openUrl } from "./sharingActions";
import { buildFixtureRecord, buildFixtureText, FIXTURE_TEXT } from "../climbPackage/packageFixture";
import { openClimbDetail } from "../climbs/support";

async function renderImportScreen(options) {
  const app = await renderApp(options);
  await openImportScreen();
  return app;
}

test("a chosen file opens as a read-only climb", async () => {
  const { services } = await renderImportScreen();
  await chooseFile(services, FIXTURE_TEXT);

  expect(await screen.findByText("Shared with you")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
});

test("a file imported twice is listed once", async () => {
  const { services } = await renderImportScreen();
  await chooseFile(services, FIXTURE_TEXT);
  await pressButton("Back");
  await pressButton("Import");
  await chooseFile(services, FIXTURE_TEXT);
  await screen.findByText("You already have this climb");
  await pressButton("Back");

  expect(screen.getAllByRole("button", { name: /^Arête du Diable/ })).toHaveLength(1);
});

test("a slow file shows progress", async () => {
  const { services } = await renderApp();
  jest.spyOn(services.fileTransfer, "readFile").mockReturnValue(new Promise(() => undefined));
  await openUrl(services, services.fileTransfer.addFile(FIXTURE_TEXT));

  expect(await screen.findByRole("progressbar", { name: "Importing the climb" })).toBeOnTheScreen();
});

test("a cancelled picker shows no error", async () => {
  await renderImportScreen();
  await pressButton(/^Choose a file/);

  expect(screen.queryByText("This file can't be read")).toBeNull();
  expect(screen.getByRole("button", { name: /^Choose a file/ })).toBeEnabled();
});

test.each([
  ["formatVersion", 2, "It was made with a newer version of Halfrope. Update the app to open it."],
  ["samples[3].t", 0, "Its samples are out of order: samples[3]."],
  ["segments[1].endT", 45_000, "Two parts of its log overlap: segments[2]."],
  ["climb.slopeDeg", 120, "A value is missing, mistyped or out of range: climb.slopeDeg."],
])("a file with %s = %j is refused with its cause", async (path, value, cause) => {
  const { services, database } = await renderImportScreen();
  await chooseFile(services, buildFixtureText(path, value));

  expect(await screen.findByText("This file can't be read")).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(await database.runTransaction(listClimbOverviews)).toEqual([]);
});

test("a file that can't be opened says what to do", async () => {
  const { services } = await renderApp();
  await openUrl(services, "content://mail/expired");

  expect(await screen.findByText(/Save it to your phone/)).toBeOnTheScreen();
});

test("a full disk isn't blamed on the file", async () => {
  const { services } = await renderImportScreen();
  failDatabaseWrites(services.databaseDriver);
  await chooseFile(services, FIXTURE_TEXT);

  expect(await screen.findByText("The climb wasn't saved")).toBeOnTheScreen();
});

test("a file that launches the app is imported", async () => {
  const services = createTestServices();
  services.fileTransfer.openUrl(services.fileTransfer.addFile(FIXTURE_TEXT));
  await renderApp({ services });

  expect(await screen.findByText("Shared with you")).toBeOnTheScreen();
});

test("a newer revision, opened over the older one, is the one that replays", async () => {
  const olderRecord = buildFixtureRecord({ sharedFrom: true, revision: 1, trimEndT: 20_000 });
  const { services } = await openClimbDetail(olderRecord);
  await openUrl(services, services.fileTransfer.addFile(FIXTURE_TEXT));
  await screen.findByText("Updated to your partner's latest version");
  await pressButton("Replay");

  const slider = await screen.findByRole("slider", { name: "Replay position" });
  expect(slider).toHaveAccessibilityValue({ max: 70 });
});

test("an open sheet doesn't cover an incoming file's error", async () => {
  const { services } = await openClimbDetail(buildFixtureRecord());
  await pressButton("Share");
  await openUrl(services, services.fileTransfer.addFile("{}"));
  await screen.findByText("This file can't be read");

  expect(screen.queryByRole("button", { name: "Send as a file" })).toBeNull();
});

test("a URL that holds no climb opens nothing", async () => {
  const { services } = await renderApp();
  await openUrl(services, "halfrope://expo-development-client/?url=metro");

  expect(screen.queryByText("Import a climb")).toBeNull();
});

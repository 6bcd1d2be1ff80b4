import { fireEvent, screen } from "@testing-library/react-native";
import { gunzipSync } from "fflate";

import { listClimbOverviews } from "@/features/climbs/repositories/overviewRepository";
import { flushUpdates, pressButton, pressControl } from "@tests/support/renderApp";
import { failDatabaseWrites } from "@tests/support/testDatabase";

import { exportFile } from "./sharingActions";
import { buildFixtureRecord } from "../climbPackage/packageFixture";
import { openClimbDetail } from "../climbs/support";
import { buildSegmentedRecord } from "../tracking/buildSegmentedRecord";

function openDetail(record = buildFixtureRecord(), settings = {}) {
  return openClimbDetail(record, { settings });
}

function parsePackage({ content }) {
  return JSON.parse(Buffer.from(content).toString());
}

describe("Share", () => {
  test("includes the track and the body weight at first", async () => {
    await openDetail();
    await pressButton("Share");

    expect(screen.getByRole("switch", { name: "GPS track" })).toBeChecked();
    expect(screen.getByRole("switch", { name: "Body weight" })).toBeChecked();
  });

  test("leaves out what is switched off", async () => {
    const { services } = await openDetail();
    await pressButton("Share");
    await pressControl("switch", "GPS track");
    await pressControl("switch", "Body weight");

    const { climb, samples } = parsePackage(await exportFile(services, "Send as a file"));

    expect([climb.bodyKg, samples[3].lat]).toEqual([null, null]);
  });

  test("leaves what is switched off out of a share code too", async () => {
    const settings = { shareIncludesTrack: false, shareIncludesBodyWeight: false };
    const { services } = await openDetail(buildFixtureRecord(), settings);
    const createShare = jest.spyOn(services.cloudClient, "createShare");
    await pressButton("Share");
    await pressButton(/^Create a share code/);
    await screen.findByRole("button", { name: /^Stop sharing/ });

    const { climb, samples } = parsePackage({ content: gunzipSync(createShare.mock.lastCall[1]) });

    expect([climb.bodyKg, samples[3].lat]).toEqual([null, null]);
  });

  test("remembers a switch after a relaunch", async () => {
    const { services } = await openDetail();
    await pressButton("Share");
    await pressControl("switch", "Body weight");
    await screen.unmount();

    await openClimbDetail(buildFixtureRecord(), { services, records: [] });
    await pressButton("Share");

    expect(screen.getByRole("switch", { name: "Body weight" })).not.toBeChecked();
  });

  test("sends nothing if the sheet is closed while the file is prepared", async () => {
    const { services } = await openDetail();
    await pressButton("Share");

    await fireEvent.press(screen.getByRole("button", { name: "Send as a file" }));
    await fireEvent.press(screen.getByRole("button", { name: "Close" }));
    await flushUpdates();

    expect(services.fileTransfer.sharedFiles).toEqual([]);
  });

  test("shows a failure to write the file", async () => {
    const { services } = await openDetail();
    jest.spyOn(services.fileTransfer, "shareFile").mockRejectedValue(new Error("ENOSPC"));
    await pressButton("Share");
    await pressButton("Send as a file");

    expect(await screen.findByText("The file wasn't sent")).toBeOnTheScreen();
  });
});

describe("Export", () => {
  test.each([
    [/^Halfrope file/, "2026-06-13 Arête du Diable.climb.json", "application/json"],
    [/^GPX track/, "2026-06-13 Arête du Diable.gpx", "application/gpx+xml"],
    [/^CSV pitch log/, "2026-06-13 Arête du Diable.csv", "text/csv"],
  ])("%s sends %s", async (buttonName, name, mimeType) => {
    const { services } = await openDetail();
    await pressButton("Export");

    expect(await exportFile(services, buttonName)).toMatchObject({ name, mimeType });
  });

  test("disables GPX, with the reason, for a climb without a track", async () => {
    await openDetail(buildSegmentedRecord([["P1", 60, 10]]));
    await pressButton("Export");

    const name = "GPX track, Needs a GPS track, and this climb has none";
    expect(screen.getByRole("button", { name })).toBeDisabled();
  });

  test("disables GPX, with the reason, while the track is switched off", async () => {
    await openDetail(buildFixtureRecord(), { shareIncludesTrack: false });
    await pressButton("Export");

    const name = "GPX track, Turn on GPS track to export it";
    expect(screen.getByRole("button", { name })).toBeDisabled();
  });
});

describe("Save a copy", () => {
  test("opens a climb that can be edited", async () => {
    await openDetail(buildFixtureRecord({ sharedFrom: true }));
    await pressButton("Save a copy");

    expect(await screen.findByRole("button", { name: "Edit" })).toBeOnTheScreen();
  });

  test("stores the user's own climb, with their body weight, beside the original", async () => {
    const { database } = await openDetail(buildFixtureRecord({ sharedFrom: true }), { bodyKg: 82 });
    await pressButton("Save a copy");
    await screen.findByRole("button", { name: "Edit" });

    const overviews = await database.runTransaction(listClimbOverviews);
    expect(overviews.map(({ climb }) => [climb.bodyKg, climb.sharedFrom]).sort()).toEqual([
      [63.7, true],
      [82, false],
    ]);
  });

  test("shows a failed save", async () => {
    const { services } = await openDetail(buildFixtureRecord({ sharedFrom: true }));
    failDatabaseWrites(services.databaseDriver);
    await pressButton("Save a copy");

    expect(await screen.findByText("That change wasn't saved")).toBeOnTheScreen();
  });
});

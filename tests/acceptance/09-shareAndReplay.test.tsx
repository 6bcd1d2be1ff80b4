import { act, screen } from "@testing-library/react-native";

import { findClimbRecord } from "@/features/climbs/repositories/climbRepository";
import { listClimbOverviews } from "@/features/climbs/repositories/overviewRepository";
import { STYLE_PRESETS } from "@/features/tracking/stylePresets";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { createFakeClock } from "@dev/fakes/fakeClock";
import { createClimbRecord } from "@dev/scenarios/createClimbRecord";
import { generateScenario } from "@dev/scenarios/generateScenario";
import { buildFixtureRecord } from "@tests/features/climbPackage/packageFixture";
import { openClimbDetail } from "@tests/features/climbs/support";
import { chooseFile, exportFile, openImportScreen } from "@tests/features/sharing/sharingActions";
import { startLiveRecording, stopLiveRecording } from "@tests/support/liveApp";
import { pressButton, renderApp } from "@tests/support/renderApp";
import { createTestServices } from "@tests/support/testServices";

const SCENARIO = generateScenario("multiPitch", { pitchCount: 2, durationS: 3600 });
const FIRST_PITCH_T = SCENARIO.labels[0].startT;
const RECIPIENT_SETTINGS = { ...STYLE_PRESETS.fast, countPitchAfterEveryRest: true, bodyKg: 95 };

/** Shares the open climb, and imports the file on a second phone at UTC−8. */
async function transferToRecipient(sender, settings = {}) {
  await pressButton("Share");
  const { content } = await exportFile(sender.services, "Send as a file");
  await screen.unmount();

  const clock = createFakeClock(Date.parse("2027-02-01T03:00:00Z"), -480);
  const recipient = await renderApp({
    services: createTestServices({ clock }),
    settings: { ...RECIPIENT_SETTINGS, ...settings },
  });
  await openImportScreen();
  await chooseFile(recipient.services, content);
  await screen.findByText("Shared with you");
  return recipient;
}

/** Plays the open climb at 1×, and returns the labels of its figures after each second. */
async function playReplay(durationS) {
  await pressButton("Replay");
  await pressButton("Play");
  const labelsPerSecond = [];
  for (let second = 0; second < durationS; second++) {
    await act(() => jest.advanceTimersByTime(1000));
    labelsPerSecond.push(screen.getAllByRole("group").map(({ props }) => props["aria-label"]));
  }
  await pressButton("Back");
  return labelsPerSecond;
}

async function loadReplayData({ database }) {
  const [{ climb }] = await database.runTransaction(listClimbOverviews);
  const { endT, startEpochMs, logEntries, getFiguresAt, getSamples } = createClimbTimeline(
    await database.runTransaction((transaction) => findClimbRecord(transaction, climb.id)),
  );
  const length = Math.ceil(endT / 1000) + 1;
  return {
    startEpochMs,
    samples: getSamples(),
    annotations: logEntries.map(({ annotation }) => annotation),
    figures: Array.from({ length }, (_, second) => getFiguresAt(second * 1000)),
  };
}

test("Replay shows the same figures at every second on the second phone", async () => {
  const sender = await openClimbDetail(buildFixtureRecord());
  const expected = await playReplay(70);
  await transferToRecipient(sender);

  const actual = await playReplay(70);

  expect(actual).toEqual(expected);
  expect(actual[44]).toContain("Above start: 30 m");
});

test("the second phone shows the local time of the route", async () => {
  await transferToRecipient(await openClimbDetail(buildFixtureRecord()));

  expect(screen.getByText(/13 Jun.*08:30/)).toBeOnTheScreen();
});

test.each([
  ["as recorded", {}],
  [
    "trimmed, drift-corrected and annotated",
    {
      trimStartT: FIRST_PITCH_T + 30_500,
      trimEndT: 3_300_000,
      driftCorrectionM: -3.7,
      pitchAnnotations: [
        { t: FIRST_PITCH_T + 20_000, grade: "6a+", role: "led", note: "Wet crack" },
      ],
    },
  ],
])("an hour's climb, %s, arrives with equal figures at every second", async (_name, edits) => {
  const record = createClimbRecord(SCENARIO, { plannedPitches: 2, ...edits });
  const sender = await openClimbDetail(record);

  const recipient = await transferToRecipient(sender, { units: "imperial" });

  expect(await loadReplayData(recipient)).toEqual(await loadReplayData(sender));
});

test("a climb recorded in Live, with a marked pitch and a pause, arrives with equal figures", async () => {
  const sender = await startLiveRecording();
  await sender.playSteps([[60, 12]], { lat: 46.5, lon: 11.8, accuracyM: 5 });
  await pressButton("Mark pitch");
  await pressButton("Pause");
  await sender.playSteps([[20, 0]]);
  await pressButton("Resume");
  await sender.playSteps([[30, -12]]);
  await stopLiveRecording();

  const recipient = await transferToRecipient(sender);

  expect(await loadReplayData(recipient)).toEqual(await loadReplayData(sender));
});

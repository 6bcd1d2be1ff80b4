import { openApp, openClimb, openTab, pressButton, test } from "@tests/e2e/support/fixtures";
import { advanceSeconds, loadSteps } from "@tests/e2e/support/simulatedClimb";

import { captureScreen } from "./support/captureScreen";

const LONG_NAME = "Northwest Face of the Great Tower by the Direct Finish Route";
const PITCH_STEPS = [
  [420, 20],
  [120, 0],
  [420, 21],
  [840, 0],
];
const RAPPEL_STEPS = [
  [90, -26],
  [330, 0],
];

function repeatSteps(steps, count) {
  return Array(count).fill(steps).flat();
}

/** Sets the wall clock to `hour` on 10 January 2027, at UTC+1. */
function setLocalHour(page, hour) {
  return page.evaluate((localHour) => {
    const { clock } = globalThis.halfrope.services;
    clock.getUtcOffsetMin = () => 60;
    clock.shiftWallClock(Date.UTC(2027, 0, 10, localHour - 1) - clock.getEpochMs());
  }, hour);
}

async function prepareRoute(page, { name, pitchCount, units = "metric" }) {
  await openApp(page, { speed: "0", units });
  await setLocalHour(page, 8);
  await loadSteps(page, [
    [60, 0],
    ...repeatSteps(PITCH_STEPS, pitchCount),
    ...repeatSteps(RAPPEL_STEPS, 3),
  ]);
  await page.getByLabel("Route name").fill(name);
  await pressButton(page, /^Planned pitches/);
  await page.getByRole("textbox", { name: "Pitches" }).fill(String(pitchCount));
  await pressButton(page, "Done");
}

function setSpeed(page, speed) {
  return page.evaluate((state) => globalThis.halfrope.simulationStore.setState(state), { speed });
}

async function startRecording(page) {
  await setSpeed(page, 0);
  await pressButton(page, "Start");
  await page.getByRole("button", { name: "Mark pitch" }).waitFor();
}

async function captureState(page, name, visibleText) {
  await page.getByText(visibleText).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `live-${name}`);
}

async function captureSheet(page, name, buttonName) {
  await pressButton(page, buttonName);
  await page.getByRole("dialog").first().waitFor({ state: "attached" });
  await captureScreen(page, `live-${name}`);
  await pressButton(page, "Close");
}

test("a multi-pitch day", async ({ page }) => {
  await prepareRoute(page, { name: "Southeast Buttress", pitchCount: 6 });
  await setSpeed(page, 1);
  await captureState(page, "setup", "Sensor ready");
  await captureSheet(page, "setup-presets", "Presets");
  await captureSheet(page, "setup-rope-length", /^Rope length/);
  await captureSheet(page, "setup-rigging", /^Rappel on/);
  await captureSheet(page, "setup-slope", /^Slope/);
  await captureSheet(page, "setup-plan", /^Planned pitches/);
  await startRecording(page);
  await advanceSeconds(page, 20);
  await captureState(page, "started", "At the start");
  await advanceSeconds(page, 4020);
  await captureState(page, "recording", "Pitch 3 of 6");
  await advanceSeconds(page, 640);
  await pressButton(page, "Mark pitch");
  await captureState(page, "pitch-marked", "Pitch marked");
  await pressButton(page, "Pause");
  await captureState(page, "paused", "Recording is paused");
  await pressButton(page, "Resume");
  await advanceSeconds(page, 6688);
  await captureState(page, "rope-warning", "of rope left");
  await openTab(page, "Climbs");
  await captureState(page, "bar-warning", "No climbs yet");
  await openTab(page, "Live");
  await pressButton(page, "Mute warnings");
  await captureState(page, "muted", "Warnings muted");
  await captureState(page, "drift-and-rope-setup", "Mute rope warnings");
  await openTab(page, "Settings");
  await captureScreen(page, "live-bar");
  await openTab(page, "Live");
  await pressButton(page, "Stop");
  await captureState(page, "stop", "Stop recording?");
  await page.reload();
  await captureState(page, "resume-offer", "Unfinished climb");
});

test("a long day in imperial units", async ({ page }) => {
  await prepareRoute(page, { name: LONG_NAME, pitchCount: 20, units: "imperial" });
  await setSpeed(page, 1);
  await captureState(page, "setup-imperial", "Sensor ready");
  await startRecording(page);
  await advanceSeconds(page, 21_980);
  await captureState(page, "recording-imperial", "Pitch 13 of 20");
  await captureState(page, "after-sunset", "after sunset");
  await advanceSeconds(page, 310);
  await captureState(page, "rope-warning-imperial", "to half rope");
});

test("permissions and device problems", async ({ page }) => {
  await openApp(page, { speed: "0", scenario: "noisy", permissions: "undetermined" });
  await page.evaluate(() => {
    const { audioOutput, recordingService } = globalThis.halfrope.services;
    audioOutput.volume = 0;
    recordingService.requiresLocationUpdates = true;
  });
  await captureState(page, "setup-problems", "No reading from");
  await pressButton(page, "Start");
  await captureState(page, "permissions", "Before you start");
  await pressButton(page, "Start without");
  await captureState(page, "keep-screen-on", "Keep the screen on");
  await advanceSeconds(page, 200);
  await captureState(page, "noisy", "is noisy");
  await page.evaluate(() => (globalThis.halfrope.scenarioPlayer.isSensorSilent = true));
  await advanceSeconds(page, 15);
  await captureState(page, "sensor-silent", "No reading from");
});

test("a descent past the rope's length, and a save failure", async ({ page }) => {
  await openApp(page, { speed: "0" });
  await loadSteps(page, [
    [30, 0],
    [400, -90],
  ]);
  await startRecording(page);
  await advanceSeconds(page, 400);
  await captureState(page, "gauge-off", "further than the rope");
  await page.evaluate(async () => {
    const connection = await globalThis.halfrope.services.databaseDriver.openConnection();
    await connection.executeStatement(
      "create trigger fail_writes before insert on samples begin select raise(abort, 'disk is full'); end",
      [],
    );
  });
  await advanceSeconds(page, 10);
  await captureState(page, "save-failure", "isn't being saved");
  await pressButton(page, "Stop");
  await pressButton(page, "Stop and save");
  await captureState(page, "stop-failure", "wasn't saved");
});

test("a past climb as the plan", async ({ page }) => {
  await openApp(page, { climbs: "sample", speed: "1" });
  await openClimb(page, "Southeast Buttress");
  await pressButton(page, "More");
  await pressButton(page, /^Climb this again/);
  await captureState(page, "setup-reference", "Estimates follow");
  await startRecording(page);
  await advanceSeconds(page, 2000);
  await captureState(page, "recording-reference", "last time");
});

test("no sensor", async ({ page }) => {
  await openApp(page, { scenario: "noSensor" });
  await captureState(page, "no-sensor", "Live tracking unavailable");
});

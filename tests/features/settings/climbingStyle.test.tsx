import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressControl } from "@tests/support/renderApp";

import { openSettings, queryButton } from "./openSettings";

async function saveThreshold(rowName, fieldLabel, text) {
  await pressButton(rowName);
  await fillField(fieldLabel, text);
  await pressButton("Save");
}

test("a preset sets its thresholds", async () => {
  const { loadStoredSettings } = await openSettings("Climbing style");

  await pressControl("radio", "Fast");

  expect(await loadStoredSettings()).toMatchObject({
    stylePreset: "fast",
    climbRateMinMps: 0.05,
    restWindowS: 15,
  });
});

test("a speed typed per minute is stored per second", async () => {
  const { loadStoredSettings } = await openSettings("Climbing style");

  await saveThreshold("Slowest movement, 1.8 m/min", "Vertical speed", "2,4");

  expect((await loadStoredSettings()).climbRateMinMps).toBeCloseTo(0.04, 6);
});

test("changing a threshold makes the style custom", async () => {
  await openSettings("Climbing style");

  await saveThreshold(/^Time to notice a rest/, "Time", "25");
  await pressButton("Back");

  expect(queryButton("Climbing style, Custom")).toBeOnTheScreen();
});

test("typing a preset's threshold back selects the preset again", async () => {
  await openSettings("Climbing style", {
    settings: { units: "imperial", stylePreset: "custom", climbRateMinMps: 0.04 },
  });

  await saveThreshold(/^Slowest movement/, "Vertical speed", "5.9");

  expect(screen.getByRole("radio", { name: "Normal" })).toBeChecked();
});

test("Every rest changes the numbering and keeps the belay threshold", async () => {
  const { loadStoredSettings } = await openSettings("Climbing style", {
    settings: { minBelayRestS: 480 },
  });

  await pressButton("Rest that ends a pitch, 8 min");
  await pressControl("radio", "Every rest");

  expect(await loadStoredSettings()).toMatchObject({
    countPitchAfterEveryRest: true,
    minBelayRestS: 480,
  });
});

test("a duration replaces Every rest", async () => {
  const { loadStoredSettings } = await openSettings("Climbing style", {
    settings: { countPitchAfterEveryRest: true },
  });

  await pressButton("Rest that ends a pitch, Every rest");
  await pressControl("radio", "3 min 30 s");

  expect(await loadStoredSettings()).toMatchObject({
    countPitchAfterEveryRest: false,
    minBelayRestS: 210,
  });
});

test("the rest that ends a rappel is stored in seconds", async () => {
  const { loadStoredSettings } = await openSettings("Climbing style");

  await pressButton(/^Rest that ends a rappel/);
  await pressControl("radio", "5 min");

  expect((await loadStoredSettings()).minAnchorRestS).toBe(300);
});

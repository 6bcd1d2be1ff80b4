import { buildTrace } from "@dev/scenarios/buildTrace";

/** Loads a noise-free trace of `[seconds, metres]` steps. It plays from `startS` once recording. */
export function loadSteps(page, steps, startS = 0) {
  const position = { lat: 46.5107, lon: 11.7712, accuracyM: 6 };
  const readings = buildTrace(steps).map((reading) => ({ ...reading, position }));
  return page.evaluate(
    ([json, second]) => globalThis.halfrope.scenarioPlayer.loadReadings(JSON.parse(json), second),
    [JSON.stringify(readings), startS],
  );
}

export function advanceSeconds(page, secondCount) {
  return page.evaluate(
    (count) => globalThis.halfrope.scenarioPlayer.advanceSeconds(count),
    secondCount,
  );
}

import { analyzeTrace } from "@dev/analyze/analyzeTrace";
import { generateScenario } from "@dev/scenarios/generateScenario";

import { climbBy, trackSteps } from "../support/trackSteps";

describe.each([17, 21, 25])("a weather front of %d m an hour", (driftM) => {
  test("logs no pitch on the ground", () => {
    expect(trackSteps([[3600, driftM]]).getPitchHeights()).toEqual([]);
  });

  test("logs no rappel on the ground when the pressure rises", () => {
    expect(trackSteps([[3600, -driftM]]).getRappelHeights()).toEqual([]);
  });

  test("logs no pitch on the ground with 0.2 m of noise", () => {
    const { readings, setup } = generateScenario("stationary", {
      driftMPerHour: driftM,
      noiseM: 0.2,
      windM: 0.1,
      durationS: 3600,
    });

    expect(analyzeTrace(readings, setup).pitches).toEqual([]);
  });

  describe.each(["multi", "single"] as const)("at a belay on a %s route", (routeType) => {
    const trackBelay = () => trackSteps([climbBy(24), [3600, driftM]], { routeType });

    test("adds nothing to the pitch", () => {
      expect(trackBelay().getPitchHeights().map(Math.round)).toEqual([24]);
    });

    test("sounds no warning", () => {
      expect(trackBelay().getEvents("ropeWarning")).toEqual([]);
    });
  });
});

import {
  DEFAULT_DETECTION_SETTINGS,
  STYLE_PRESET_NAMES,
  STYLE_PRESETS,
} from "@/features/tracking/stylePresets";

import {
  climbBy,
  createTraceDriver,
  descendBy,
  fallBy,
  restFor,
  trackSteps,
} from "../support/trackSteps";

const getActivity = (steps) => trackSteps(steps).tracker.getState().activity;

describe.each(STYLE_PRESET_NAMES)("with the %s preset", (presetName) => {
  const detectionSettings = { ...DEFAULT_DETECTION_SETTINGS, ...STYLE_PRESETS[presetName] };

  test.each([0, 5, 15, 600])(
    "0.1 m/s after a %d s rest is Climbing in pitch 1 within 10 s",
    (restS) => {
      const state = trackSteps([restFor(restS), climbBy(1)], {
        detectionSettings,
      }).tracker.getState();

      expect(state).toMatchObject({ activity: "climb", activitySinceT: restS * 1000 });
      expect(state.openSegments.at(-1)).toMatchObject({ type: "climb", pitchNo: 1 });
    },
  );
});

test("the state switches 10 s after the onset, and no sooner", () => {
  const driver = createTraceDriver([restFor(60), descendBy(20)]);

  expect(driver.playUntil(69).tracker.getState().activity).toBe("rest");
  expect(driver.playUntil(70).tracker.getState().activity).toBe("rappel");
});

test.each([
  [0.035, "climb"],
  [0.025, "rest"],
  [-0.025, "rest"],
  [-0.035, "rappel"],
])("a steady %d m/s is %s", (speedMps, expectedActivity) => {
  expect(getActivity([restFor(60), [60, 60 * speedMps]])).toBe(expectedActivity);
});

test("a stop is Resting within the rest window, counted from the stop", () => {
  const state = trackSteps([climbBy(10), restFor(20)]).tracker.getState();

  expect(state).toMatchObject({ activity: "rest", activitySinceT: 100_000 });
});

test("a fall never shows as Rappelling", () => {
  const driver = createTraceDriver([climbBy(20), restFor(60), fallBy(5), restFor(60)]);
  const activities = Array.from(
    { length: 60 },
    (_, offsetS) => driver.playUntil(260 + offsetS).tracker.getState().activity,
  );

  expect(new Set(activities)).toEqual(new Set(["rest"]));
});

import { getThresholds } from "@/features/tracking/detection/thresholds";
import { DEFAULT_DETECTION_SETTINGS } from "@/features/tracking/stylePresets";

test("without noise the rate test uses the settings as they are", () => {
  expect(getThresholds(0, DEFAULT_DETECTION_SETTINGS)).toMatchObject({
    smoothingS: 1,
    toleranceM: 0.6,
    rateWindowS: 20,
  });
});

test("noise lengthens the smoothing and the window of the rate test", () => {
  expect(getThresholds(2, DEFAULT_DETECTION_SETTINGS)).toMatchObject({
    smoothingS: 45,
    toleranceM: 2.1,
    rateWindowS: 70,
  });
});

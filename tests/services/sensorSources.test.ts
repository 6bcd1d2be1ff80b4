import { Accelerometer, Barometer } from "expo-sensors";

import { createNativeClock } from "@/services/clock/nativeClock";
import { createExpoPressureSource } from "@/services/pressure/expoPressureSource";
import { createExpoTiltSource } from "@/services/tilt/expoTiltSource";

jest.mock("expo-sensors", () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
  Barometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

const clock = createNativeClock({ getMonotonicMs: () => 5000 });

function convertMeasurement(source, sensor, measurement) {
  const listener = jest.fn();
  source.subscribe(listener);
  sensor.addListener.mock.lastCall[0](measurement);
  return listener.mock.lastCall[0];
}

test("a pressure reading has the clock's timestamp, not the sensor's", () => {
  const measurement = { pressure: 871.25, timestamp: 3.2 };

  expect(convertMeasurement(createExpoPressureSource(clock), Barometer, measurement)).toEqual({
    timestampMs: 5000,
    pressureHpa: 871.25,
  });
});

test("a tilt reading has the clock's timestamp, not the sensor's", () => {
  const measurement = { x: 0.1, y: -0.9, z: 0.3, timestamp: 3.2 };

  expect(convertMeasurement(createExpoTiltSource(clock), Accelerometer, measurement)).toEqual({
    timestampMs: 5000,
    x: 0.1,
    y: -0.9,
    z: 0.3,
  });
});

test.each([
  [-60, 60],
  [0, 0],
  [420, -420],
])("a JavaScript time zone offset of %i is a UTC offset of %i", (timezoneOffset, expected) => {
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(timezoneOffset);

  expect(clock.getUtcOffsetMin()).toBe(expected);
});

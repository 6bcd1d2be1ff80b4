import { act, screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "@tests/support/renderApp";
import { createTestServices } from "@tests/support/testServices";

import { buildTiltReadings } from "./tiltReadings";

async function openSlopeTool(services = createTestServices()) {
  await renderApp({ services });
  await pressButton("Measure");

  function holdPhone(startMs, endMs, ...anglesDeg) {
    const readings = buildTiltReadings(startMs, endMs, ...anglesDeg);
    return act(() => readings.forEach(services.tiltSource.emit));
  }
  return { services, holdPhone };
}

test("the measured angle becomes the slope of the setup", async () => {
  const { holdPhone } = await openSlopeTool();

  await holdPhone(0, 3000, 64);
  await pressButton("Use 64°");

  expect(screen.getByRole("button", { name: "Slope, 64°" })).toBeOnTheScreen();
});

test("before 3 s the live angle shows and can't be used", async () => {
  const { holdPhone } = await openSlopeTool();

  await holdPhone(0, 1000, 64);

  expect(screen.getByLabelText("Slope 64°")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Measuring…" })).toBeDisabled();
});

test("a haptic signals the end of the measurement", async () => {
  const { services, holdPhone } = await openSlopeTool();

  await holdPhone(0, 4000, 64);

  expect(services.haptics.playedPatterns).toEqual(["confirmation"]);
});

test("the result stays when the phone leaves the rock", async () => {
  const { holdPhone } = await openSlopeTool();

  await holdPhone(0, 3000, 64);
  await holdPhone(3100, 7000, 30);

  expect(screen.getByRole("button", { name: "Use 64°" })).toBeEnabled();
});

test("Measure again takes a new average", async () => {
  const { holdPhone } = await openSlopeTool();
  await holdPhone(0, 3000, 64);

  await pressButton("Measure again");
  await holdPhone(5000, 8000, 67);

  expect(screen.getByRole("button", { name: "Use 67°" })).toBeEnabled();
});

test.each([
  [[63.5, 64.5], "Steady, within 1°"],
  [[64, 66.5, 61.5], "Shaky, within 3°"],
])("readings of %j are described as %s", async (anglesDeg, expectedHint) => {
  const { holdPhone } = await openSlopeTool();

  await holdPhone(0, 3000, ...anglesDeg);

  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

test("an angle under 10° is explained and offers 10°", async () => {
  const { holdPhone } = await openSlopeTool();

  await holdPhone(0, 3000, 4);

  expect(screen.getByText(/^Under 10° is too flat to track/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Use 10°" })).toBeEnabled();
});

test("leaving the tool stops the accelerometer", async () => {
  const { services } = await openSlopeTool();

  await pressButton("Back");

  expect(services.tiltSource.getListenerCount()).toBe(0);
});

test("a phone without an accelerometer gets an explanation", async () => {
  const services = createTestServices();
  services.tiltSource.isPresent = false;

  await openSlopeTool(services);

  expect(screen.getByText("This phone can't measure slope")).toBeOnTheScreen();
});

import { act, screen } from "@testing-library/react-native";

import {
  fireAccessibilityAction,
  fireGesture,
  fireLayout,
  tapChart,
} from "@tests/features/chart/viewEvents";
import { buildTrackedRecord, getNorthboundPosition } from "@tests/features/map/buildTrackedRecord";
import { buildSegmentedRecord, TWO_PITCH_DAY } from "@tests/features/tracking/buildSegmentedRecord";
import { setAppState } from "@tests/support/appState";
import {
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from "@tests/support/renderApp";
import { createTestServices } from "@tests/support/testServices";

const TWO_PITCH_RECORD = buildTrackedRecord(TWO_PITCH_DAY, getNorthboundPosition, {
  slopeDeg: 90,
  bodyKg: 70,
});

/** The plot and the scrubber are 220 pixels wide, so one pixel of the two-pitch day is 10 seconds. */
async function openReplay(record = TWO_PITCH_RECORD, services = createTestServices()) {
  await renderApp({ records: [record], services });
  await openTab("Climbs");
  await pressButton(/^Test route/);
  await pressButton("Replay");
  await fireLayout(await screen.findByRole("slider", { name: "Replay position" }), 244, 56);
  await fireLayout(screen.getByTestId("climb-chart"), 256, 140);
}

function getScrubber() {
  return screen.getByRole("slider", { name: "Replay position" });
}

/** Includes the 50 ms that pass while the button is pressed. */
async function playFor(durationMs) {
  await pressButton("Play");
  await act(() => jest.advanceTimersByTimeAsync(durationMs - 50));
}

describe("Replay", () => {
  it("moves the figures, the chart cursor and the map marker together", async () => {
    const TrackMap = jest.fn(() => null);
    await openReplay(TWO_PITCH_RECORD, createTestServices({ TrackMap }));

    await fireGesture("scrubber-drag", [{ x: 20 }, { x: 60 }, { x: 128 }]);
    await flushUpdates();

    expect(screen.getByText("Pitch 2 of 2")).toBeOnTheScreen();
    expect(screen.getByLabelText("Above start: 40 m")).toBeOnTheScreen();
    expect(screen.getByRole("slider", { name: /^Height chart/ })).toHaveAccessibilityValue({
      now: 1160,
    });
    expect(TrackMap.mock.lastCall[0].marker.lat).toBeCloseTo(46.0232, 6);
  });

  it("plays at the chosen speed", async () => {
    await openReplay();
    await pressControl("radio", "10×");

    await playFor(3000);

    expect(getScrubber()).toHaveAccessibilityValue({ text: "0:30 of 36:40" });
  });

  it("stands still after Pause", async () => {
    await openReplay();
    await playFor(1000);

    await pressButton("Pause");
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(getScrubber()).toHaveAccessibilityValue({ text: "1:00 of 36:40" });
  });

  it("pauses when the app moves to the background", async () => {
    await openReplay();
    await playFor(1000);

    await setAppState("background");
    await setAppState("active");

    expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
  });

  it("ends on the figures of the summary", async () => {
    await openReplay();
    await tapChart(200);

    await playFor(4000);

    expect(screen.getByLabelText("Up: 2 pitches, 50.0 m, 0h08")).toBeOnTheScreen();
    expect(screen.getByLabelText("Down: 2 rappels, 50.0 m, 0h02")).toBeOnTheScreen();
    expect(screen.getByLabelText("kcal: 134")).toBeOnTheScreen();
    await pressButton("Back");
    expect(screen.getByLabelText("Distance climbed: 50.0 m")).toBeOnTheScreen();
    expect(screen.getByLabelText("Distance rappelled: 50.0 m")).toBeOnTheScreen();
    expect(screen.getByLabelText("Calories: 134 kcal")).toBeOnTheScreen();
  });

  it("skips between pitches", async () => {
    await openReplay();

    for (const name of ["Next pitch", "Next pitch", "Next pitch", "Previous pitch"]) {
      await pressButton(name);
    }

    expect(screen.getByText("Pitch 2 of 2")).toBeOnTheScreen();
  });

  it("seeks to a moment that is tapped on the chart", async () => {
    await openReplay();

    await tapChart(110);

    expect(getScrubber()).toHaveAccessibilityValue({ text: "18:20 of 36:40" });
  });

  it("seeks through an accessibility action", async () => {
    await openReplay();

    await fireAccessibilityAction(getScrubber(), "increment");

    expect(getScrubber()).toHaveAccessibilityValue({ text: "1:50 of 36:40" });
  });

  it("centres a zoomed chart on a cursor that leaves it", async () => {
    await openReplay();
    await pressButton("Zoom in");
    await pressButton("Zoom in");

    await pressButton("Next pitch");
    await pressButton("Next pitch");

    await tapChart(0);
    expect(getScrubber()).toHaveAccessibilityValue({ now: 785 });
  });

  it("reads No track for a climb without fixes", async () => {
    await openReplay(buildSegmentedRecord(TWO_PITCH_DAY));

    expect(screen.getByText("No track")).toBeOnTheScreen();
  });

  it("has nothing to play in a climb without samples", async () => {
    await openReplay(buildSegmentedRecord([]));

    expect(screen.getByRole("button", { name: "Play" })).toBeDisabled();
  });

  it.each([
    ["3 seconds", [["rest", 3, 0]], "0:03 of 0:03", "Above start: 0 m"],
    ["descent only", [["R1", 60, -30]], "1:00 of 1:00", "Below start: 30 m"],
    [
      "72 hours",
      [
        ["rest", 258_599, 0],
        ["P1", 600, 45],
      ],
      "71:59:59 of 71:59:59",
      "Above start: 45 m",
    ],
  ])("plays a climb of %s to its end", async (_name, steps, expectedPosition, expectedHeight) => {
    await openReplay(buildSegmentedRecord(steps));
    await pressControl("radio", "60×");
    await pressButton("Next pitch");

    await playFor(11_000);

    expect(getScrubber()).toHaveAccessibilityValue({ text: expectedPosition });
    expect(screen.getByLabelText(expectedHeight)).toBeOnTheScreen();
  });
});

import { screen } from "@testing-library/react-native";

import { buildSegmentedRecord, TWO_PITCH_DAY } from "@tests/features/tracking/buildSegmentedRecord";
import { openTab, pressButton, pressControl, renderApp } from "@tests/support/renderApp";

import { fireAccessibilityAction, fireGesture, fireLayout, tapChart } from "./viewEvents";

/** The plot is 220 pixels wide, so one pixel of the two-pitch day is 10 seconds. */
async function openChart(steps = TWO_PITCH_DAY, settings = {}) {
  await renderApp({ records: [buildSegmentedRecord(steps, { slopeDeg: 90 })], settings });
  await openTab("Climbs");
  await pressButton(/^Test route/);
  await fireLayout(await screen.findByTestId("climb-chart"), 256, 180);
}

function getChart() {
  return screen.getByRole("slider", { name: /^Height chart/ });
}

describe("the chart of Climb detail", () => {
  it("has a text summary", async () => {
    await openChart();

    expect(getChart()).toHaveAccessibleName(
      "Height chart: 2 pitches and 2 rappels over 37 min, between 0 m and 50 m",
    );
  });

  it("shows the values at a tapped moment", async () => {
    await openChart();

    await tapChart(116);

    for (const text of ["Pitch 2 · Climbing", "19:20", "40 m", "6.0 m/min"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("follows a drag, in imperial units", async () => {
    await openChart(TWO_PITCH_DAY, { units: "imperial" });

    await fireGesture("chart-drag", [{ x: 100 }, { x: 120 }, { x: 158 }]);

    expect(getChart()).toHaveAccessibilityValue({
      text: "Rappel 1 · Rappelling, 26:20, 131 ft, 98.4 ft/min, 90°",
    });
  });

  it("says that a moment in a gap was not recorded", async () => {
    await openChart([
      ["P1", 100, 10],
      ["gap", 100, 0],
      ["P2", 100, 10],
    ]);

    await tapChart(110);

    expect(getChart()).toHaveAccessibilityValue({ text: "Not recorded, 2:30" });
  });

  it("zooms in around the cursor with a button", async () => {
    await openChart();
    await tapChart(220);

    await pressButton("Zoom in");

    await tapChart(0);
    expect(getChart()).toHaveAccessibilityValue({ now: 1100 });
  });

  it("moves the cursor of a zoomed chart with a drag after a long press", async () => {
    await openChart();
    await pressButton("Zoom in");

    await fireGesture("chart-long-press-drag", [{ x: 20 }, { x: 60 }, { x: 220 }]);

    expect(getChart()).toHaveAccessibilityValue({ now: 1650 });
  });

  it("pans with two fingers", async () => {
    await openChart();
    await pressButton("Zoom in");

    await fireGesture(
      "chart-two-finger-drag",
      [0, -10, -22].map((translationX) => ({ translationX })),
    );

    await tapChart(0);
    expect(getChart()).toHaveAccessibilityValue({ now: 660 });
  });

  it("shows the whole climb again after Reset zoom", async () => {
    await openChart();
    await pressButton("Zoom in");

    await pressButton("Reset zoom");

    await tapChart(220);
    expect(getChart()).toHaveAccessibilityValue({ now: 2200 });
  });

  it("zooms, pans and moves the cursor through accessibility actions", async () => {
    await openChart();

    for (const actionName of ["zoomIn", "panLater", "increment"]) {
      await fireAccessibilityAction(getChart(), actionName);
    }

    expect(getChart()).toHaveAccessibilityValue({ now: 1155 });
  });

  it("grows by one subplot for each series that is on", async () => {
    await openChart();

    await pressControl("checkbox", "Speed");
    await pressControl("checkbox", "Slope");

    expect(screen.getByTestId("climb-chart")).toHaveStyle({ height: 316 });
  });

  it("says so when the climb has no samples", async () => {
    await openChart([]);

    expect(screen.getByText("No heights were recorded")).toBeOnTheScreen();
  });
});

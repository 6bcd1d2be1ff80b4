import { createChartGeometry } from "@/features/chart/chartGeometry";
import { calculateAxisWidth, createChartLayout } from "@/features/chart/chartLayout";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { buildSegmentedRecord, TWO_PITCH_DAY } from "@tests/features/tracking/buildSegmentedRecord";

/** The plot runs from x = 0 to 300. Without subplots, its heights run from y = 108 up to 8. */
function drawChart(steps, { span, units = "metric", seriesNames = [], originT, climb } = {}) {
  const timeline = createClimbTimeline(buildSegmentedRecord(steps, { slopeDeg: 90, ...climb }));
  const size = { width: 308, height: 130 + 68 * seriesNames.length };
  const layout = createChartLayout(size, 0, span ?? { startT: 0, endT: timeline.endT });
  return createChartGeometry({ timeline, layout, units, seriesNames, originT });
}

function listLabels(ticks) {
  return ticks.map(({ label }) => label);
}

describe("the height plot", () => {
  it("draws each state as its own path", () => {
    expect(
      drawChart([
        ["P1", 1, 20],
        ["rest", 1, 0],
        ["R1", 1, -20],
      ]).height.paths,
    ).toEqual({
      climb: "M0,108L100,8",
      rest: "M100,8L200,8",
      rappel: "M200,8L300,108",
    });
  });

  it("draws neither line nor fill in a gap", () => {
    const { paths, areaPath } = drawChart([
      ["P1", 1, 10],
      ["gap", 28, 0],
      ["P2", 1, 10],
    ]).height;

    expect(paths.climb).toBe("M0,108L10,58M290,58L300,8");
    expect(areaPath).toBe("M0,108L10,58V108H0.0ZM290,58L300,8V108H290.0Z");
  });

  it("draws a level rest as one edge", () => {
    expect(drawChart([["rest", 600, 0]]).height.paths.rest).toBe("M0,108L300,108");
  });

  it("labels the axis with round feet in imperial units", () => {
    expect(listLabels(drawChart(TWO_PITCH_DAY, { units: "imperial" }).height.ticks)).toEqual([
      "0",
      "50",
      "100",
      "150",
    ]);
  });

  it("labels a descent with negative heights", () => {
    expect(listLabels(drawChart([["R1", 60, -30]]).height.ticks)).toEqual([
      "−30",
      "−20",
      "−10",
      "0",
    ]);
  });

  it("fits the axis to the visible span", () => {
    const span = { startT: 1_060_000, endT: 1_260_000 };

    expect(listLabels(drawChart(TWO_PITCH_DAY, { span }).height.ticks)).toEqual([
      "30",
      "35",
      "40",
      "45",
      "50",
    ]);
  });

  it("widens the axis for four-digit feet", () => {
    const timeline = createClimbTimeline(buildSegmentedRecord([["P1", 60, 400]]));

    expect([
      calculateAxisWidth(timeline, "metric"),
      calculateAxisWidth(timeline, "imperial"),
    ]).toEqual([28, 41]);
  });
});

describe("the time axis", () => {
  it.each([
    [0, 3, ["0:00", "0:01", "0:02", "0:03"]],
    [3600, 3630, ["1:00:00", "1:00:10", "1:00:20", "1:00:30"]],
    [0, 2200, ["0h00", "0h10", "0h20", "0h30"]],
    [0, 19_800, ["0h", "1h", "2h", "3h", "4h", "5h"]],
    [0, 259_200, ["0h", "12h", "24h", "36h", "48h", "60h", "72h"]],
  ])("has round labels from %d s to %d s", (startS, endS, expected) => {
    const span = { startT: startS * 1000, endT: endS * 1000 };

    expect(listLabels(drawChart([], { span }).timeTicks)).toEqual(expected);
  });
});

describe("an origin after the start", () => {
  const steps = [["P1", 1800, 30]];

  it("is 0 on the time axis", () => {
    expect(drawChart(steps, { originT: 660_000 }).timeTicks.slice(0, 3)).toEqual([
      { position: expect.closeTo(10), label: "−0h10" },
      { position: expect.closeTo(60), label: "−0h05" },
      { position: expect.closeTo(110), label: "0h00" },
    ]);
  });

  it("is 0 on the height axis", () => {
    expect(drawChart(steps, { originT: 900_000 }).height.ticks).toContainEqual({
      position: 58,
      label: "0",
    });
  });
});

describe("the subplots", () => {
  it("scales the speed to a rappel that is shorter than a pixel", () => {
    const steps = [
      ["rest", 10_010, 0],
      ["R1", 40, -20],
      ["rest", 10_000, 0],
    ];

    const [speed] = drawChart(steps, { seriesNames: ["speed"] }).subplots;

    expect([speed.title, ...listLabels(speed.ticks)]).toEqual(["Speed (m/min)", "0", "30"]);
  });

  it("converts the speed to feet per minute", () => {
    const [speed] = drawChart(TWO_PITCH_DAY, {
      seriesNames: ["speed"],
      units: "imperial",
    }).subplots;

    expect([speed.title, ...listLabels(speed.ticks)]).toEqual(["Speed (ft/min)", "0", "100"]);
  });

  it("draws 45° halfway up the slope axis, and nothing in a gap", () => {
    const steps = [
      ["P1", 100, 10],
      ["gap", 100, 0],
      ["P2", 100, 10],
    ];

    const [slope] = drawChart(steps, { seriesNames: ["slope"], climb: { slopeDeg: 45 } }).subplots;

    expect(slope.ticks).toEqual([
      { position: 176, label: "0" },
      { position: 138, label: "90" },
    ]);
    expect(slope.paths.climb).toBe("M0,157L100,157M200,157L300,157");
  });
});

import { render, screen } from "@testing-library/react-native";
import { useState } from "react";

import { App } from "@/App";
import { ClimbChart } from "@/features/chart/components/ClimbChart";
import { useChartZoom } from "@/features/chart/hooks/useChartZoom";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { buildSegmentedRecord, TWO_PITCH_DAY } from "@tests/features/tracking/buildSegmentedRecord";
import { flushUpdates } from "@tests/support/renderApp";
import { createTestServices } from "@tests/support/testServices";

import { fireLayout, tapChart } from "./viewEvents";

function ControlledChart(props) {
  const [cursorT, setCursorT] = useState(0);
  const zoom = useChartZoom(props.timeline.endT);
  return (
    <ClimbChart {...props} zoom={zoom} height={180} cursorT={cursorT} onSelectTime={setCursorT} />
  );
}

async function renderChart(props) {
  await render(
    <App services={createTestServices()}>
      <ControlledChart {...props} />
    </App>,
  );
  await fireLayout(await screen.findByTestId("climb-chart"), 256, 180);
  await flushUpdates();
}

describe("ClimbChart", () => {
  const timeline = createClimbTimeline(buildSegmentedRecord(TWO_PITCH_DAY));

  it("moves the cursor without decimating the heights again", async () => {
    const toTimelineHeight = jest.spyOn(timeline, "toTimelineHeight");
    await renderChart({ timeline, isFutureDimmed: true });
    expect(toTimelineHeight).toHaveBeenCalled();
    toTimelineHeight.mockClear();

    await tapChart(110);

    expect(screen.getByRole("slider")).toHaveAccessibilityValue({ now: 1100 });
    expect(toTimelineHeight).not.toHaveBeenCalled();
  });

  it("hands the plot and its time scale to the overlay", async () => {
    const renderOverlay = jest.fn();

    await renderChart({ timeline, renderOverlay });

    const [{ plot, toX, toTime }] = renderOverlay.mock.lastCall;
    expect(plot).toEqual({ left: 28, top: 8, width: 220, height: 150 });
    expect([toX(1_100_000), toTime(248)]).toEqual([138, 2_200_000]);
  });
});

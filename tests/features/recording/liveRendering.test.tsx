import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";

import { App } from "@/App";
import { setAppState } from "@tests/support/appState";
import { startLiveRecording } from "@tests/support/liveApp";
import { pressButton } from "@tests/support/renderApp";
import { createTestServices } from "@tests/support/testServices";
import { createTracePlayer } from "@tests/support/tracePlayer";

/** A text has a new `style` array after each render of its component. */
function mapTextStyles() {
  return new Map(screen.getAllByText(/./).map((text) => [text, text.props.style]));
}

test("a sample at a belay renders only the state badge and the elapsed time", async () => {
  const { playSteps } = await startLiveRecording();
  await playSteps([
    [31, 0],
    [100, 20],
    [41, 0],
  ]);
  const earlierStyles = mapTextStyles();

  await playSteps([[1, 0]]);

  const renderedTexts = [...mapTextStyles()]
    .filter(([text, style]) => earlierStyles.get(text) !== style)
    .map(([text]) => text.props.children);
  expect(renderedTexts).toEqual(["Resting", "0:42", "Elapsed", "2:52"]);
});

test("nothing renders in the background", async () => {
  const services = createTestServices();
  const handleRender = jest.fn();
  await render(
    <Profiler id="app" onRender={handleRender}>
      <App services={services} />
    </Profiler>,
  );
  await pressButton("Start");
  await setAppState("background");
  handleRender.mockClear();

  await act(() => createTracePlayer(services).playSteps([[300, 30]]));
  const backgroundRenderCount = handleRender.mock.calls.length;
  await setAppState("active");

  expect(backgroundRenderCount).toBe(0);
  expect(screen.getByLabelText("Above start: 30 m")).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";

import { buildScenario } from "@dev/scenarios/buildTrace";
import { createClimbRecord } from "@dev/scenarios/createClimbRecord";
import { openEditor } from "@tests/features/editing/openEditor";
import { fillField, pressButton } from "@tests/support/renderApp";

test("changing the slope from 90° to 45° multiplies the distances by 1.414 and keeps the heights", async () => {
  await openEditor(
    createClimbRecord(
      buildScenario(
        [
          [60, 0],
          [300, 30],
          [360, 0],
          [100, -20],
          [60, 0],
        ],
        { slopeDeg: 90 },
      ),
    ),
  );

  await pressButton("Slope of whole climb, 90°");
  await fillField("Slope", "45");
  await pressButton("Done");
  await pressButton("Save");

  expect(await screen.findByLabelText("Distance climbed: 42.4 m")).toBeOnTheScreen();
  expect(screen.getByLabelText("Distance rappelled: 28.3 m")).toBeOnTheScreen();
  expect(screen.getByLabelText("Height climbed: 30.0 m")).toBeOnTheScreen();
  expect(screen.getByLabelText("Height rappelled: 20.0 m")).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";

import { buildScenario } from "@dev/scenarios/buildTrace";
import { createClimbRecord } from "@dev/scenarios/createClimbRecord";
import { openEditor } from "@tests/features/editing/openEditor";
import { pressButton } from "@tests/support/renderApp";

test("trimming 2 min from the end of a 10-minute climb saves 8 min as revision 2", async () => {
  const record = createClimbRecord(
    buildScenario([
      [60, 0],
      [300, 30],
      [240, 0],
    ]),
    { revision: 1 },
  );
  const { loadStoredRecord } = await openEditor(record);

  await pressButton(/^Trim/);
  await pressButton("End −1 min");
  await pressButton("End −1 min");
  await pressButton("Done");
  await pressButton("Save");

  expect(await screen.findByLabelText("Duration: 8 min")).toBeOnTheScreen();
  expect((await loadStoredRecord()).climb.revision).toBe(2);
});

import { screen } from "@testing-library/react-native";

import { pressButton, renderApp } from "@tests/support/renderApp";
import { createTestServices } from "@tests/support/testServices";

function renderWithoutBarometer() {
  const services = createTestServices();
  services.pressureSource.isPresent = false;
  return renderApp({ services });
}

test("without a barometer, Live shows the unavailable panel and no Start", async () => {
  await renderWithoutBarometer();

  expect(screen.getByText("Live tracking unavailable on this phone")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Start" })).not.toBeOnTheScreen();
});

test("the unavailable panel links to Climbs", async () => {
  await renderWithoutBarometer();

  await pressButton("Go to Climbs");

  expect(screen.getByRole("tab", { name: "Climbs" })).toBeSelected();
});

import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { App } from "@/App";
import { RenderErrorBoundary } from "@/startup/RenderErrorBoundary";
import { pressButton, renderApp } from "@tests/support/renderApp";
import { failDatabaseWrites } from "@tests/support/testDatabase";
import { createTestServices } from "@tests/support/testServices";

test("opens on the Live tab", async () => {
  await renderApp();

  expect(screen.getByRole("tab", { name: "Live" })).toBeSelected();
});

describe("a database that fails to open", () => {
  test("shows an explanation", async () => {
    const services = createTestServices();
    failDatabaseWrites(services.databaseDriver);

    await render(<App services={services} />);

    expect(await screen.findByText("Halfrope can't open your climbs")).toBeOnTheScreen();
  });

  test("opens on a retry once the cause is gone", async () => {
    const services = createTestServices();
    const restoreWrites = failDatabaseWrites(services.databaseDriver);
    await render(<App services={services} />);
    await screen.findByText("Halfrope can't open your climbs");

    restoreWrites();
    await pressButton("Try again");

    expect(await screen.findByRole("tab", { name: "Live" })).toBeOnTheScreen();
  });
});

test("a screen that throws renders again on a retry", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  let shouldThrow = true;
  function UnstableScreen() {
    if (shouldThrow) throw new Error("shouldThrow is true");
    return <Text>Recovered</Text>;
  }
  await render(<UnstableScreen />, { wrapper: RenderErrorBoundary });

  shouldThrow = false;
  await pressButton("Try again");

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});

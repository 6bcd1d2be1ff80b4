import { screen } from "@testing-library/react-native";

import { listRoutePresets } from "@/features/settings/repositories/routePresetRepository";
import { fillField, pressButton, pressControl } from "@tests/support/renderApp";
import { failDatabaseWrites } from "@tests/support/testDatabase";

import { openSettings, queryButton } from "./openSettings";

test("an added preset appears in the list", async () => {
  await openSettings("Route presets");

  await pressButton("Add preset");
  await fillField("Preset name", " Home crag ");
  await pressControl("radio", "Sport");
  await fillField("Slope", "82,5");
  await fillField("Rope length", "70");
  await pressButton("Save");

  expect(queryButton("Home crag, Sport · 82.5° slope · 70 m rope")).toBeOnTheScreen();
});

test("renaming a preset in imperial units keeps its metric rope length", async () => {
  const { database } = await openSettings("Route presets", { settings: { units: "imperial" } });

  await pressButton("Alpine, 60° slope · 196.9 ft rope");
  await fillField("Preset name", "Ridges");
  await pressButton("Save");

  expect((await database.runTransaction(listRoutePresets)).at(-1)).toEqual({
    id: 4,
    name: "Ridges",
    routeType: "alpine",
    slopeDeg: 60,
    ropeLengthM: 60,
  });
});

test("a blank name is refused", async () => {
  await openSettings("Route presets");

  await pressButton("Add preset");
  await fillField("Preset name", "  ");
  await pressButton("Save");

  expect(screen.getByText("Enter a name")).toBeOnTheScreen();
});

test("a preset is deleted after confirmation", async () => {
  await openSettings("Route presets");

  await pressButton(/^Sport/);
  await pressButton("Delete");
  await pressButton("Delete preset");

  expect(screen.getAllByRole("button", { name: /m rope$/ })).toHaveLength(3);
  expect(queryButton(/^Sport/)).toBeNull();
});

test("closing with typed text asks first", async () => {
  await openSettings("Route presets");

  await pressButton("Add preset");
  await fillField("Preset name", "Home crag");
  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("a failed save keeps the typed text", async () => {
  const { services } = await openSettings("Route presets");
  failDatabaseWrites(services.databaseDriver);

  await pressButton("Add preset");
  await fillField("Preset name", "Home crag");
  await pressButton("Save");

  expect(screen.getByLabelText("Preset name")).toHaveDisplayValue("Home crag");
});

import { screen } from "@testing-library/react-native";

import { fillField, pressButton, pressControl } from "@tests/support/renderApp";
import { failDatabaseWrites } from "@tests/support/testDatabase";

import { openSettings, queryButton } from "./openSettings";

test("imperial units change the displayed values", async () => {
  await openSettings();

  await pressControl("radio", "Imperial");

  expect(queryButton("Body weight, 154.3 lb")).toBeOnTheScreen();
  expect(queryButton("Rope warning margin, 16.4 ft")).toBeOnTheScreen();
});

describe("body weight", () => {
  test('typed as "72,5" is stored as 72.5 kg', async () => {
    const { loadStoredSettings } = await openSettings("Body weight");

    await fillField("Weight", "72,5");
    await pressButton("Save");

    expect((await loadStoredSettings()).bodyKg).toBe(72.5);
    expect(queryButton("Body weight, 72.5 kg")).toBeOnTheScreen();
  });

  test("keeps the typed text after a failed save, for a retry", async () => {
    const { services, loadStoredSettings } = await openSettings("Body weight");
    const restoreWrites = failDatabaseWrites(services.databaseDriver);
    await fillField("Weight", "81");
    await pressButton("Save");
    await screen.findByText("That change wasn't saved");

    restoreWrites();
    await pressButton("Save");

    expect((await loadStoredSettings()).bodyKg).toBe(81);
  });

  test("outside its range is refused with the range", async () => {
    const { loadStoredSettings } = await openSettings("Body weight");

    await fillField("Weight", "0");
    await pressButton("Save");

    expect(screen.getByText("Enter a number from 20 to 250 kg")).toBeOnTheScreen();
    expect((await loadStoredSettings()).bodyKg).toBe(70);
  });
});

test("a margin typed in feet is stored in metres", async () => {
  const { loadStoredSettings } = await openSettings("Rope warning margin", {
    settings: { units: "imperial" },
  });

  await fillField("Margin", "25");
  await pressButton("Save");

  expect((await loadStoredSettings()).ropeWarnMarginM).toBe(7.62);
});

test("the spoken status can be turned off", async () => {
  const { loadStoredSettings } = await openSettings("Spoken status");

  await pressControl("radio", "Off");

  expect((await loadStoredSettings()).voiceIntervalMin).toBe(0);
});

test("keeping the screen on can be turned off", async () => {
  const { loadStoredSettings } = await openSettings();

  await pressControl("switch", "Keep screen on");

  expect((await loadStoredSettings()).keepAwakeEnabled).toBe(false);
});

test("a failed save is reported and the stored value stays displayed", async () => {
  const { services } = await openSettings();
  failDatabaseWrites(services.databaseDriver);

  await pressControl("radio", "Imperial");

  expect(await screen.findByText("That change wasn't saved")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Metric" })).toBeChecked();
});

describe("voice content", () => {
  test("Hear it speaks the chosen items", async () => {
    const { services } = await openSettings("What to say", { settings: { voiceItems: ["state"] } });

    await pressControl("checkbox", "Height above start");
    await pressControl("checkbox", "State and pitch number");
    await pressButton("Hear it");

    expect(services.audioOutput.spokenTexts).toEqual(["118 metres above start."]);
  });

  test("the last item can't be removed", async () => {
    await openSettings("What to say", { settings: { voiceItems: ["calories"] } });

    expect(screen.getByRole("checkbox", { name: "Calories" })).toBeDisabled();
  });
});

test("About states the accuracy limits in the chosen units", async () => {
  await openSettings("About and safety", { settings: { units: "imperial" } });

  expect(screen.getByText(/about 13 ft an hour, and by 56 ft or more/)).toBeOnTheScreen();
});

import { act, screen } from "@testing-library/react-native";

import { setAppState } from "@tests/support/appState";
import { openTab, pressButton, pressControl, renderApp } from "@tests/support/renderApp";
import { createTestServices } from "@tests/support/testServices";

import { openSettings, queryButton } from "./openSettings";

const ROW_LABEL = "Volume and Bluetooth buttons";

describe("the accessibility disclosure", () => {
  test("opens no system setting when it is declined", async () => {
    const { services } = await openSettings(ROW_LABEL);
    const openSystemSettings = jest.spyOn(services.triggerSource, "openAccessibilitySettings");

    await pressButton("Accessibility service, Off");
    await pressButton("No thanks");

    expect(openSystemSettings).not.toHaveBeenCalled();
  });

  test("turns the buttons on and opens the system setting when it is accepted", async () => {
    const { services, loadStoredSettings } = await openSettings(ROW_LABEL);
    const openSystemSettings = jest.spyOn(services.triggerSource, "openAccessibilitySettings");

    await pressButton("Accessibility service, Off");
    await pressButton("Agree and continue");

    expect((await loadStoredSettings()).triggersEnabled).toBe(true);
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

test("the service's state is read again on return from the system settings", async () => {
  const { services } = await openSettings(ROW_LABEL);

  await setAppState("background");
  services.triggerSource.isServiceEnabled = true;
  await setAppState("active");

  expect(
    await screen.findByRole("button", { name: "Accessibility service, On" }),
  ).toBeOnTheScreen();
});

describe("the button test", () => {
  async function startButtonTest() {
    const { services } = await openSettings(ROW_LABEL, { settings: { triggersEnabled: true } });
    await pressButton("Test your button");
    return services;
  }

  test("plays a tone, so that the system routes headset buttons to the app", async () => {
    const { audioOutput } = await startButtonTest();

    expect(audioOutput.playedTones).toEqual(["prompt"]);
  });

  test("recognises a double press", async () => {
    const { triggerSource } = await startButtonTest();

    await act(() => triggerSource.emit({ timestampMs: 0, type: "press" }));
    await act(() => triggerSource.emit({ timestampMs: 300, type: "press" }));

    expect(screen.getByText("Double press works")).toBeOnTheScreen();
  });

  test("is unavailable during a recording", async () => {
    await renderApp({ settings: { triggersEnabled: true } });
    await pressButton("Start");

    await openTab("Settings");
    await pressButton(`${ROW_LABEL}, On`);

    expect(queryButton("Test after this climb")).toBeDisabled();
  });

  test("releases the buttons when it ends", async () => {
    const { triggerSource } = await startButtonTest();

    await pressButton("Done");

    expect(triggerSource.getListenerCount()).toBe(0);
  });
});

describe("on iOS", () => {
  function openIosSetup() {
    const services = createTestServices();
    services.triggerSource.supportsVolumeKeys = false;
    return openSettings("Headset button", { services });
  }

  test("there is no accessibility service to set up", async () => {
    await openIosSetup();

    expect(screen.getByText(/doesn't let apps use its volume buttons/)).toBeOnTheScreen();
    expect(queryButton(/^Accessibility service/)).toBeNull();
  });

  test("the button test recognises a headset press", async () => {
    const { services } = await openIosSetup();
    await pressControl("switch", "Use buttons while recording");
    await pressButton("Test your button");

    await act(() => services.triggerSource.emit({ timestampMs: 0, type: "press" }));

    expect(screen.getByText("One press works")).toBeOnTheScreen();
  });
});

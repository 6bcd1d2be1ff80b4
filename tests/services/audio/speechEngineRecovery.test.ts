import { reloadAppAsync } from "expo";
import { AppState } from "react-native";

import { installSpeechEngineRecovery } from "@/services/audio/speechEngineRecovery";

import { createFakeNativeModule } from "../fakeNativeModule";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn(async () => undefined) }));
jest.mock("react-native", () => ({ AppState: { addEventListener: jest.fn() } }));

function createFixture() {
  jest.clearAllMocks();
  const nativeModule = createFakeNativeModule();
  installSpeechEngineRecovery(nativeModule);
  return { nativeModule, changeAppState: AppState.addEventListener.mock.lastCall[1] };
}

test("the app reloads when it returns after its Activity was destroyed", () => {
  const { nativeModule, changeAppState } = createFixture();

  nativeModule.emit("onActivityDestroy");
  changeAppState("active");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("unlocking the screen doesn't reload the app", () => {
  const { changeAppState } = createFixture();

  changeAppState("background");
  changeAppState("active");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

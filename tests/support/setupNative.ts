import { configure } from "@testing-library/react-native";
import { configureReanimatedLogger, ReanimatedLogLevel } from "react-native-reanimated";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

configure({ asyncUtilTimeout: 5000 });

// sonner-native passes dependency arrays to Reanimated, which ignores them with a warning.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Timers advance only inside Testing Library's asynchronous queries, so no test depends on the
// machine's speed and no update happens outside `act`.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
});

afterEach(() => {
  jest.clearAllTimers();
});

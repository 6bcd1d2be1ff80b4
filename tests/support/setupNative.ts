import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

configure({ asyncUtilTimeout: 5000 });

// Timers advance only inside Testing Library's asynchronous queries, so no test depends on the
// machine's speed and no update happens outside `act`.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
});

afterEach(() => {
  jest.clearAllTimers();
});

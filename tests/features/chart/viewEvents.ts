import { act, fireEvent } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

export function fireLayout(element, width, height) {
  return fireEvent(element, "layout", { nativeEvent: { layout: { width, height } } });
}

export function fireAccessibilityAction(element, actionName) {
  return fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
}

export function fireGesture(testId, events) {
  return act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

export function tapChart(x) {
  return fireGesture("chart-tap", [{ x, state: State.ACTIVE }]);
}

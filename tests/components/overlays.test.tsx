import { act, render, screen } from "@testing-library/react-native";
import { BackHandler, Keyboard, Text } from "react-native";

import { OverlayHost } from "@/components/ui/Overlay";
import { Sheet } from "@/components/ui/Sheet";

function TestScreen({ sheetTitle, onClose }) {
  return (
    <OverlayHost>
      <Text>Screen content</Text>
      {sheetTitle && (
        <Sheet key={sheetTitle} title={sheetTitle} onClose={() => onClose(sheetTitle)}>
          <Text>Sheet content</Text>
        </Sheet>
      )}
    </OverlayHost>
  );
}

function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

test("an open sheet hides the screen from screen readers", async () => {
  await render(<TestScreen sheetTitle="Rope" />);

  expect(screen.getByText("Sheet content")).toBeOnTheScreen();
  expect(screen.queryByText("Screen content")).toBeNull();
});

test("a closed sheet returns the screen to screen readers", async () => {
  await render(<TestScreen sheetTitle="Rope" />);

  await screen.rerender(<TestScreen />);

  expect(screen.getByText("Screen content")).toBeOnTheScreen();
});

test("a sheet dismisses the keyboard of the screen behind it", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await render(<TestScreen sheetTitle="Rope" />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("no view claims a touch on a sheet's text, which would stop it from scrolling", async () => {
  await render(<TestScreen sheetTitle="Rope" />);

  const ancestors = listAncestors(screen.getByText("Sheet content"));

  expect(ancestors.some(({ props }) => props.onStartShouldSetResponder?.())).toBe(false);
});

test("Android back closes the sheet that replaced another", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  const onClose = jest.fn();
  await render(<TestScreen sheetTitle="Menu" onClose={onClose} />);
  await screen.rerender(<TestScreen sheetTitle="Note" onClose={onClose} />);
  const [, pressBack] = addBackListener.mock.lastCall;

  await act(pressBack);

  expect(onClose.mock.calls).toEqual([["Note"]]);
});

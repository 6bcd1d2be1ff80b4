import { screen } from "@testing-library/react-native";

import { buildSegmentedRecord, TWO_PITCH_DAY } from "@tests/features/tracking/buildSegmentedRecord";
import { openTab, pressButton, renderApp } from "@tests/support/renderApp";

const RECORDS = [
  buildSegmentedRecord([["P1", 60, 38]], {
    id: "sport",
    name: "Sunny Wall",
    createdAt: "2027-01-07T09:00:00.000Z",
  }),
  buildSegmentedRecord(TWO_PITCH_DAY, { id: "multi", name: "Raven Slab" }),
];

async function openLogbook(records = RECORDS) {
  await renderApp({ records });
  await openTab("Climbs");
  await pressButton(/^This year/);
}

test("opens on the current year", async () => {
  await openLogbook();

  expect(screen.getByLabelText("January: 38 m")).toBeOnTheScreen();
});

test("omits the months that haven't begun", async () => {
  await openLogbook();

  expect(screen.queryByLabelText(/^February/)).toBeNull();
});

test("shows an earlier year on request", async () => {
  await openLogbook();

  await pressButton("Previous year");

  expect(screen.getByLabelText("June: 50 m")).toBeOnTheScreen();
});

test("a record opens its climb", async () => {
  await openLogbook();

  await pressButton(/^Biggest day/);

  expect(screen.getByRole("heading", { name: "Raven Slab" })).toBeOnTheScreen();
});

test("is empty with only a partner's climb", async () => {
  await openLogbook([buildSegmentedRecord(TWO_PITCH_DAY, { sharedFrom: true })]);

  expect(screen.getByText("Your logbook is empty")).toBeOnTheScreen();
});

import { fireEvent, screen } from "@testing-library/react-native";

import { buildSegmentedRecord, TWO_PITCH_DAY } from "@tests/features/tracking/buildSegmentedRecord";
import { fillField, flushUpdates, openTab, pressButton, renderApp } from "@tests/support/renderApp";
import { failDatabaseWrites } from "@tests/support/testDatabase";
import { createTestServices } from "@tests/support/testServices";

import { failTableReads } from "./support";

const RECORDS = [
  buildSegmentedRecord(TWO_PITCH_DAY, {
    id: "own",
    name: "Céüse arête",
    createdAt: "2027-01-08T23:30:00.000Z",
    utcOffsetMin: 60,
  }),
  buildSegmentedRecord([["R1", 60, -25]], { id: "shared", name: "Pine Creek", sharedFrom: true }),
];

async function openClimbList(options = {}) {
  const app = await renderApp({ records: RECORDS, ...options });
  await openTab("Climbs");
  return app;
}

const queryRow = (name) => screen.queryByRole("button", { name: new RegExp(`^${name}`) });

async function requestDeletion(name) {
  await fireEvent(queryRow(name), "accessibilityAction", { nativeEvent: { actionName: "delete" } });
  await flushUpdates();
}

test("a row shows the local date, route type, height and duration", async () => {
  await openClimbList({ settings: { units: "imperial" } });

  expect(queryRow("Céüse")).toHaveTextContent(/Sat 9 Jan · Multi-pitch164 ft · 37 min/);
});

test("a month heading names the year unless it is the current one", async () => {
  await openClimbList();

  expect(screen.getByRole("heading", { name: "January" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "June 2026" })).toBeOnTheScreen();
});

test("only a partner's climb has the Shared badge", async () => {
  await openClimbList();

  expect(queryRow("Pine Creek")).toHaveTextContent(/Shared/);
  expect(queryRow("Céüse")).not.toHaveTextContent(/Shared/);
});

test("listing 1,000 climbs and opening their logbook reads no sample or segment rows", async () => {
  const services = createTestServices();
  const queries = [];
  services.databaseDriver.onStatement = (sql) => sql.startsWith("select") && queries.push(sql);
  const record = buildSegmentedRecord([["P1", 3, 5]], { createdAt: "2027-01-02T09:00:00.000Z" });
  const records = Array.from({ length: 1000 }, (_, index) => ({
    ...record,
    climb: { ...record.climb, id: `climb-${index}` },
  }));

  await openClimbList({ services, records });
  await pressButton(/^This year: 5,000 m/);

  expect(queries.filter((sql) => /"samples"|"segments"/.test(sql))).toEqual([]);
});

test("a list that failed to load appears on a retry", async () => {
  const { services } = await renderApp({ records: RECORDS });
  const restoreReads = failTableReads(services.databaseDriver, "summaries");
  await openTab("Climbs");
  await screen.findByText("Your climbs didn't load");

  restoreReads();
  await pressButton("Try again");

  expect(queryRow("Céüse")).toBeOnTheScreen();
});

describe("search", () => {
  test("keeps only the matching climbs", async () => {
    await openClimbList();

    await fillField("Search climbs", "CEUSE");

    expect(queryRow("Céüse")).toBeOnTheScreen();
    expect(queryRow("Pine Creek")).toBeNull();
  });

  test("says when nothing matches", async () => {
    await openClimbList();

    await fillField("Search climbs", "Eiger");

    expect(screen.getByText("No climbs found")).toBeOnTheScreen();
  });

  test("shows every climb again once it is cleared", async () => {
    await openClimbList();
    await fillField("Search climbs", "Eiger");

    await pressButton("Clear search");

    expect(queryRow("Pine Creek")).toBeOnTheScreen();
  });
});

describe("the delete action", () => {
  test("removes the climb after confirmation", async () => {
    await openClimbList();
    await requestDeletion("Céüse");

    await pressButton("Delete");

    expect(queryRow("Céüse")).toBeNull();
    expect(queryRow("Pine Creek")).toBeOnTheScreen();
  });

  test("keeps the climb when cancelled", async () => {
    await openClimbList();
    await requestDeletion("Céüse");

    await pressButton("Cancel");

    expect(queryRow("Céüse")).toBeOnTheScreen();
  });

  test("reports a failed write", async () => {
    const { services } = await openClimbList();
    await requestDeletion("Céüse");
    failDatabaseWrites(services.databaseDriver);

    await pressButton("Delete");
    await pressButton("Cancel");

    expect(await screen.findByText("That change wasn't saved")).toBeOnTheScreen();
  });
});

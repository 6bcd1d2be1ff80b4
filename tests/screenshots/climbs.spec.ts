import { openApp, openClimb, openTab, pressButton, test } from "@tests/e2e/support/fixtures";

import { captureScreen } from "./support/captureScreen";

const selectOption = (page, name) => page.getByRole("radio", { name, exact: true }).click();

async function openPitchDiagram(page, climbName) {
  await openClimb(page, climbName);
  await selectOption(page, "Log");
  await selectOption(page, "Pitches");
}

async function openOverview(page, climbName) {
  await openClimb(page, climbName);
  await selectOption(page, "Log");
  await page.getByRole("radio", { name: "Pitches" }).waitFor();
  await selectOption(page, "Overview");
}

/** Changes the database without the app's knowledge. */
function executeSql(page, sql) {
  return page.evaluate(async (statement) => {
    const connection = await globalThis.halfrope.services.databaseDriver.openConnection();
    await connection.executeStatement(statement, []);
  }, sql);
}

/** Launches the app on a database whose reads of `tableName` either fail or never finish. */
async function interceptReads(page, tableName, outcome) {
  await openApp(page, { climbs: "sample" });
  await page.evaluate(
    async (options) => {
      const connection = await globalThis.halfrope.services.databaseDriver.openConnection();
      const { executeStatement } = connection;
      connection.executeStatement = async (sql, parameters) => {
        if (!sql.includes(`"${options.tableName}"`)) return executeStatement(sql, parameters);
        if (options.outcome === "error") throw new Error("disk I/O error");
        return new Promise(() => undefined);
      };
    },
    { tableName, outcome },
  );
}

for (const units of ["metric", "imperial"]) {
  test(`list, logbook and detail in ${units} units`, async ({ page }) => {
    await openApp(page, { climbs: "sample", units });
    await openTab(page, "Climbs");
    await page.getByText("Sunny Wall").waitFor();
    await captureScreen(page, `climbs-list-${units}`);

    await pressButton(page, /^This year/);
    await captureScreen(page, `logbook-${units}`);
    await page.getByText("Most pitches").scrollIntoViewIfNeeded();
    await captureScreen(page, `logbook-records-${units}`);
    await pressButton(page, "Back");

    await openOverview(page, "Southeast Buttress");
    await captureScreen(page, `detail-overview-${units}`);
    await page.getByText("Route slope").last().scrollIntoViewIfNeeded();
    await captureScreen(page, `detail-figures-${units}`);
    await selectOption(page, "Map");
    await captureScreen(page, `detail-map-${units}`);
    await selectOption(page, "Log");
    await captureScreen(page, `detail-log-${units}`);
    await selectOption(page, "Pitches");
    await captureScreen(page, `detail-diagram-${units}`);
    await pressButton(page, /^Pitch 3/);
    await captureScreen(page, `detail-expanded-${units}`);
  });
}

test("search, sheets and dialogs", async ({ page }) => {
  await openApp(page, { climbs: "sample" });
  await openTab(page, "Climbs");
  await page.getByLabel("Search climbs").fill("ceuse");
  await captureScreen(page, "climbs-search");
  await page.getByLabel("Search climbs").fill("Eiger");
  await captureScreen(page, "climbs-no-results");
  await pressButton(page, "Clear search");

  await openOverview(page, "North Ridge");
  await captureScreen(page, "detail-read-only");
  await pressButton(page, "Back");

  await openPitchDiagram(page, "Sunny Wall");
  await captureScreen(page, "detail-diagram-sport");
  await pressButton(page, /^Pitch 1/);
  await pressButton(page, "Add grade and note");
  await captureScreen(page, "detail-pitch-sheet");
  await pressButton(page, "Close");
  await pressButton(page, "More");
  await captureScreen(page, "detail-menu");
  await pressButton(page, "Add a note");
  await captureScreen(page, "detail-note-sheet");
  await pressButton(page, "Close");
  await pressButton(page, "More");
  await pressButton(page, "Delete");
  await captureScreen(page, "detail-delete-dialog");
});

test("a 60-character name, 30 pitches, 1 pitch and very short climbs", async ({ page }) => {
  await openApp(page, { climbs: "edgeCases", units: "imperial" });
  await openTab(page, "Climbs");
  await page.getByText("One pitch").waitFor();
  await captureScreen(page, "climbs-long-name");

  await openOverview(page, "Northwest Face");
  await captureScreen(page, "detail-long-name");
  await selectOption(page, "Log");
  await selectOption(page, "Pitches");
  await captureScreen(page, "detail-diagram-30-pitches");
  await pressButton(page, "Back");

  await openPitchDiagram(page, "One pitch");
  await captureScreen(page, "detail-diagram-1-pitch");
  await selectOption(page, "Map");
  await captureScreen(page, "detail-no-track");
  await pressButton(page, "Back");

  await openOverview(page, "Three seconds");
  await captureScreen(page, "detail-3-seconds");
  await pressButton(page, "Back");

  await openOverview(page, "No samples");
  await captureScreen(page, "detail-no-samples");
  await selectOption(page, "Log");
  await captureScreen(page, "detail-log-empty");
});

test("no climbs", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Climbs");
  await page.getByText("No climbs yet").waitFor();
  await captureScreen(page, "climbs-empty");
});

test("an empty logbook and a climb that no longer exists", async ({ page }) => {
  await openApp(page, { climbs: "sample" });
  await executeSql(page, "update climbs set shared_from = 1");
  await openTab(page, "Climbs");
  await pressButton(page, /^This year/);
  await captureScreen(page, "logbook-empty");
  await pressButton(page, "Back");

  await executeSql(page, "delete from climbs");
  await openClimb(page, "Sunny Wall");
  await page.getByText("This climb isn't on your phone").waitFor();
  await captureScreen(page, "detail-not-found");
});

for (const outcome of ["loading", "error"]) {
  test(`${outcome} states`, async ({ page }) => {
    await interceptReads(page, "summaries", outcome);
    await openTab(page, "Climbs");
    await captureScreen(page, `climbs-${outcome}`);

    await interceptReads(page, "samples", outcome);
    await openClimb(page, "Southeast Buttress");
    await selectOption(page, "Log");
    await captureScreen(page, `detail-log-${outcome}`);
    await selectOption(page, "Overview");
    await captureScreen(page, `detail-overview-${outcome}`);
  });
}

import { openTab, pressButton, renderApp } from "@tests/support/renderApp";

/** Launches the app with `record` stored, and opens it from Climbs. */
export async function openClimbDetail(record, options = {}) {
  const app = await renderApp({ records: [record], ...options });
  await openTab("Climbs");
  await pressButton(new RegExp(`^${record.climb.name}`));
  return app;
}

/** Makes each read of `tableName` fail until the returned function is called. */
export function failTableReads(driver, tableName) {
  driver.onStatement = (sql) => {
    if (sql.startsWith("select") && sql.includes(`"${tableName}"`))
      throw new Error("disk I/O error");
  };
  return () => {
    driver.onStatement = () => undefined;
  };
}

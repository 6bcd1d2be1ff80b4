import { openDatabase } from "@/db/database";
import { insertClimbRecord } from "@/features/climbs/repositories/climbRepository";
import {
  initializeSettings,
  updateSettings,
} from "@/features/settings/repositories/settingsRepository";
import { createNodeDatabaseDriver } from "@dev/fakes/nodeDatabaseDriver";

/** Opens a migrated database that holds the given climb `records` and `settings`. */
export async function openTestDatabase({
  driver = createNodeDatabaseDriver(),
  records = [],
  settings = {},
} = {}) {
  const database = await openDatabase(driver);
  await database.runTransaction(async (transaction) => {
    await initializeSettings(transaction);
    await updateSettings(transaction, settings);
    for (const record of records) await insertClimbRecord(transaction, record);
  });
  return database;
}

/** Makes every write fail, as on a full disk, until the returned function is called. */
export function failDatabaseWrites(driver) {
  driver.onStatement = (sql) => {
    if (/^(insert|update|delete)/i.test(sql)) throw new Error("database or disk is full");
  };
  return () => {
    driver.onStatement = () => undefined;
  };
}

import { openDatabase } from "@/db/database";
import { loadSettings, updateSettings } from "@/features/settings/repositories/settingsRepository";
import { createNodeDatabaseDriver } from "@dev/fakes/nodeDatabaseDriver";
import { flushPromises } from "@tests/support/playback";
import { openTestDatabase } from "@tests/support/testDatabase";

test("opening a connection again waits for its open transaction", async () => {
  const connection = await createNodeDatabaseDriver().openConnection();
  const driver = { openConnection: async () => connection };
  const firstDatabase = await openTestDatabase({ driver });
  const transactionEnd = Promise.withResolvers();
  void firstDatabase.runTransaction(async (transaction) => {
    await transactionEnd.promise;
    await updateSettings(transaction, { bodyKg: 81 });
  });
  await flushPromises();

  const [secondDatabase] = await Promise.all([
    openDatabase(driver),
    flushPromises().then(transactionEnd.resolve),
  ]);

  expect((await secondDatabase.runTransaction(loadSettings)).bodyKg).toBe(81);
});

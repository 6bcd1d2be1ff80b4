import {
  buildRecord,
  createPhonePair,
  createSyncedPhone,
  joinAccount,
  listCloudNotes,
} from "./testPhone";

/**
 * Yields a relaunched phone for each SQL statement of `operation`, after a kill just before that
 * statement. Each request lies between two statements, so this covers a kill around each too.
 */
async function* killAtEachStatement(preparePhone, operation) {
  for (let killIndex = 0; ; killIndex++) {
    const phone = await preparePhone();
    const wasKilled = await new Promise((resolve) => {
      let statementIndex = 0;
      phone.databaseDriver.onStatement = () => {
        if (statementIndex++ !== killIndex) return;
        phone.databaseDriver.killConnections();
        resolve(true);
      };
      void operation(phone).then(() => resolve(false));
    });
    yield phone.relaunchApp();
    if (!wasKilled) return;
  }
}

const syncClimbs = (phone) => phone.syncClimbs();

test("a kill at any step of a restore leaves the climb whole or absent", async () => {
  const oldPhone = await createSyncedPhone();
  const expected = await oldPhone.loadRecord();
  const phones = killAtEachStatement(
    () => joinAccount(oldPhone),
    (phone) => phone.restoreAllClimbs(),
  );

  for await (const phone of phones) {
    expect([null, expected]).toContainEqual(await phone.loadRecord());
    await phone.syncClimbs();
    await phone.restoreAllClimbs();
    expect(await phone.loadRecord()).toEqual(expected);
  }
});

test("a kill at any step of an upload doesn't make the next edit a conflict", async () => {
  async function preparePhone() {
    const phone = await createSyncedPhone();
    await phone.editClimb({ note: "first" });
    return phone;
  }

  for await (const phone of killAtEachStatement(preparePhone, syncClimbs)) {
    await phone.editClimb({ note: "second" });
    await phone.syncClimbs();
    expect(await listCloudNotes(phone)).toEqual(["second"]);
  }
});

test("a kill at any step of a conflict keeps each version exactly once", async () => {
  async function preparePhone() {
    const { phone, otherPhone } = await createPhonePair();
    await otherPhone.editClimb({ note: "theirs" });
    await otherPhone.syncClimbs();
    await phone.editClimb({ note: "ours" });
    return phone;
  }

  for await (const phone of killAtEachStatement(preparePhone, syncClimbs)) {
    await phone.syncClimbs();
    expect(await phone.listNotes()).toEqual(["ours", "theirs"]);
    expect(await listCloudNotes(phone)).toEqual(["ours", "theirs"]);
  }
});

test("a kill at any step of a cloud deletion completes it after the relaunch", async () => {
  async function preparePhone() {
    const phone = await createSyncedPhone([buildRecord()]);
    await phone.deleteClimb("cloud");
    return phone;
  }

  for await (const phone of killAtEachStatement(preparePhone, syncClimbs)) {
    await phone.syncClimbs();
    expect(await listCloudNotes(phone)).toEqual([]);
  }
});

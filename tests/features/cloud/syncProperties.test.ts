import * as fc from "fast-check";

import {
  CLIMB_ID,
  createPhonePair,
  dropResponse,
  interceptResponse,
  listCloudNotes,
} from "./testPhone";

const OTHER_KEY = "f".repeat(32);

/** `appendMarker` edits the phone's climb by adding a unique marker to its note. */
const COMMANDS = {
  edit: ({ phone, appendMarker }) => appendMarker(phone),
  sync: ({ phone }) => phone.syncClimbs(),
  syncBoth: ({ phones }) => Promise.all(phones.map((phone) => phone.syncClimbs())),
  dropUploadResponse: ({ phone }) => dropResponse(phone, "uploadClimb"),
  editDuringUpload: ({ phone, appendMarker }) =>
    interceptResponse(phone, "uploadClimb", () => appendMarker(phone)),
  editDuringDownload: ({ phone, appendMarker }) =>
    interceptResponse(phone, "downloadClimb", () => appendMarker(phone)),
  async switchKeyAndBack({ phone }) {
    const key = phone.getKey();
    await phone.enterAccountKey(OTHER_KEY);
    await phone.enterAccountKey(key);
  },
  async removeAndSaveAgain({ phone }) {
    await phone.removeCloudCopy(CLIMB_ID);
    await phone.syncClimbs();
    await phone.saveAndSync();
  },
};

const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...Object.keys(COMMANDS)), fc.nat(1)), {
  minLength: 8,
  maxLength: 20,
});

test("no interleaving of edits, syncs and lost responses on two phones loses an edit", async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const phones = Object.values(await createPhonePair());
    const reliableClients = phones.map(({ cloudClient }) => ({ ...cloudClient }));
    phones[0].server.registerAccount(OTHER_KEY);
    const markers = [];

    async function appendMarker(phone) {
      const marker = `<${markers.length}>`;
      markers.push(marker);
      await phone.editClimb({ note: (await phone.loadRecord()).climb.note + marker });
    }

    for (const [commandName, phoneIndex] of steps) {
      await COMMANDS[commandName]({ phone: phones[phoneIndex], phones, appendMarker });
    }
    phones.forEach(({ cloudClient }, index) => Object.assign(cloudClient, reliableClients[index]));
    for (const phone of [...phones, ...phones]) {
      await phone.syncClimbs();
      await phone.restoreAllClimbs();
    }

    const cloudNotes = await listCloudNotes(phones[0]);
    expect(markers.filter((marker) => !cloudNotes.join().includes(marker))).toEqual([]);
    for (const phone of phones) expect(await phone.listNotes()).toEqual(cloudNotes);
  });

  await fc.assert(property, { seed: 6, numRuns: 40 });
});

import { screen } from "@testing-library/react-native";

import { setAppState } from "@tests/support/appState";
import { fillField, flushUpdates, pressButton, pressControl } from "@tests/support/renderApp";

import { ACCOUNT_KEY, openSyncedClimb } from "../cloud/cloudApp";
import { createPhone } from "../cloud/testPhone";

async function editOnOtherPhone(server) {
  const phone = await createPhone({ server });
  await phone.enterAccountKey(ACCOUNT_KEY);
  await phone.restoreAllClimbs();
  await phone.editClimb({ name: "Raven Direct", note: "From Sam" });
  await phone.syncClimbs();
}

/** A return to the foreground makes the app download the other phone's revision. */
async function syncRemoteEdit({ server }) {
  await Promise.all([editOnOtherPhone(server), flushUpdates()]);
  await setAppState("background");
  await setAppState("active");
  await flushUpdates();
}

test("an editor without edits shows the synced revision", async () => {
  const app = await openSyncedClimb();
  await pressButton("Edit");

  await syncRemoteEdit(app);

  expect(screen.getByRole("button", { name: /^Name and route/ })).toHaveTextContent(/Raven Direct/);
});

describe("an editor with edits", () => {
  beforeEach(async () => {
    const app = await openSyncedClimb();
    await pressButton("Edit");
    await pressControl("radio", "Rest");
    await syncRemoteEdit(app);
  });

  test("warns about the synced revision", () => {
    expect(screen.getByText("Changed on another phone")).toBeOnTheScreen();
  });

  test("keeps the synced revision on Save", async () => {
    await pressButton("Save");

    expect(await screen.findByText("Both versions were kept")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Raven Direct" })).toBeOnTheScreen();
  });

  test("saves its edits as a second version", async () => {
    await pressButton("Save");

    await pressButton("Back");
    await pressButton(/^Raven Slab \(second version\)/);
    expect(screen.getByLabelText("Pitches: 0")).toBeOnTheScreen();
  });
});

test("a note typed during a sync is kept beside the synced note", async () => {
  const app = await openSyncedClimb();
  await pressButton("More");
  await pressButton("Add a note");
  await fillField("Note", "Cold start");
  await syncRemoteEdit(app);

  await pressButton("Save");

  expect(screen.getByText("From Sam")).toBeOnTheScreen();
  await pressButton("Back");
  await pressButton(/^Raven Slab \(second version\)/);
  expect(screen.getByText("Cold start")).toBeOnTheScreen();
});

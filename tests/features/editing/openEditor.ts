import { findClimbRecord } from "@/features/climbs/repositories/climbRepository";
import type { ClimbRecord } from "@/features/tracking/types";
import { openTab, pressButton, renderApp } from "@tests/support/renderApp";

/** Launches the app with `record` stored, and opens that climb in Edit. */
export async function openEditor(record: ClimbRecord, options = {}) {
  const app = await renderApp({ records: [record], ...options });
  await openTab("Climbs");
  await pressButton(new RegExp(`^${record.climb.name}`));
  await pressButton("Edit");
  const loadStoredRecord = () =>
    app.database.runTransaction((transaction) => findClimbRecord(transaction, record.climb.id));
  return { ...app, loadStoredRecord };
}

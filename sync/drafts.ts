// Values that never leave the device through sync, survive a restart and are erased on sign-out:
// form drafts and unsent chat messages. `scope` names the kind, such as "pendingMessage".
import type { Transaction } from "@/sync/cache";
import type { Connection } from "@/sync/types";

/** Lists the values of `scope` in the order in which they were first saved. */
export async function selectDrafts<Value>(connection: Connection, scope: string): Promise<Value[]> {
  const rows = await connection.getAllAsync<{ data: string }>(
    "SELECT data FROM drafts WHERE scope = ? ORDER BY sequence",
    [scope],
  );
  return rows.map((row) => JSON.parse(row.data));
}

export async function selectDraft<Value>(
  connection: Connection,
  scope: string,
  id: string,
): Promise<Value | null> {
  const row = await connection.getFirstAsync<{ data: string }>(
    "SELECT data FROM drafts WHERE scope = ? AND id = ?",
    [scope, id],
  );
  return row ? JSON.parse(row.data) : null;
}

export async function upsertDraft(
  transaction: Transaction,
  scope: string,
  id: string,
  value: unknown,
): Promise<void> {
  await transaction.runAsync(
    `INSERT INTO drafts (scope, id, data) VALUES (?, ?, ?)
     ON CONFLICT (scope, id) DO UPDATE SET data = excluded.data`,
    [scope, id, JSON.stringify(value)],
  );
  transaction.changedTables.add("drafts");
}

export async function deleteDraft(transaction: Transaction, scope: string, id: string): Promise<void> {
  await transaction.runAsync("DELETE FROM drafts WHERE scope = ? AND id = ?", [scope, id]);
  transaction.changedTables.add("drafts");
}

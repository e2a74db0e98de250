import type { WritableEntityDefinition } from "@/sync/types";

/** SQL that adds the item in the trigger row `row` to its checklist's totals, multiplied by `sign`. */
function buildTotalsUpdate(row: "NEW" | "OLD", sign: 1 | -1): string {
  return `
    INSERT INTO checklist_totals (checklist_id, item_count, done_count)
    VALUES (${row}.data ->> 'checklistId', ${sign}, ${sign} * (${row}.data ->> 'isDone'))
    ON CONFLICT (checklist_id) DO UPDATE SET
      item_count = item_count + excluded.item_count,
      done_count = done_count + excluded.done_count;`;
}

export const checklistItem: WritableEntityDefinition<"checklistItem"> = {
  migrations: [
    // Triggers maintain checklist_totals, so progress reads one row per checklist, not every item.
    `CREATE INDEX checklistItem_checklist_idx ON checklistItem (data ->> 'checklistId');
     CREATE TABLE checklist_totals (
       checklist_id TEXT PRIMARY KEY,
       item_count INTEGER NOT NULL,
       done_count INTEGER NOT NULL
     ) WITHOUT ROWID;
     CREATE TRIGGER checklistItem_insert AFTER INSERT ON checklistItem
       BEGIN ${buildTotalsUpdate("NEW", 1)} END;
     CREATE TRIGGER checklistItem_update AFTER UPDATE ON checklistItem
       BEGIN ${buildTotalsUpdate("OLD", -1)} ${buildTotalsUpdate("NEW", 1)} END;
     CREATE TRIGGER checklistItem_delete AFTER DELETE ON checklistItem
       BEGIN ${buildTotalsUpdate("OLD", -1)} END`,
  ],
  buildRecords: ({ current, payload, updatedAt }) =>
    current ? [{ ...current, isDone: payload.isDone, tickedAt: updatedAt, tickedByName: null }] : [],
  listDependencies: () => [],
  onRejection: "rollBack",
};

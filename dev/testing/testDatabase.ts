import { DatabaseSync } from "node:sqlite";
import type { Database, SqlValue } from "@/services/types";

/** An in-memory SQLite database. Closing keeps its contents, as closing a file would. */
export function createTestDatabase(): Database {
  const database = new DatabaseSync(":memory:");
  // node:sqlite builds rows without a prototype, outside Jest's realm, so each is copied to a plain object.
  const readRows = <Row>(sql: string, params: SqlValue[]): Row[] =>
    Array.from(database.prepare(sql).all(...params), (row) => ({ ...row }) as Row);

  return {
    execAsync: async (sql) => database.exec(sql),
    async runAsync(sql, params) {
      const { changes, lastInsertRowid } = database.prepare(sql).run(...params);
      return { changes: Number(changes), lastInsertRowId: Number(lastInsertRowid) };
    },
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) => readRows<Row>(sql, params),
    getFirstAsync: async <Row>(sql: string, params: SqlValue[]) => readRows<Row>(sql, params)[0] ?? null,
    closeAsync: async () => undefined,
  };
}

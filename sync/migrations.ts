import { ENTITIES, ENTITY_NAMES } from "@/sync/entities";
import type { Connection } from "@/sync/types";

const CORE_MIGRATIONS = [
  `CREATE TABLE sync_state (
     epoch TEXT,
     cursor INTEGER NOT NULL DEFAULT 0,
     clock_offset_ms INTEGER NOT NULL DEFAULT 0,
     -- Progress of the first download, from 0 to 1.
     download_progress REAL NOT NULL DEFAULT 0,
     downloaded_count INTEGER NOT NULL DEFAULT 0
   );
   INSERT INTO sync_state DEFAULT VALUES;

   CREATE TABLE outbox (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL UNIQUE,
     entity TEXT NOT NULL,
     record_id TEXT NOT NULL,
     op TEXT NOT NULL,
     payload TEXT NOT NULL,
     updated_at TEXT NOT NULL,
     depends_on TEXT NOT NULL,
     -- The ids of the cached records that show this operation's effect, as a JSON array.
     changed_ids TEXT NOT NULL,
     rejection TEXT
   );
   CREATE INDEX outbox_record_idx ON outbox (record_id);

   -- The server's version of each record that has a local change. NULL data means it has none.
   CREATE TABLE server_copies (
     entity TEXT NOT NULL,
     id TEXT NOT NULL,
     data TEXT,
     PRIMARY KEY (entity, id)
   );

   CREATE TABLE drafts (
     sequence INTEGER PRIMARY KEY AUTOINCREMENT,
     scope TEXT NOT NULL,
     id TEXT NOT NULL,
     data TEXT NOT NULL,
     UNIQUE (scope, id)
   );`,
];

/** The core tables and each entity are versioned separately, by their count of applied migrations. */
export async function migrateCache(connection: Connection): Promise<void> {
  await connection.execAsync(
    "CREATE TABLE IF NOT EXISTS schema_versions (name TEXT PRIMARY KEY, version INTEGER NOT NULL)",
  );
  const rows = await connection.getAllAsync<{ name: string; version: number }>(
    "SELECT name, version FROM schema_versions",
    [],
  );
  const versions = new Map(rows.map((row) => [row.name, row.version]));

  async function applyMigrations(name: string, migrations: string[]): Promise<void> {
    const pendingMigrations = migrations.slice(versions.get(name) ?? 0);
    if (pendingMigrations.length === 0) return;
    await connection.execAsync(pendingMigrations.join(";\n"));
    await connection.runAsync("REPLACE INTO schema_versions VALUES (?, ?)", [name, migrations.length]);
  }

  await applyMigrations("core", CORE_MIGRATIONS);
  for (const entity of ENTITY_NAMES) {
    // An entity that an app update adds was skipped by earlier pulls, so the cursor starts again.
    const createTable = `CREATE TABLE ${entity} (id TEXT PRIMARY KEY, data TEXT NOT NULL);
      UPDATE sync_state SET cursor = 0`;
    await applyMigrations(entity, [createTable, ...ENTITIES[entity].migrations]);
  }
}

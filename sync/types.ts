import type { components } from "@/api/schema";
import type { Database } from "@/services/types";

type Schemas = components["schemas"];

export type SyncRequest = Schemas["SyncRequest"];
export type SyncResponse = Schemas["SyncResponse"];
export type SyncRecords = Schemas["SyncRecords"];
export type Rejection = Schemas["Rejection"];

export type EntityName = keyof SyncRecords;
export type SyncRecord<Entity extends EntityName> = SyncRecords[Entity][number];

/** The entities whose writes go through the outbox. */
export type WritableEntityName = keyof Schemas["SyncPayloads"];
export type SyncPayload<Entity extends WritableEntityName> = Schemas["SyncPayloads"][Entity];

/** Each entity has a table of its own name, with the columns `id` and `data` (the record as JSON). */
export type TableName = EntityName | "outbox" | "drafts" | "sync_state";

export type Connection = Omit<Database, "closeAsync">;

export interface LocalChange<Entity extends WritableEntityName> {
  recordId: string;
  payload: SyncPayload<Entity>;
  /** The time of the change by the server's clock. */
  updatedAt: string;
  /** The cached record with `recordId`, or null when the change creates it. */
  current: SyncRecord<Entity> | null;
  readRecord(id: string): Promise<SyncRecord<Entity> | null>;
}

export interface EntityDefinition {
  /** SQL for indexes and derived tables. Each runs once per device: append, never edit. */
  migrations: string[];
}

export interface WritableEntityDefinition<Entity extends WritableEntityName> extends EntityDefinition {
  /** The records that screens show until the server has answered. */
  buildRecords(change: LocalChange<Entity>): SyncRecord<Entity>[] | Promise<SyncRecord<Entity>[]>;
  /** The ids of the records, of any entity, that must reach the server before `payload`. */
  listDependencies(payload: SyncPayload<Entity>): string[];
  /** Whether a rejected change stays in the cache for editing, or is rolled back. */
  onRejection: "keep" | "rollBack";
}

export type Change<Entity extends WritableEntityName = WritableEntityName> = {
  [Name in Entity]:
    | { entity: Name; recordId: string; op: "upsert"; payload: SyncPayload<Name> }
    | { entity: Name; recordId: string; op: "delete"; payload: null };
}[Entity];

export type OutboxOp = Change & {
  id: string;
  updatedAt: string;
  dependsOn: string[];
  /** The UTF-8 size of the payload. */
  byteCount: number;
  rejection: Rejection | null;
};

import type { EntityDefinition } from "@/sync/types";

export const checklist: EntityDefinition = { migrations: [] };

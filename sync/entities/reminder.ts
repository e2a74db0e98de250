import type { EntityDefinition } from "@/sync/types";

export const reminder: EntityDefinition = { migrations: [] };

import type { EntityDefinition } from "@/sync/types";

export const callSheet: EntityDefinition = { migrations: [] };

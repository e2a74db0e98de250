import type { EntityDefinition } from "@/sync/types";

export const project: EntityDefinition = { migrations: [] };

import type { EntityDefinition } from "@/sync/types";

export const deliverable: EntityDefinition = { migrations: [] };

import type { EntityDefinition } from "@/sync/types";

export const booking: EntityDefinition = { migrations: [] };

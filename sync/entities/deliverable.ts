import type { EntityDefinition } from "@/sync/types";

export const deliverable: EntityDefinition = {
  migrations: ["CREATE INDEX deliverable_project_idx ON deliverable (data ->> 'projectId')"],
};

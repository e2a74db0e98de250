import type { EntityDefinition } from "@/sync/types";

export const checklist: EntityDefinition = {
  migrations: ["CREATE INDEX checklist_project_idx ON checklist (data ->> 'projectId')"],
};

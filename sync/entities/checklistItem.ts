import type { WritableEntityDefinition } from "@/sync/types";

export const checklistItem: WritableEntityDefinition<"checklistItem"> = {
  migrations: [],
  buildRecords: ({ current }) => (current ? [current] : []),
  listDependencies: () => [],
  onRejection: "rollBack",
};

import type { WritableEntityDefinition } from "@/sync/types";

export const quotation: WritableEntityDefinition<"quotation"> = {
  migrations: [],
  buildRecords: ({ current }) => (current ? [current] : []),
  listDependencies: () => [],
  onRejection: "keep",
};

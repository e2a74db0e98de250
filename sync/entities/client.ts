import type { WritableEntityDefinition } from "@/sync/types";

export const client: WritableEntityDefinition<"client"> = {
  migrations: [],
  buildRecords: ({ recordId, payload, updatedAt, current }) => [
    {
      ...payload,
      id: recordId,
      kind: current?.kind ?? payload.kind,
      linkedUserId: current?.linkedUserId ?? null,
      updatedAt,
    },
  ],
  listDependencies: () => [],
  onRejection: "keep",
};

import type { EntityDefinition } from "@/sync/types";

export const booking: EntityDefinition = {
  migrations: [`CREATE INDEX booking_date_idx ON booking (data ->> '$.event.date')`],
};

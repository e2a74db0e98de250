import type { UseQueryResult } from "@tanstack/react-query";

import { useCacheQuery } from "@/sync/hooks";
import { type ClientSummary, listClientSummaries } from "@/sync/khataQueries";
import type { ClientKind } from "@/utils/ledger";

export function useClientSummaries(kind: ClientKind): UseQueryResult<ClientSummary[]> {
  return useCacheQuery({
    key: ["clientSummaries", kind],
    tables: ["client", "ledgerEntry"],
    read: (connection) => listClientSummaries(connection, kind),
  });
}

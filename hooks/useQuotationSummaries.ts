import type { UseQueryResult } from "@tanstack/react-query";

import { useToday } from "@/hooks/useAccount";
import { useCacheQuery } from "@/sync/hooks";
import { getQuotationStatus, type Quotation } from "@/utils/quotations/quotation";

/** A quotation without its long fields. `status` takes the expiry into account. */
export type QuotationSummary = Omit<Quotation, "items" | "events" | "instalments" | "terms"> & {
  clientName: string;
};

const SELECT_SUMMARIES = `
  SELECT json_set(
    json_remove(quotation.data, '$.items', '$.events', '$.instalments', '$.terms'),
    '$.clientName', coalesce(client.data ->> 'name', '')
  ) AS summary
  FROM quotation LEFT JOIN client ON client.id = quotation.data ->> 'clientId'
  WHERE ? IS NULL OR quotation.data ->> 'projectId' = ?
  ORDER BY quotation.data ->> 'createdAt' DESC, quotation.id`;

/** Lists the user's quotations, or those of one project, newest first. */
export function useQuotationSummaries(projectId: string | null = null): UseQueryResult<QuotationSummary[]> {
  const today = useToday();
  return useCacheQuery({
    key: ["quotationSummaries", projectId, today],
    tables: ["quotation", "client"],
    read: async (connection) => {
      const rows = await connection.getAllAsync<{ summary: string }>(SELECT_SUMMARIES, [
        projectId,
        projectId,
      ]);
      return rows.map((row) => {
        const summary: QuotationSummary = JSON.parse(row.summary);
        return { ...summary, status: getQuotationStatus(summary, today) };
      });
    },
  });
}

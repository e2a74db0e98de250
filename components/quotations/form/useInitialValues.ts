import type { UseQueryResult } from "@tanstack/react-query";

import { useAccount, useToday } from "@/hooks/useAccount";
import { useLanguage } from "@/hooks/useLanguage";
import type { QuotationRoutes } from "@/navigation/routes/quotations";
import { useCacheQuery } from "@/sync/hooks";
import { readRecord, selectRecords } from "@/sync/records";
import type { Connection } from "@/sync/types";
import type { IsoDate } from "@/utils/dates";
import {
  convertToValues,
  createEmptyValues,
  createEventRow,
  type QuotationValues,
} from "@/utils/quotations/formValues";

type FormParams = NonNullable<QuotationRoutes["QuotationForm"]>;
type Defaults = Pick<QuotationValues, "currency" | "language">;

const SELECT_LATEST = "SELECT data FROM quotation ORDER BY data ->> 'createdAt' DESC LIMIT 1";

/** Reads the form's values once. The data is null when the edited or copied quotation does not exist. */
export function useInitialValues(params: FormParams): UseQueryResult<QuotationValues | null> {
  const defaults = { currency: useAccount().currency, language: useLanguage() };
  const today = useToday();
  return useCacheQuery({
    key: ["quotationForm", params],
    tables: [],
    read: async (connection) => {
      const sourceId = params.quotationId ?? params.copiedQuotationId;
      if (!sourceId) return readNewValues(connection, params, defaults, today);
      const source = await readRecord(connection, "quotation", sourceId);
      const values = source && convertToValues(source, today);
      return values && !params.quotationId ? { ...values, projectId: null, bookingId: null } : values;
    },
  });
}

async function readNewValues(
  connection: Connection,
  { clientId, projectId, bookingId, event }: FormParams,
  defaults: Defaults,
  today: IsoDate,
): Promise<QuotationValues> {
  const [latest = null] = await selectRecords<"quotation">(connection, SELECT_LATEST, []);
  const client = clientId ? await readRecord(connection, "client", clientId) : null;
  const project = projectId ? await readRecord(connection, "project", projectId) : null;
  const events = event ? [event] : (project?.events.map((projectEvent) => projectEvent.event) ?? []);
  return {
    ...createEmptyValues(defaults, today, latest),
    clientId: clientId ?? null,
    projectId: projectId ?? null,
    bookingId: bookingId ?? null,
    language: client?.language ?? defaults.language,
    title: project?.title ?? "",
    events: events.map((known) => createEventRow(known)),
  };
}

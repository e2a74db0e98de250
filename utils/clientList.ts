import type { ClientSummary } from "@/sync/khataQueries";
import { toAsciiDigits } from "@/utils/digits";
import { compareText } from "@/utils/ledger";
import { normalizeSearchText } from "@/utils/searchText";

export const CLIENT_SORTS = ["balance", "recent", "name"] as const;
export type ClientSort = (typeof CLIENT_SORTS)[number];

/** Sorts after every date, so that a client who was just added comes first. */
const NO_ENTRY_DATE = "9999";

const compareNames = (first: ClientSummary, second: ClientSummary): number =>
  compareText(first.name.toLowerCase(), second.name.toLowerCase());

const getSortBalance = (client: ClientSummary): number =>
  client.balances[0]?.amount ?? -Number.MAX_SAFE_INTEGER;

const COMPARATORS: Record<ClientSort, typeof compareNames> = {
  balance: (first, second) => getSortBalance(second) - getSortBalance(first),
  recent: (first, second) => compareText(second.lastDate ?? NO_ENTRY_DATE, first.lastDate ?? NO_ENTRY_DATE),
  name: compareNames,
};

/** By balance, settled clients come last, after those with an advance. */
export function sortClients(clients: readonly ClientSummary[], sort: ClientSort): ClientSummary[] {
  return [...clients].sort(
    (first, second) => COMPARATORS[sort](first, second) || compareNames(first, second),
  );
}

/** Matches part of a name, or of a phone number with or without its leading zero. */
export function searchClients(clients: readonly ClientSummary[], query: string): readonly ClientSummary[] {
  const text = normalizeSearchText(toAsciiDigits(query));
  if (text === "") return clients;
  const phoneDigits = text.replace(/ /g, "").replace(/^0+(?=.)/, "");
  return clients.filter(
    ({ name, phone }) =>
      normalizeSearchText(toAsciiDigits(name)).includes(text) || phone?.includes(phoneDigits),
  );
}

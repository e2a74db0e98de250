import { useAccount } from "@/hooks/useAccount";
import { useCacheQuery } from "@/sync/hooks";
import { type KindTotals, listKindTotals } from "@/sync/khataQueries";
import type { ClientKind } from "@/utils/ledger";

/**
 * What clients owe the user (`client`) or the user owes crew (`crew`): one total for each currency,
 * with the account's first and always present. Undefined while loading.
 */
export function useKhataTotals(kind: ClientKind): [KindTotals, ...KindTotals[]] | undefined {
  const { currency } = useAccount();
  const { data } = useCacheQuery({
    key: ["khataTotals"],
    tables: ["client", "ledgerEntry"],
    read: listKindTotals,
  });
  if (!data) return undefined;
  const totals = data.filter((total) => total.kind === kind);
  return [
    totals.find((total) => total.currency === currency) ?? { kind, currency, pending: 0, advance: 0 },
    ...totals.filter((total) => total.currency !== currency),
  ];
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FilterChips } from "@/components/ChipRow";
import { FloatingButton } from "@/components/FloatingButton";
import { List } from "@/components/layout/List";
import { Screen } from "@/components/layout/Screen";
import { Toolbar } from "@/components/layout/Toolbar";
import { QuotationRow } from "@/components/quotations/QuotationRow";
import { SearchField } from "@/components/SearchField";
import { EmptyState, NoMatchesState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import { SummaryCard } from "@/components/SummaryCard";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { useAccount } from "@/hooks/useAccount";
import { type QuotationSummary, useQuotationSummaries } from "@/hooks/useQuotationSummaries";
import type { ScreenProps } from "@/navigation/types";
import { useSyncStatuses } from "@/sync/hooks";
import { syncNow } from "@/sync/session";
import { formatMoney } from "@/utils/money";
import {
  formatQuotationNumber,
  QUOTATION_STATUSES,
  type QuotationStatus,
} from "@/utils/quotations/quotation";
import { normalizeSearchText } from "@/utils/searchText";
import { joinParts } from "@/utils/text";

interface Filter {
  status: QuotationStatus | null;
  searchText: string;
}

const NO_FILTER: Filter = { status: null, searchText: "" };

function filterQuotations(
  quotations: QuotationSummary[],
  { status, searchText }: Filter,
): QuotationSummary[] {
  const query = normalizeSearchText(searchText);
  const matchesQuery = ({ number, title, clientName }: QuotationSummary): boolean =>
    normalizeSearchText(joinParts(formatQuotationNumber(number), title, clientName)).includes(query);
  return quotations.filter(
    (quotation) =>
      (status === null || quotation.status === status) && (query === "" || matchesQuery(quotation)),
  );
}

export default function QuotationsScreen({ navigation }: ScreenProps<"Quotations">): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_FILTER);
  const summaries = useQuotationSummaries();
  const syncStatuses = useSyncStatuses("quotation");
  const hasQuotations = Boolean(summaries.data?.length);
  const createAction = { label: t("quotations.create"), onPress: () => navigation.navigate("QuotationForm") };
  const statusOptions = QUOTATION_STATUSES.map((value) => ({
    value,
    label: t(`quotations.statuses.${value}`),
  }));

  return (
    <Screen title={t("quotations.title")}>
      {hasQuotations && (
        <Toolbar>
          <SearchField
            placeholder={t("quotations.list.search")}
            value={filter.searchText}
            onChange={(searchText) => setFilter({ ...filter, searchText })}
          />
          <FilterChips
            options={[{ value: null, label: t("common.all") }, ...statusOptions]}
            value={filter.status}
            onChange={(status) => setFilter({ ...filter, status })}
          />
        </Toolbar>
      )}
      <QueryView query={summaries} skeleton={<ListSkeleton layout="rows" />}>
        {(quotations) => (
          <List
            layout="rows"
            items={filterQuotations(quotations, filter)}
            getKey={(quotation) => quotation.id}
            renderItem={(quotation) => (
              <QuotationRow quotation={quotation} syncStatus={syncStatuses[quotation.id]} />
            )}
            onRefresh={syncNow}
            header={
              <>
                <SyncNotice />
                {filter.status === null && filter.searchText === "" && (
                  <OpenQuotationsCard quotations={quotations} />
                )}
              </>
            }
            empty={
              hasQuotations ? (
                <NoMatchesState onClear={() => setFilter(NO_FILTER)} />
              ) : (
                <EmptyState
                  icon="document-text"
                  title={t("quotations.list.emptyTitle")}
                  message={t("quotations.list.emptyMessage")}
                  action={createAction}
                />
              )
            }
          />
        )}
      </QueryView>
      {hasQuotations && <FloatingButton {...createAction} />}
    </Screen>
  );
}

/** The value of the quotations that await an answer, in the account's currency. */
function OpenQuotationsCard({ quotations }: { quotations: QuotationSummary[] }): ReactElement | null {
  const { t } = useTranslation();
  const { currency } = useAccount();
  const openQuotations = quotations.filter(
    (quotation) => quotation.status === "sent" && quotation.currency === currency && !quotation.isImported,
  );
  if (openQuotations.length === 0) return null;
  const total = openQuotations.reduce((sum, quotation) => sum + quotation.total, 0);
  return (
    <SummaryCard
      status={t("quotations.list.awaiting", { count: openQuotations.length })}
      amount={formatMoney(total, currency)}
    />
  );
}

import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { AddEntryButtons } from "@/components/khata/AddEntryButtons";
import { EntryRow } from "@/components/khata/EntryRow";
import { LedgerHeader } from "@/components/khata/LedgerHeader";
import { useClientActions } from "@/components/khata/useClientActions";
import { useEntryActions } from "@/components/khata/useEntryActions";
import { Footer } from "@/components/layout/Footer";
import { List } from "@/components/layout/List";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import type { ScreenProps } from "@/navigation/types";
import { useCacheQuery, useSyncStatuses } from "@/sync/hooks";
import { type ClientLedger, readClientLedger } from "@/sync/khataQueries";
import { syncNow } from "@/sync/session";
import { formatDate } from "@/utils/dateFormat";
import { listEffectiveEntries, listReversedIds, sortEntries } from "@/utils/ledger";

export default function KhataClientScreen({ route }: ScreenProps<"KhataClient">): ReactElement {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const ledger = useCacheQuery({
    key: ["clientLedger", clientId],
    tables: ["client", "ledgerEntry"],
    read: (connection) => readClientLedger(connection, clientId),
  });

  if (ledger.data) return <LedgerScreen {...ledger.data} />;
  return (
    <Screen title={t("khata.title")}>
      <QueryView query={ledger}>{() => null}</QueryView>
    </Screen>
  );
}

function LedgerScreen({ client, entries }: ClientLedger): ReactElement {
  const { t } = useTranslation();
  const [showsReversed, setShowsReversed] = useState(false);
  const syncStatuses = useSyncStatuses("ledgerEntry");
  const openEntryActions = useEntryActions(client);
  const clientActions = useClientActions({
    client,
    entries,
    showsReversed,
    onToggleReversed: () => setShowsReversed(!showsReversed),
  });
  const reversedIds = useMemo(() => listReversedIds(entries), [entries]);
  const shownEntries = useMemo(() => {
    const originals = entries.filter((entry) => entry.reversesId === null);
    return sortEntries(showsReversed ? originals : listEffectiveEntries(entries)).reverse();
  }, [entries, showsReversed]);

  return (
    <Screen
      title={client.name}
      action={{ icon: "ellipsis-horizontal", label: t("common.more"), onPress: clientActions.run }}
    >
      <List
        layout="rows"
        items={shownEntries}
        getKey={(entry) => entry.id}
        getSectionTitle={(entry) => formatDate(entry.date, "month")}
        renderItem={(entry) => (
          <EntryRow
            entry={entry}
            kind={client.kind}
            syncStatus={syncStatuses[entry.id]}
            isReversed={reversedIds.has(entry.id)}
            onPress={openEntryActions}
          />
        )}
        header={<LedgerHeader client={client} entries={entries} />}
        empty={
          <EmptyState
            icon="book"
            title={t("khata.ledger.emptyTitle")}
            message={t("khata.ledger.emptyMessage")}
          />
        }
        onRefresh={syncNow}
      />
      <Footer>
        <AddEntryButtons client={client} />
      </Footer>
    </Screen>
  );
}

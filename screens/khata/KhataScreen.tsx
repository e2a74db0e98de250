import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ClientRow } from "@/components/khata/ClientRow";
import { KhataSummary } from "@/components/khata/KhataSummary";
import { List } from "@/components/layout/List";
import { Screen } from "@/components/layout/Screen";
import { Inline } from "@/components/layout/Stack";
import { Toolbar } from "@/components/layout/Toolbar";
import { SearchField } from "@/components/SearchField";
import { Segments } from "@/components/Segments";
import { EmptyState, NoMatchesState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { useToday } from "@/hooks/useAccount";
import { useClientSummaries } from "@/hooks/useClientSummaries";
import type { ScreenProps } from "@/navigation/types";
import { useDownloadProgress, useSyncStatuses } from "@/sync/hooks";
import type { ClientSummary } from "@/sync/khataQueries";
import { syncNow } from "@/sync/session";
import { CLIENT_SORTS, type ClientSort, searchClients, sortClients } from "@/utils/clientList";
import type { ClientKind } from "@/utils/ledger";

const KINDS = ["client", "crew"] as const;

export default function KhataScreen({ route, navigation }: ScreenProps<"Khata">): ReactElement {
  const { t } = useTranslation();
  const kind = route.params?.kind ?? "client";
  const summaries = useClientSummaries(kind);
  const openClientForm = (): void => navigation.navigate("ClientForm", { kind });

  return (
    <Screen
      title={t("khata.title")}
      action={{ icon: "add", label: t(`khata.${kind}.create`), onPress: openClientForm }}
    >
      <Toolbar>
        <Segments
          options={KINDS.map((value) => ({ value, label: t(`khata.${value}.segment`) }))}
          value={kind}
          onChange={(value) => navigation.setParams({ kind: value })}
        />
      </Toolbar>
      <QueryView query={summaries} skeleton={<ListSkeleton layout="rows" />}>
        {(clients) => <ClientList key={kind} kind={kind} clients={clients} onCreate={openClientForm} />}
      </QueryView>
    </Screen>
  );
}

interface ClientListProps {
  kind: ClientKind;
  clients: ClientSummary[];
  onCreate: () => void;
}

function ClientList({ kind, clients, onCreate }: ClientListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const syncStatuses = useSyncStatuses("client");
  const isDownloading = useDownloadProgress() !== null;
  const [query, setQuery] = useState("");
  const [sort, setSort] = useState<ClientSort>("balance");
  const [isArchiveChosen, setIsArchiveChosen] = useState(false);

  const sortedClients = useMemo(() => sortClients(clients, sort), [clients, sort]);
  const hasClients = clients.length > 0;
  const hasArchive = clients.some((client) => client.isArchived);
  const showsArchive = hasArchive && isArchiveChosen;
  const isSearching = query.trim() !== "";
  // A search covers archived clients too.
  const shownClients = isSearching
    ? searchClients(sortedClients, query)
    : sortedClients.filter((client) => client.isArchived === showsArchive);

  function renderEmptyState(): ReactElement {
    if (isSearching) return <NoMatchesState onClear={() => setQuery("")} />;
    if (isDownloading) return <ListSkeleton layout="rows" />;
    return (
      <EmptyState
        icon="wallet"
        title={t(`khata.${kind}.emptyTitle`)}
        message={t(`khata.${kind}.emptyMessage`)}
        action={{ label: t(`khata.${kind}.create`), onPress: onCreate }}
      />
    );
  }

  const sortChips = (
    <Inline isWrapping>
      {CLIENT_SORTS.map((value) => (
        <Chip
          key={value}
          label={t(`khata.list.sorts.${value}`)}
          isSelected={value === sort}
          onPress={() => setSort(value)}
        />
      ))}
      {hasArchive && (
        <Chip
          role="checkbox"
          icon="archive"
          label={t("khata.list.archived")}
          isSelected={showsArchive}
          onPress={() => setIsArchiveChosen(!showsArchive)}
        />
      )}
    </Inline>
  );

  return (
    <>
      {hasClients && (
        <Toolbar>
          <SearchField value={query} onChange={setQuery} placeholder={t("khata.list.search")} />
        </Toolbar>
      )}
      <List
        layout="rows"
        items={shownClients}
        getKey={(client) => client.id}
        renderItem={(client) => (
          <ClientRow client={client} kind={kind} today={today} syncStatus={syncStatuses[client.id]} />
        )}
        header={
          !isSearching && (
            <>
              <SyncNotice />
              {hasClients && !isDownloading && <KhataSummary kind={kind} />}
              {hasClients && sortChips}
            </>
          )
        }
        empty={renderEmptyState()}
        onRefresh={syncNow}
      />
    </>
  );
}

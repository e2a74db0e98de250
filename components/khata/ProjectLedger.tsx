import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { AddEntryButtons } from "@/components/khata/AddEntryButtons";
import { EntryRow } from "@/components/khata/EntryRow";
import { useEntryActions } from "@/components/khata/useEntryActions";
import { Stack } from "@/components/layout/Stack";
import { RowGroup } from "@/components/RowGroup";
import { useRecord, useRecords, useSyncStatuses } from "@/sync/hooks";
import { type Client, listEffectiveEntries, sortEntries } from "@/utils/ledger";

/** The client's entries that belong to a project, with buttons that add to them. */
export function ProjectLedger({
  projectId,
  clientId,
}: {
  projectId: string;
  clientId: string | null;
}): ReactElement | null {
  const { data: client } = useRecord("client", clientId);
  return client ? <ProjectEntries projectId={projectId} client={client} /> : null;
}

function ProjectEntries({ projectId, client }: { projectId: string; client: Client }): ReactElement | null {
  const { t } = useTranslation();
  const { data } = useRecords("ledgerEntry", { where: { projectId, clientId: client.id } });
  const syncStatuses = useSyncStatuses("ledgerEntry");
  const openEntryActions = useEntryActions(client);
  if (!data) return null;
  const entries = sortEntries(listEffectiveEntries(data)).reverse();

  return (
    <Stack>
      {entries.length === 0 ? (
        <Card>
          <AppText color="secondary">{t("khata.ledger.emptyTitle")}</AppText>
        </Card>
      ) : (
        <RowGroup>
          {entries.map((entry) => (
            <EntryRow
              key={entry.id}
              entry={entry}
              kind={client.kind}
              syncStatus={syncStatuses[entry.id]}
              onPress={openEntryActions}
            />
          ))}
        </RowGroup>
      )}
      <AddEntryButtons client={client} projectId={projectId} />
    </Stack>
  );
}

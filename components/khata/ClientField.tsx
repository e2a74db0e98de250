import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/Avatar";
import type { FieldFrameProps } from "@/components/form/FieldFrame";
import { PickerField } from "@/components/form/PickerField";
import { Icon } from "@/components/Icon";
import { List } from "@/components/layout/List";
import { Toolbar } from "@/components/layout/Toolbar";
import { PageSheet } from "@/components/overlays/Sheet";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { SearchField } from "@/components/SearchField";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import { limits } from "@/constants/limits";
import { sizes } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useClientSummaries } from "@/hooks/useClientSummaries";
import { getServices } from "@/services/registry";
import { useRecord } from "@/sync/hooks";
import { queueUpsert } from "@/sync/session";
import { searchClients, sortClients } from "@/utils/clientList";
import type { ClientKind } from "@/utils/ledger";
import { isolateLeftToRight } from "@/utils/text";

interface ClientPickerProps {
  kind: ClientKind;
  value: string | null;
  onChange: (clientId: string) => void;
}

type ClientFieldProps = FieldFrameProps &
  Omit<ClientPickerProps, "kind"> & {
    kind?: ClientKind;
    /** Adds a header button that removes the choice. */
    onClear?: () => void;
  };

/** Picks a Khata client, or creates one from the typed name. Works offline. */
export function ClientField({
  kind = "client",
  value,
  onChange,
  onClear,
  ...frame
}: ClientFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: client } = useRecord("client", value);

  function selectClient(clientId: string): void {
    setIsOpen(false);
    onChange(clientId);
  }

  function clearClient(): void {
    setIsOpen(false);
    onClear?.();
  }

  return (
    <>
      <PickerField {...frame} text={client?.name ?? null} onPress={() => setIsOpen(true)} />
      <PageSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={frame.label}
        action={
          onClear && value
            ? { icon: "person-remove-outline", label: t("common.clear"), onPress: clearClient }
            : undefined
        }
      >
        <ClientPicker kind={kind} value={value} onChange={selectClient} />
      </PageSheet>
    </>
  );
}

function ClientPicker({ kind, value, onChange }: ClientPickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const summaries = useClientSummaries(kind);
  const activeClients = useMemo(
    () => sortClients(summaries.data?.filter((client) => !client.isArchived) ?? [], "recent"),
    [summaries.data],
  );
  const name = [...query.trim()].slice(0, limits.nameLength).join("");

  const createClient = useAction(async () => {
    const id = getServices().createId();
    await queueUpsert("client", id, {
      kind,
      name,
      phone: null,
      notes: "",
      language: null,
      isArchived: false,
    });
    onChange(id);
  });

  return (
    <>
      <Toolbar>
        <SearchField value={query} onChange={setQuery} placeholder={t("khata.picker.search")} />
        {name !== "" && (
          <RowGroup>
            <Row icon="person-add" title={t("khata.picker.create", { name })} onPress={createClient.run} />
          </RowGroup>
        )}
      </Toolbar>
      <QueryView query={summaries} skeleton={<ListSkeleton layout="rows" />}>
        {() => (
          <List
            layout="rows"
            items={searchClients(activeClients, query)}
            getKey={(client) => client.id}
            empty={
              <EmptyState
                icon="people"
                title={t("khata.picker.emptyTitle")}
                message={t("khata.picker.emptyMessage")}
              />
            }
            renderItem={(client) => (
              <Row
                leading={<Avatar name={client.name} size={sizes.tile} />}
                title={client.name}
                subtitle={client.phone && isolateLeftToRight(client.phone)}
                trailing={client.id === value && <Icon name="checkmark-circle" color="accent" />}
                hasChevron={false}
                onPress={() => onChange(client.id)}
              />
            )}
          />
        )}
      </QueryView>
    </>
  );
}

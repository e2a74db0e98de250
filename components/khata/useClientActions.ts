import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type Action, useAction } from "@/hooks/useAction";
import { getServices } from "@/services/registry";
import { chooseAction, confirmAction, type DialogAction } from "@/stores/dialog";
import { queueDelete, queueUpsert } from "@/sync/session";
import { type Client, type LedgerEntry, listReversedIds } from "@/utils/ledger";

interface ClientActionOptions {
  client: Client;
  entries: readonly LedgerEntry[];
  showsReversed: boolean;
  onToggleReversed: () => void;
}

export function setClientArchived(
  { id, kind, name, phone, notes, language }: Client,
  isArchived: boolean,
): Promise<void> {
  return queueUpsert("client", id, { kind, name, phone, notes, language, isArchived });
}

/** The menu of a client's ledger. */
export function useClientActions({
  client,
  entries,
  showsReversed,
  onToggleReversed,
}: ClientActionOptions): Action<[]> {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function confirmRemoval(removal: "archive" | "delete"): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`khata.ledger.${removal}Title`, { name: client.name }),
      message: t(`khata.ledger.${removal}Message`),
      confirmLabel: t(removal === "archive" ? "khata.ledger.archive" : "common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await (removal === "archive" ? setClientArchived(client, true) : queueDelete("client", client.id));
    navigation.goBack();
  }

  return useAction(async () => {
    const actions: DialogAction<"edit" | "call" | "history" | "archive" | "delete">[] = [
      { value: "edit", icon: "create", label: t(`khata.${client.kind}.edit`) },
    ];
    if (client.phone) actions.push({ value: "call", icon: "call", label: t("common.call") });
    if (listReversedIds(entries).size > 0) {
      const label = t(showsReversed ? "khata.ledger.hideReversed" : "khata.ledger.showReversed");
      actions.push({ value: "history", icon: "time", label });
    }
    if (entries.length === 0) {
      actions.push({ value: "delete", icon: "trash", label: t("common.delete"), isDestructive: true });
    } else if (!client.isArchived) {
      actions.push({ value: "archive", icon: "archive", label: t("khata.ledger.archive") });
    }

    const choice = await chooseAction({ title: client.name, actions });
    if (choice === "edit") navigation.navigate("ClientForm", { clientId: client.id });
    if (choice === "call") await getServices().system.openUrl(`tel:${client.phone}`);
    if (choice === "history") onToggleReversed();
    if (choice === "archive" || choice === "delete") await confirmRemoval(choice);
  });
}

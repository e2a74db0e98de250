import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useAction } from "@/hooks/useAction";
import { useLanguage } from "@/hooks/useLanguage";
import { useSharePdf } from "@/hooks/useSharePdf";
import { getServices } from "@/services/registry";
import { chooseAction, confirmAction } from "@/stores/dialog";
import { listRecords } from "@/sync/records";
import { queueUpsert, readCache } from "@/sync/session";
import type { Client, LedgerEntry } from "@/utils/ledger";
import { formatMoney } from "@/utils/money";
import { buildReceipt } from "@/utils/pdf/khataDocuments";
import { joinParts } from "@/utils/text";

/** Returns a function that offers an entry's receipt, correction and deletion. */
export function useEntryActions(client: Client): (entry: LedgerEntry) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const sharePdf = useSharePdf();

  async function shareReceipt(entry: LedgerEntry): Promise<void> {
    const entries = await readCache((connection) =>
      listRecords(connection, "ledgerEntry", { where: { clientId: client.id } }),
    );
    const receipt = buildReceipt({ client, entries, language: client.language ?? language }, entry);
    await sharePdf(receipt, `${receipt.title} ${entry.date} ${client.name}`);
  }

  async function deleteEntry(entry: LedgerEntry): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("khata.entry.deleteTitle"),
      message: t("khata.entry.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const id = getServices().createId();
    await queueUpsert("ledgerEntry", id, { entry: null, reversal: { id, reversesId: entry.id } });
  }

  return useAction(async (entry: LedgerEntry) => {
    const receiptAction = {
      value: "receipt",
      icon: "receipt",
      label: t("khata.entry.shareReceipt"),
    } as const;
    const choice = await chooseAction({
      title: joinParts(t(`khata.${client.kind}.${entry.type}`), formatMoney(entry.amount, entry.currency)),
      actions: [
        ...(entry.type === "received" ? [receiptAction] : []),
        { value: "edit", icon: "create", label: t("common.edit") },
        { value: "delete", icon: "trash", label: t("common.delete"), isDestructive: true },
      ],
    });
    if (choice === "receipt") await shareReceipt(entry);
    if (choice === "delete") await deleteEntry(entry);
    if (choice === "edit")
      navigation.navigate("LedgerEntryForm", { clientId: client.id, type: entry.type, entryId: entry.id });
  }).run;
}

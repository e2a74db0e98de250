import { UserCancelledError } from "@/api/errors";
import { i18n } from "@/locales/i18n";
import { confirmAction } from "@/stores/dialog";
import { readProjectDetails } from "@/sync/projectQueries";
import { readCache } from "@/sync/session";
import { computeTotals } from "@/utils/ledger";
import { formatMoney } from "@/utils/money";

/** Warns if the project's client has a pending balance, and throws `UserCancelledError` if the user holds back. */
export async function confirmHandover(projectId: string): Promise<void> {
  const details = await readCache((connection) => readProjectDetails(connection, projectId));
  if (!details?.client) return;
  const pendingAmounts = computeTotals(details.clientEntries, details.project.currency)
    .filter((totals) => totals.balance > 0)
    .map((totals) => formatMoney(totals.balance, totals.currency));
  if (pendingAmounts.length === 0) return;

  const isConfirmed = await confirmAction({
    title: i18n.t("deliverables.handover.title", { amount: pendingAmounts.join(" + ") }),
    message: i18n.t("deliverables.handover.message", { name: details.client.name }),
    confirmLabel: i18n.t("deliverables.handover.confirm"),
    cancelLabel: i18n.t("common.notNow"),
  });
  if (!isConfirmed) throw new UserCancelledError();
}

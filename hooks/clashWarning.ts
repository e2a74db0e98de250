import { hasErrorCode, UserCancelledError } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { i18n } from "@/locales/i18n";
import { confirmAction } from "@/stores/dialog";
import { formatDate, formatTimeRange } from "@/utils/dateFormat";
import { formatEventTitle } from "@/utils/events";

const MAX_NAMED_CLASHES = 3;

function describeClash(clash: Schemas["Clash"]): string {
  if (clash.type === "crew") {
    return i18n.t("bookings.clash.crew", { name: clash.name, date: formatDate(clash.date) });
  }
  const { name, date, startTime, endTime } = clash.event;
  return i18n.t("bookings.clash.own", {
    title: formatEventTitle(clash.title, name),
    date: formatDate(date),
    time: formatTimeRange(startTime, endTime),
  });
}

function describeClashes(clashes: Schemas["Clash"][]): string {
  const lines = clashes.slice(0, MAX_NAMED_CLASHES).map(describeClash);
  const remainingCount = clashes.length - lines.length;
  if (remainingCount > 0) lines.push(i18n.t("bookings.clash.more", { number: remainingCount }));
  return lines.join("\n");
}

/**
 * Calls `save(false)`. If the server reports a clash, names the other bookings and offers `save(true)`.
 * Declining rejects with `UserCancelledError`, which `useAppForm` and `useAction` ignore.
 */
export async function saveWithClashWarning<Result>(
  save: (saveAnyway: boolean) => Promise<Result>,
): Promise<Result> {
  try {
    return await save(false);
  } catch (error) {
    if (!hasErrorCode(error, "booking_clash")) throw error;
    const isConfirmed = await confirmAction({
      title: i18n.t("bookings.clash.title"),
      message: describeClashes((error.details as Schemas["ClashDetails"]).clashes),
      confirmLabel: i18n.t("bookings.clash.saveAnyway"),
      cancelLabel: i18n.t("bookings.clash.goBack"),
    });
    if (!isConfirmed) throw new UserCancelledError();
    return save(true);
  }
}

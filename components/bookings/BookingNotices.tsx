import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { buildEventPrefill, getCounterpartName } from "@/utils/bookings";
import { type Booking, hasEnded } from "@/utils/calendar";
import { formatEventTitle } from "@/utils/events";

interface BookingNoticesProps {
  booking: Booking;
  clashes: Booking[];
  now: number;
}

/** What the booking's state means for the user: a cancellation, a clash, or its completion. */
export function BookingNotices({ booking, clashes, now }: BookingNoticesProps): ReactNode {
  const { t } = useTranslation();
  if (booking.status === "cancelled") return <CancellationNotice booking={booking} now={now} />;
  if (booking.status === "completed") {
    const isFeePosted = booking.counterpart !== null && Boolean(booking.fee);
    return isFeePosted && <Notice tone="success" message={t("bookings.detail.feePosted")} />;
  }
  if (hasEnded(booking, now)) return <Notice message={t("bookings.detail.completionNotice")} />;
  return clashes.map((other) => (
    <Notice
      key={other.id}
      tone="error"
      title={t("bookings.clash.label")}
      message={t("bookings.clash.overlaps", { title: formatEventTitle(other.title, other.event.name) })}
    />
  ));
}

function CancellationNotice({ booking, now }: { booking: Booking; now: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = booking.isCancelledByMe
    ? t("bookings.detail.cancelledByMe")
    : t("bookings.detail.cancelledByOther", { name: getCounterpartName(booking) || t("common.deletedUser") });
  const { role } = booking;
  const replacementAction =
    role && booking.isOwner && !hasEnded(booking, now)
      ? {
          label: t("bookings.detail.findReplacement"),
          onPress: () => navigation.navigate("FreeCrew", { role, event: buildEventPrefill(booking) }),
        }
      : undefined;
  return (
    <Notice
      tone="warning"
      title={booking.cancelReason && summary}
      message={booking.cancelReason || summary}
      action={replacementAction}
    />
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCompleteBooking } from "@/api/bookings";
import { AppText } from "@/components/AppText";
import { BookingLinks } from "@/components/bookings/BookingLinks";
import { BookingNotices } from "@/components/bookings/BookingNotices";
import { BookingPeople } from "@/components/bookings/BookingPeople";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { BookingReview } from "@/components/hire/BookingReview";
import type { IconButtonProps } from "@/components/IconButton";
import { Body } from "@/components/layout/Body";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { Section } from "@/components/Section";
import { QueryView } from "@/components/states/QueryView";
import { SummaryCard } from "@/components/SummaryCard";
import { useToday } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useBooking, useCalendarEntries } from "@/hooks/useBookings";
import { useNow } from "@/hooks/useNow";
import type { ScreenProps } from "@/navigation/types";
import { showToast } from "@/stores/toast";
import { syncNow } from "@/sync/session";
import { canCancelBooking, canCompleteBooking, canEditBooking } from "@/utils/bookings";
import type { Booking } from "@/utils/calendar";
import { formatRelativeDate, formatTimeRange } from "@/utils/dateFormat";
import { formatEventTitle } from "@/utils/events";
import { formatMoney } from "@/utils/money";
import { joinParts } from "@/utils/text";

export default function BookingScreen({ route, navigation }: ScreenProps<"Booking">): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const query = useBooking(bookingId);
  const editAction: IconButtonProps = {
    icon: "create-outline",
    label: t("bookings.edit"),
    onPress: () => navigation.navigate("BookingForm", { bookingId }),
  };
  return (
    <Screen
      title={t("bookings.booking")}
      action={query.data && canEditBooking(query.data) ? editAction : undefined}
    >
      <QueryView query={query}>{(booking) => <BookingDetails booking={booking} />}</QueryView>
    </Screen>
  );
}

function BookingDetails({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const today = useToday();
  const { event, fee } = booking;
  const { data: entries } = useCalendarEntries(event.date, event.date);
  const entry = entries?.find((other) => other.booking.eventId === booking.eventId);

  const completeBooking = useCompleteBooking(booking.id);
  const complete = useAction(async () => {
    await completeBooking.mutateAsync();
    await syncNow();
    showToast(t("bookings.detail.completed"));
  });

  return (
    <>
      <Body onRefresh={syncNow}>
        <SummaryCard
          status={t(`bookings.status.${booking.status}`)}
          title={formatEventTitle(booking.title, event.name)}
          detail={joinParts(
            formatRelativeDate(event.date, today, "weekday"),
            formatTimeRange(event.startTime, event.endTime),
          )}
          amount={fee === null ? undefined : formatMoney(fee, booking.currency)}
        />
        <BookingNotices booking={booking} clashes={entry?.clashes ?? []} now={now} />
        {booking.status === "completed" && booking.source !== "manual" && (
          <BookingReview bookingId={booking.id} />
        )}
        <BookingPeople booking={booking} crewBookings={entry?.crewBookings ?? []} />
        <BookingLinks booking={booking} />
        {booking.note !== "" && (
          <Section title={t("bookings.form.note")}>
            <Card>
              <AppText align="script">{booking.note}</AppText>
            </Card>
          </Section>
        )}
        {canCancelBooking(booking, now) && (
          <Button
            variant="danger"
            label={t("bookings.cancellation.title")}
            onPress={() => navigation.navigate("CancelBooking", { bookingId: booking.id })}
          />
        )}
      </Body>
      {canCompleteBooking(booking, now) && (
        <Footer>
          <Button label={t("bookings.detail.complete")} onPress={complete.run} isBusy={complete.isRunning} />
        </Footer>
      )}
    </>
  );
}

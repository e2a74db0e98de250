import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCancelBooking } from "@/api/bookings";
import { CancellationForm } from "@/components/bookings/CancellationForm";
import { EventRow } from "@/components/bookings/EventRow";
import { FormLoader } from "@/components/form/FormLoader";
import { RowGroup } from "@/components/RowGroup";
import { useBooking } from "@/hooks/useBookings";
import type { ScreenProps } from "@/navigation/types";
import { getCounterpartName } from "@/utils/bookings";
import { formatEventTitle } from "@/utils/events";

export default function CancelBookingScreen({ route }: ScreenProps<"CancelBooking">): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  const cancelBooking = useCancelBooking(route.params.bookingId);
  const title = t("bookings.cancellation.title");

  return (
    <FormLoader title={title} query={query}>
      {(booking) => (
        <CancellationForm
          title={title}
          reasonHint={
            booking.source === "manual"
              ? undefined
              : t("bookings.cancellation.reasonHint", { name: getCounterpartName(booking) })
          }
          cancel={cancelBooking.mutateAsync}
          successMessage={t("bookings.cancellation.done")}
        >
          <RowGroup>
            <EventRow event={booking.event} title={formatEventTitle(booking.title, booking.event.name)} />
          </RowGroup>
        </CancellationForm>
      )}
    </FormLoader>
  );
}

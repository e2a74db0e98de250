import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useRescheduleBooking, useSaveBooking } from "@/api/bookings";
import { EventFields } from "@/components/bookings/EventFields";
import { AmountField } from "@/components/form/AmountField";
import { FormLoader } from "@/components/form/FormLoader";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { Notice } from "@/components/Notice";
import { limits } from "@/constants/limits";
import { saveWithClashWarning } from "@/hooks/clashWarning";
import { useAccount, useToday } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { useBooking } from "@/hooks/useBookings";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { syncNow } from "@/sync/session";
import type { Booking } from "@/utils/calendar";
import type { IsoDate } from "@/utils/dates";
import { createEventValues, eventSchema } from "@/utils/events";
import { optionalAmount, optionalText, requiredText } from "@/utils/validation";

const manualBookingSchema = z.object({
  title: requiredText(),
  event: eventSchema,
  fee: optionalAmount(),
  note: optionalText(limits.descriptionLength),
});

const rescheduleSchema = z.object({ event: eventSchema });

export default function BookingFormScreen({ route }: ScreenProps<"BookingForm">): ReactElement {
  const { bookingId, date } = route.params ?? {};
  return bookingId ? <BookingEditor bookingId={bookingId} /> : <ManualBookingForm date={date} />;
}

function BookingEditor({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormLoader title={t("bookings.edit")} query={useBooking(bookingId)}>
      {(booking) =>
        booking.source === "manual" ? (
          <ManualBookingForm booking={booking} />
        ) : (
          <RescheduleForm booking={booking} />
        )
      }
    </FormLoader>
  );
}

function ManualBookingForm({ booking, date }: { booking?: Booking; date?: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useAccount();
  const [id] = useState(() => booking?.id ?? getServices().createId());
  const saveBooking = useSaveBooking(id);
  const form = useAppForm({
    defaultValues: {
      title: booking?.title ?? "",
      event: createEventValues(booking?.event ?? { date }),
      fee: String(booking?.fee ?? ""),
      note: booking?.note ?? "",
    },
    schema: manualBookingSchema,
    save: async (body) => {
      await saveWithClashWarning((saveAnyway) => saveBooking.mutateAsync({ ...body, saveAnyway }));
      await syncNow();
    },
    onSaved: useCloseAfterSave(),
  });

  return (
    <FormScreen form={form} title={t(booking ? "bookings.edit" : "bookings.add")}>
      <TextField
        label={t("bookings.form.title")}
        placeholder={t("bookings.form.titlePlaceholder")}
        autoCapitalize="words"
        {...form.bindField("title")}
      />
      <EventFields form={form} name="event" />
      <AmountField
        label={t("bookings.form.fee")}
        isOptional
        currency={booking?.currency ?? currency}
        {...form.bindField("fee")}
      />
      <TextField label={t("bookings.form.note")} isOptional multiline {...form.bindField("note")} />
    </FormScreen>
  );
}

/** Both sides agreed to a shared booking's fee, so only its event can change. */
function RescheduleForm({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const rescheduleBooking = useRescheduleBooking(booking.id);
  const form = useAppForm({
    defaultValues: { event: createEventValues(booking.event) },
    schema: rescheduleSchema,
    save: async (body) => {
      await saveWithClashWarning((saveAnyway) => rescheduleBooking.mutateAsync({ ...body, saveAnyway }));
      await syncNow();
    },
    onSaved: useCloseAfterSave(),
  });

  return (
    <FormScreen form={form} title={t("bookings.form.rescheduleTitle")}>
      {booking.counterpart && <Notice message={t("bookings.form.rescheduleNotice")} />}
      <EventFields form={form} name="event" minDate={useToday()} />
    </FormScreen>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useBookingRequest, useDeclineBookingRequest } from "@/api/bookingRequests";
import { EventRow } from "@/components/bookings/EventRow";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { RowGroup } from "@/components/RowGroup";
import { limits } from "@/constants/limits";
import { useAppForm } from "@/hooks/useAppForm";
import type { ScreenProps } from "@/navigation/types";
import { optionalText } from "@/utils/validation";

const schema = z.object({ reply: optionalText(limits.messageLength) });

export default function DeclineBookingRequestScreen({
  route,
  navigation,
}: ScreenProps<"DeclineBookingRequest">): ReactElement {
  const { t } = useTranslation();
  const { data: request } = useBookingRequest(route.params.clientBookingId);
  const declineRequest = useDeclineBookingRequest(route.params.clientBookingId);
  const form = useAppForm({
    defaultValues: { reply: "" },
    schema,
    save: (body) => declineRequest.mutateAsync(body),
    onSaved: () => navigation.goBack(),
  });
  const title = t("clientBookings.decline.title");
  return (
    <FormScreen form={form} title={title} submitLabel={title} isDestructive>
      {request && (
        <RowGroup>
          <EventRow event={request.event} title={request.clientName} subtitle={request.event.name} />
        </RowGroup>
      )}
      <TextField
        label={t("clientBookings.reply")}
        hint={t("clientBookings.decline.replyHint")}
        isOptional
        multiline
        {...form.bindField("reply")}
      />
    </FormScreen>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useCreateTicket } from "@/api/support";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { limits } from "@/constants/limits";
import { useAppForm } from "@/hooks/useAppForm";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { requiredText } from "@/utils/validation";

const schema = z.object({
  id: z.string(),
  subject: requiredText(),
  body: requiredText(limits.descriptionLength),
});

export default function TicketFormScreen({ navigation }: ScreenProps<"TicketForm">): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: { id: getServices().createId(), subject: "", body: "" },
    schema,
    save: useCreateTicket().mutateAsync,
    onSaved: (ticket) => navigation.replace("Ticket", { ticketId: ticket.id }),
  });
  return (
    <FormScreen form={form} title={t("support.newTicket")} submitLabel={t("support.send")}>
      <TextField label={t("support.subject")} {...form.bindField("subject")} />
      <TextField
        label={t("support.body")}
        hint={t("support.bodyHint")}
        multiline
        {...form.bindField("body")}
      />
    </FormScreen>
  );
}

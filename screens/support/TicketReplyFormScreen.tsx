import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useAddTicketMessage } from "@/api/support";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { limits } from "@/constants/limits";
import { useAppForm } from "@/hooks/useAppForm";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { requiredText } from "@/utils/validation";

const schema = z.object({ id: z.string(), body: requiredText(limits.descriptionLength) });

export default function TicketReplyFormScreen({
  navigation,
  route,
}: ScreenProps<"TicketReplyForm">): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: { id: getServices().createId(), body: "" },
    schema,
    save: useAddTicketMessage(route.params.ticketId).mutateAsync,
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormScreen form={form} title={t("support.reply")} submitLabel={t("support.send")}>
      <TextField label={t("support.body")} multiline autoFocus {...form.bindField("body")} />
    </FormScreen>
  );
}

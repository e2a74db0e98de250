import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { useAppForm } from "@/hooks/useAppForm";
import { showToast } from "@/stores/toast";
import { syncNow } from "@/sync/session";
import { optionalText, requiredText } from "@/utils/validation";

const MAX_REASON_LENGTH = 500;

interface CancellationFormProps {
  title: string;
  /** Says who reads the reason. Without it nobody does, and the reason is optional. */
  reasonHint?: string;
  cancel: (body: { reason: string }) => Promise<unknown>;
  successMessage: string;
  /** Shows what is cancelled. */
  children: ReactNode;
}

export function CancellationForm({
  title,
  reasonHint,
  cancel,
  ...props
}: CancellationFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useAppForm({
    defaultValues: { reason: "" },
    schema: z.object({
      reason: reasonHint ? requiredText(MAX_REASON_LENGTH) : optionalText(MAX_REASON_LENGTH),
    }),
    save: async (body) => {
      await cancel(body);
      await syncNow();
    },
    onSaved: () => {
      showToast(props.successMessage);
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={title} submitLabel={title} isDestructive>
      {props.children}
      <TextField
        label={t("bookings.cancellation.reason")}
        isOptional={!reasonHint}
        hint={reasonHint}
        multiline
        {...form.bindField("reason")}
      />
    </FormScreen>
  );
}

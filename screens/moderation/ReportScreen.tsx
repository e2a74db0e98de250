import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useCreateReport } from "@/api/moderation";
import type { Schemas } from "@/api/types";
import { ChoiceField } from "@/components/form/ChoiceField";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { Notice } from "@/components/Notice";
import { RowGroup } from "@/components/RowGroup";
import { SwitchRow } from "@/components/SwitchRow";
import { limits } from "@/constants/limits";
import { useAppForm } from "@/hooks/useAppForm";
import type { ScreenProps } from "@/navigation/types";
import { showToast } from "@/stores/toast";
import { optionalText, requiredChoice, withErrorCode } from "@/utils/validation";

type ReportReason = Schemas["ReportReason"];

const REASONS: ReportReason[] = ["scam", "harassment", "inappropriate", "stolen_work", "spam", "other"];

const schema = z
  .object({
    reason: requiredChoice<ReportReason>(),
    details: optionalText(limits.descriptionLength),
    blocksAuthor: z.boolean(),
  })
  .refine(
    ({ reason, details }) => reason !== "other" || details !== "",
    withErrorCode("required", ["details"]),
  );

export default function ReportScreen({ route, navigation }: ScreenProps<"Report">): ReactElement {
  const { t } = useTranslation();
  const createReport = useCreateReport();
  const form = useAppForm({
    defaultValues: { reason: null as ReportReason | null, details: "", blocksAuthor: false as boolean },
    schema,
    save: (values) => createReport.mutateAsync({ ...route.params, ...values }),
    onSaved: () => {
      showToast(t("moderation.reportSent"));
      navigation.goBack();
    },
  });
  const detailsLabel = t("moderation.details");

  return (
    <FormScreen
      form={form}
      title={t(`moderation.reportTitles.${route.params.targetType}`)}
      submitLabel={t("moderation.sendReport")}
    >
      <Notice icon="lock-closed" message={t("moderation.reportPrivacy")} />
      <ChoiceField
        label={t("moderation.reason")}
        options={REASONS.map((value) => ({ value, label: t(`moderation.reasons.${value}`) }))}
        {...form.bindField("reason")}
      />
      <TextField
        label={form.values.reason === "other" ? detailsLabel : t("common.optional", { label: detailsLabel })}
        multiline
        {...form.bindField("details")}
      />
      <RowGroup>
        <SwitchRow
          icon="ban"
          title={t("moderation.alsoBlock")}
          value={form.values.blocksAuthor}
          onChange={(value) => form.setValue("blocksAuthor", value)}
        />
      </RowGroup>
    </FormScreen>
  );
}

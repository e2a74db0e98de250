import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { type JobDetail, useApplyToJob, useJob } from "@/api/jobs";
import { usePackages } from "@/api/profile";
import { EventRow } from "@/components/bookings/EventRow";
import { ChoiceField } from "@/components/form/ChoiceField";
import { FormLoader } from "@/components/form/FormLoader";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { Notice } from "@/components/Notice";
import { RowGroup } from "@/components/RowGroup";
import type { CrewRole } from "@/constants/crewRoles";
import { limits } from "@/constants/limits";
import { useAccount } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { showToast } from "@/stores/toast";
import { listOpenRoles } from "@/utils/jobs";
import { formatMoney } from "@/utils/money";
import { joinParts } from "@/utils/text";
import { optionalText, requiredChoice } from "@/utils/validation";

const schema = z.object({
  id: z.string(),
  role: requiredChoice<CrewRole>(),
  note: optionalText(limits.messageLength),
  packageId: z.string().nullable(),
});

export default function ApplyScreen({ route }: ScreenProps<"Apply">): ReactElement {
  const { t } = useTranslation();
  return (
    <FormLoader title={t("jobs.apply.title")} query={useJob(route.params.jobId)}>
      {(detail) => <ApplicationForm detail={detail} />}
    </FormLoader>
  );
}

function ApplicationForm({ detail: { job, availability } }: { detail: JobDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { data: packages = [] } = usePackages();
  const applyToJob = useApplyToJob(job.id);

  const openRoles = listOpenRoles(job.roles).map(({ role }) => role);
  const likelyRole =
    openRoles.length === 1 ? openRoles[0] : openRoles.find((role) => account.roles.includes(role));
  const form = useAppForm({
    defaultValues: {
      id: getServices().createId(),
      role: likelyRole ?? null,
      note: "",
      packageId: null as string | null,
    },
    schema,
    save: applyToJob.mutateAsync,
    onSaved: () => {
      getServices().system.playHaptic("success");
      showToast(t("jobs.apply.sent"));
      navigation.goBack();
    },
  });

  const packageOptions = packages.map(({ id, title, price, currency }) => ({
    value: id,
    label: joinParts(title, formatMoney(price, currency)),
  }));
  return (
    <FormScreen form={form} title={t("jobs.apply.title")} submitLabel={t("jobs.apply.submit")}>
      <RowGroup>
        <EventRow
          event={job.firstEvent}
          title={job.title}
          subtitle={joinParts(
            t("jobs.payPerEvent", { pay: formatMoney(job.pay, job.currency) }),
            job.studio.name,
          )}
        />
      </RowGroup>
      {availability === "busy" && <Notice tone="warning" message={t("jobs.availability.notice.busy")} />}
      <ChoiceField
        label={t("jobs.apply.role")}
        options={openRoles.map((role) => ({ value: role, label: t(`common.roles.${role}`) }))}
        {...form.bindField("role")}
      />
      <TextField
        label={t("jobs.apply.note")}
        placeholder={t("jobs.apply.notePlaceholder")}
        isOptional
        multiline
        {...form.bindField("note")}
      />
      {packages.length > 0 && (
        <ChoiceField<string | null>
          label={t("jobs.apply.package")}
          hint={t("jobs.apply.packageHint")}
          isOptional
          options={[{ value: null, label: t("jobs.apply.noPackage") }, ...packageOptions]}
          {...form.bindField("packageId")}
        />
      )}
    </FormScreen>
  );
}

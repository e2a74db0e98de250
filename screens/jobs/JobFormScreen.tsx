import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type JobDetail, useJob, useSaveJob } from "@/api/jobs";
import { AppText } from "@/components/AppText";
import { AmountField } from "@/components/form/AmountField";
import { CityField } from "@/components/form/CityField";
import { FormLoader } from "@/components/form/FormLoader";
import { FormScreen } from "@/components/form/FormScreen";
import { TextField } from "@/components/form/TextField";
import { JobEventsField } from "@/components/jobs/JobEventsField";
import { JobRolesField } from "@/components/jobs/JobRolesField";
import { Notice } from "@/components/Notice";
import { saveWithClashWarning } from "@/hooks/clashWarning";
import { useAccount } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import type { JobRoutes } from "@/navigation/routes/jobs";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { showToast } from "@/stores/toast";
import { createEventValues } from "@/utils/events";
import { hasBookedCrew, jobSchema, type JobValues } from "@/utils/jobs";
import { formatMoney, parseAmount } from "@/utils/money";
import { getCityCurrency } from "@/utils/profileForm";

type Prefill = NonNullable<JobRoutes["JobForm"]>["prefill"];

function buildNewValues(cityId: string, prefill: Prefill): JobValues {
  const id = prefill?.event.projectEventId ?? null;
  return {
    title: prefill?.title ?? "",
    cityId,
    events: [{ key: "first", id, isProjectEvent: id !== null, event: createEventValues(prefill?.event) }],
    roles: prefill ? [{ role: prefill.role, headcount: 1, filledCount: 0 }] : [],
    pay: "",
    description: "",
  };
}

function buildEditValues({ job, events, description }: JobDetail): JobValues {
  return {
    title: job.title,
    cityId: job.cityId,
    events: events.map(({ id, isProjectEvent, event }) => ({ key: id, id, isProjectEvent, event })),
    roles: job.roles,
    pay: String(job.pay),
    description,
  };
}

export default function JobFormScreen({ route, navigation }: ScreenProps<"JobForm">): ReactElement {
  const { t } = useTranslation();
  const { cityId } = useAccount();
  const [newJobId] = useState(() => getServices().createId());
  const { jobId, prefill } = route.params ?? {};

  if (jobId) return <JobEditor jobId={jobId} />;
  return (
    <JobForm
      jobId={newJobId}
      title={t("jobs.post")}
      submitLabel={t("jobs.form.publish")}
      defaultValues={buildNewValues(cityId, prefill)}
      onSaved={() => {
        showToast(t("jobs.form.published"));
        navigation.replace("Job", { jobId: newJobId });
      }}
    />
  );
}

function JobEditor({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation();
  const close = useCloseAfterSave();
  return (
    <FormLoader title={t("jobs.edit")} query={useJob(jobId)}>
      {(detail) => (
        <JobForm
          jobId={jobId}
          title={t("jobs.edit")}
          defaultValues={buildEditValues(detail)}
          onSaved={close}
        />
      )}
    </FormLoader>
  );
}

interface JobFormProps {
  jobId: string;
  title: string;
  submitLabel?: string;
  defaultValues: JobValues;
  onSaved: () => void;
}

function JobForm({ jobId, defaultValues, onSaved, ...screen }: JobFormProps): ReactElement {
  const { t } = useTranslation();
  const saveJob = useSaveJob(jobId);
  const form = useAppForm({
    defaultValues,
    schema: jobSchema,
    save: (body) => saveWithClashWarning((saveAnyway) => saveJob.mutateAsync({ ...body, saveAnyway })),
    onSaved,
  });

  const { cityId, events, roles } = form.values;
  const areTermsFixed = hasBookedCrew(roles);
  const currency = getCityCurrency(cityId);
  const pay = parseAmount(form.values.pay);
  const total = pay !== null && events.length > 1 && (
    <AppText color="secondary" align="center">
      {t("jobs.payTotal", { total: formatMoney(pay * events.length, currency), number: events.length })}
    </AppText>
  );

  return (
    <FormScreen form={form} summary={total} {...screen}>
      {areTermsFixed && <Notice message={t("jobs.form.termsFixed")} />}
      <TextField
        label={t("jobs.form.title")}
        placeholder={t("jobs.form.titlePlaceholder")}
        {...form.bindField("title")}
      />
      {!areTermsFixed && <CityField label={t("jobs.form.city")} {...form.bindField("cityId")} />}
      <JobEventsField form={form} isFixed={areTermsFixed} />
      <JobRolesField {...form.bindField("roles")} />
      {!areTermsFixed && (
        <AmountField label={t("jobs.form.pay")} currency={currency} {...form.bindField("pay")} />
      )}
      <TextField
        label={t("jobs.form.description")}
        placeholder={t("jobs.form.descriptionPlaceholder")}
        isOptional
        multiline
        {...form.bindField("description")}
      />
    </FormScreen>
  );
}

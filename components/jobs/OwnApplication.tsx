import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type Application, type JobCardData, useWithdrawApplication } from "@/api/jobs";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ApplicationOffer } from "@/components/jobs/ApplicationOffer";
import { ApplicationStatusPill, JobStatusPill } from "@/components/jobs/JobPills";
import { Inline, Stack } from "@/components/layout/Stack";
import { useAction } from "@/hooks/useAction";
import { confirmAction } from "@/stores/dialog";

export function OwnApplication({
  application,
  job,
}: {
  application: Application;
  job: JobCardData;
}): ReactElement {
  const { t } = useTranslation();
  const withdrawApplication = useWithdrawApplication(application.id);
  const withdraw = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("jobs.withdrawal.question"),
      message: t("jobs.withdrawal.message"),
      confirmLabel: t("jobs.withdrawal.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) await withdrawApplication.mutateAsync();
  });

  return (
    <Card>
      <Inline isSpread>
        <Stack gap="none" isFlexible>
          <AppText variant="label">{t("jobs.ownApplication")}</AppText>
          <AppText variant="secondary" color="secondary">
            {t(`common.roles.${application.role}`)}
          </AppText>
        </Stack>
        {job.status === "cancelled" ? (
          <JobStatusPill status="cancelled" />
        ) : (
          <ApplicationStatusPill status={application.status} />
        )}
      </Inline>
      <ApplicationOffer application={application} />
      {application.status === "pending" && (
        <Button variant="secondary" isCompact label={t("jobs.withdrawal.title")} onPress={withdraw.run} />
      )}
    </Card>
  );
}

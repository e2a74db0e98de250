import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCancelJob, useJob } from "@/api/jobs";
import { CancellationForm } from "@/components/bookings/CancellationForm";
import { EventRow } from "@/components/bookings/EventRow";
import { FormLoader } from "@/components/form/FormLoader";
import { Notice } from "@/components/Notice";
import { RowGroup } from "@/components/RowGroup";
import type { ScreenProps } from "@/navigation/types";
import { hasBookedCrew } from "@/utils/jobs";

export default function CancelJobScreen({ route }: ScreenProps<"CancelJob">): ReactElement {
  const { t } = useTranslation();
  const query = useJob(route.params.jobId);
  const cancelJob = useCancelJob(route.params.jobId);
  const title = t("jobs.cancellation.title");

  return (
    <FormLoader title={title} query={query}>
      {({ job }) => (
        <CancellationForm
          title={title}
          reasonHint={hasBookedCrew(job.roles) ? t("jobs.cancellation.reasonHint") : undefined}
          cancel={cancelJob.mutateAsync}
          successMessage={t("jobs.cancellation.done")}
        >
          <RowGroup>
            <EventRow event={job.firstEvent} title={job.title} />
          </RowGroup>
          <Notice tone="warning" message={t("jobs.cancellation.notice")} />
        </CancellationForm>
      )}
    </FormLoader>
  );
}

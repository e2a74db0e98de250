import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError, hasErrorCode } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Stack } from "@/components/layout/Stack";
import { Notice } from "@/components/Notice";
import { ProgressBar } from "@/components/ProgressBar";
import type { RestoreStep } from "@/hooks/useRestoreFlow";

/** The upload's progress, the reason for a refusal, or the outcome of a restore. */
export function RestoreProgress({ step }: { step: RestoreStep }): ReactElement | null {
  const { t } = useTranslation();

  if (step.name === "uploading") {
    const label =
      step.fraction < 1
        ? t("backups.uploading", { percent: Math.floor(step.fraction * 100) })
        : t("backups.checking");
    return (
      <Card>
        <Stack>
          <AppText numberOfLines={1}>{step.fileName}</AppText>
          <ProgressBar fraction={step.fraction} label={label} />
          <AppText variant="secondary" color="secondary">
            {label}
          </AppText>
        </Stack>
      </Card>
    );
  }
  if (step.name === "failed") {
    const cause = hasErrorCode(step.error, "backup_invalid_record")
      ? t("backups.invalidLine", { line: (step.error.details as Schemas["InvalidBackupLine"]).lineNumber })
      : describeError(step.error);
    return <Notice tone="error" title={t("backups.refused")} message={cause} />;
  }
  if (step.name === "restored") {
    const title = t(step.isUndo ? "backups.undone" : "backups.restored");
    return <Notice tone="success" title={title} message={t("backups.otherPhones")} />;
  }
  return null;
}

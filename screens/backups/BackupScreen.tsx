import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type RestoreStatus, shareBackup, useRestoreStatus } from "@/api/backups";
import { AppText } from "@/components/AppText";
import { RestoreProgress } from "@/components/backups/RestoreProgress";
import { RestoreReview } from "@/components/backups/RestoreReview";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Body } from "@/components/layout/Body";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { Stack } from "@/components/layout/Stack";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { QueryView } from "@/components/states/QueryView";
import { SummaryCard } from "@/components/SummaryCard";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { useRestoreFlow } from "@/hooks/useRestoreFlow";
import { formatDateTime } from "@/utils/dateFormat";

export default function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const status = useRestoreStatus();
  const { step, setStep, previewFile, previewUndo } = useRestoreFlow();
  const share = useAction(shareBackup);
  const pickFile = useAction(previewFile);
  const undoRestore = useAction(previewUndo);

  if (step.name === "previewing") {
    return (
      <Screen title={t("backups.preview.title")}>
        <RestoreReview
          preview={step.preview}
          isUndo={step.isUndo}
          onRestored={() => setStep({ name: "restored", isUndo: step.isUndo })}
          onCancel={() => setStep({ name: "idle" })}
        />
      </Screen>
    );
  }

  function renderActions({ undo }: RestoreStatus): ReactElement {
    return (
      <>
        <Body onRefresh={status.refetch}>
          <SummaryCard
            status={t("backups.summary.status")}
            title={t("backups.summary.title")}
            detail={t("backups.summary.detail")}
          />
          <Section title={t("backups.restore")}>
            <RestoreProgress step={step} />
            {step.name !== "uploading" && (
              <RowGroup>
                <Row
                  icon="folder-open"
                  title={t("backups.chooseFile")}
                  subtitle={t("backups.chooseFileHint")}
                  onPress={() => pickFile.run()}
                />
              </RowGroup>
            )}
            {undo && step.name !== "uploading" ? (
              <Card>
                <Stack>
                  <AppText color="secondary">
                    {t("backups.undo.detail", { time: formatDateTime(undo.expiresAt, timeZone) })}
                  </AppText>
                  <Button
                    variant="secondary"
                    icon="arrow-undo"
                    label={t("backups.undo.action")}
                    isBusy={undoRestore.isRunning}
                    onPress={() => undoRestore.run(undo.fileId)}
                  />
                </Stack>
              </Card>
            ) : null}
          </Section>
          <AppText variant="secondary" color="secondary">
            {t("backups.privacy")}
          </AppText>
        </Body>
        <Footer>
          <Button label={t("backups.create")} isBusy={share.isRunning} onPress={() => share.run()} />
        </Footer>
      </>
    );
  }

  return (
    <Screen title={t("backups.title")}>
      <QueryView query={status}>{renderActions}</QueryView>
    </Screen>
  );
}

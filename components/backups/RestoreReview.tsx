import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type RestoreChange, type RestorePreview, useRestoreBackup } from "@/api/backups";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Body } from "@/components/layout/Body";
import { Columns } from "@/components/layout/Columns";
import { Footer } from "@/components/layout/Footer";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { StatusPill } from "@/components/StatusPill";
import { SummaryCard } from "@/components/SummaryCard";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { confirmAction } from "@/stores/dialog";
import { formatDateTime } from "@/utils/dateFormat";
import { groupDigits } from "@/utils/money";

const RECORD_ICONS = {
  client: "people",
  ledger_entry: "wallet",
  project: "briefcase",
  booking: "calendar",
  project_event: "document-text",
  named_crew: "person",
  checklist: "checkbox",
  checklist_item: "checkmark-done",
  checklist_template: "copy",
  deliverable: "albums",
  quotation: "receipt",
  agreement: "create",
  agreement_template: "copy",
  reminder: "alarm",
  gear: "camera",
  package: "pricetag",
  logo: "image",
} as const;

function ChangeRow({ change }: { change: RestoreChange }): ReactElement | null {
  const { t } = useTranslation();
  const { currency } = useAccount();
  const { recordType } = change;
  if (recordType === "image" || recordType === "end") return null;

  const formatCount = (name: "addedCount" | "changedCount" | "removedCount"): string =>
    change[name] > 0 ? t(`backups.counts.${name}`, { number: groupDigits(change[name], currency) }) : "";
  return (
    <Row
      icon={RECORD_ICONS[recordType]}
      title={t(`backups.records.${recordType}`)}
      subtitle={[formatCount("addedCount"), formatCount("changedCount")].filter(Boolean).join(" · ") || null}
      trailing={change.removedCount > 0 && <StatusPill tone="error" label={formatCount("removedCount")} />}
    />
  );
}

interface RestoreReviewProps {
  preview: RestorePreview;
  isUndo: boolean;
  onRestored: () => void;
  onCancel: () => void;
}

export function RestoreReview({ preview, isUndo, onRestored, onCancel }: RestoreReviewProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const restoreBackup = useRestoreBackup();
  const changes = preview.changes.filter(
    (change) => change.addedCount + change.changedCount + change.removedCount > 0,
  );

  const restore = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("backups.confirm.title"),
      message: t("backups.confirm.message"),
      confirmLabel: t("backups.confirm.action"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await restoreBackup.mutateAsync(preview.fileId);
    onRestored();
  });

  return (
    <>
      <Body>
        <SummaryCard
          status={t(isUndo ? "backups.preview.snapshot" : "backups.preview.backup")}
          title={preview.accountName}
          detail={formatDateTime(preview.createdAt, timeZone)}
        />
        {preview.isFromAnotherAccount && (
          <Notice tone="warning" message={t("backups.preview.anotherAccount")} />
        )}
        {changes.length === 0 ? (
          <Notice tone="success" message={t("backups.preview.noChanges")} />
        ) : (
          <Section title={t("backups.preview.changes")}>
            <RowGroup>
              {changes.map((change) => (
                <ChangeRow key={change.recordType} change={change} />
              ))}
            </RowGroup>
          </Section>
        )}
        <AppText variant="secondary" color="secondary">
          {t("backups.preview.kept")}
        </AppText>
      </Body>
      <Footer>
        <Columns>
          <Button
            variant="secondary"
            label={t("common.cancel")}
            isDisabled={restoreBackup.isPending}
            onPress={onCancel}
          />
          <Button
            label={t("backups.restore")}
            isBusy={restoreBackup.isPending}
            isDisabled={changes.length === 0}
            onPress={restore.run}
          />
        </Columns>
      </Footer>
    </>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ApiError, describeError } from "@/api/errors";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/layout/Columns";
import { Notice } from "@/components/Notice";
import { readIssueSubject } from "@/components/sync/issueSubject";
import { useAction } from "@/hooks/useAction";
import { confirmAction } from "@/stores/dialog";
import { useCacheQuery } from "@/sync/hooks";
import { EPOCH_CHANGED } from "@/sync/response";
import { getSyncEngine } from "@/sync/session";
import type { OutboxOp, Rejection } from "@/sync/types";
import { joinParts } from "@/utils/text";

/** A rejected operation, with its cause and the ways to resolve it. */
export function SyncIssueCard({
  operation,
  rejection,
}: {
  operation: OutboxOp;
  rejection: Rejection;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: subject } = useCacheQuery({
    key: ["issueSubject", operation.id],
    tables: ["client", operation.entity],
    read: (connection) => readIssueSubject(connection, operation),
  });

  const sendAgain = useAction(() => getSyncEngine().queueChange(operation));
  const discardOperation = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("sync.issues.discardTitle"),
      message: t("sync.issues.discardMessage"),
      confirmLabel: t("sync.issues.discard"),
      isDestructive: true,
    });
    if (isConfirmed) await getSyncEngine().discardOperation(operation.id);
  });

  function chooseRemedy(): { label: string; onPress: () => void } {
    const editAction = (onPress: () => void): ReturnType<typeof chooseRemedy> => ({
      label: t("common.edit"),
      onPress,
    });
    const retryAction = { label: t("sync.issues.sendAgain"), onPress: sendAgain.run };
    if (rejection.code === EPOCH_CHANGED.code || operation.op === "delete") return retryAction;

    const { id: operationId, recordId } = operation;
    if (operation.entity === "client")
      return editAction(() => navigation.navigate("ClientForm", { clientId: recordId }));
    if (operation.entity === "quotation")
      return editAction(() => navigation.navigate("QuotationForm", { quotationId: recordId }));
    if (operation.entity !== "ledgerEntry" || !operation.payload.entry) return retryAction;

    const { clientId, type } = operation.payload.entry;
    // The other phone's correction stands, so that is the entry to look at and correct.
    if (rejection.code === "entry_already_reversed") {
      return {
        label: t("sync.issues.open"),
        onPress: () => navigation.navigate("KhataClient", { clientId }),
      };
    }
    return editAction(() => navigation.navigate("LedgerEntryForm", { clientId, type, operationId }));
  }

  return (
    <Card>
      <AppText variant="caption" color="secondary">
        {joinParts(
          t(`sync.issues.entities.${operation.entity}`),
          subject?.action && t(`sync.issues.${subject.action}`),
        )}
      </AppText>
      {subject?.title ? <AppText variant="heading">{subject.title}</AppText> : null}
      {subject?.detail ? <AppText color="secondary">{subject.detail}</AppText> : null}
      <Notice
        tone="warning"
        message={describeError(new ApiError(422, { ...rejection, message: rejection.code }))}
      />
      <Columns>
        <Button isCompact variant="danger" label={t("sync.issues.discard")} onPress={discardOperation.run} />
        <Button isCompact variant="secondary" {...chooseRemedy()} />
      </Columns>
    </Card>
  );
}

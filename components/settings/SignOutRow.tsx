import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/Row";
import { useSignOut } from "@/hooks/useSignOut";
import { confirmAction } from "@/stores/dialog";
import { useOutboxCounts } from "@/sync/hooks";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { pendingCount, rejectedCount } = useOutboxCounts();

  async function confirmSignOut(): Promise<void> {
    // With unsynced changes, `useSignOut` asks its own question.
    const hasUnsyncedChanges = pendingCount + rejectedCount > 0;
    const question = {
      title: t("settings.signOut.question"),
      message: t("settings.signOut.message"),
      confirmLabel: t("settings.signOut.title"),
    };
    if (hasUnsyncedChanges || (await confirmAction(question))) signOut.run();
  }

  return (
    <Row
      icon="log-out"
      title={t("settings.signOut.title")}
      hasChevron={false}
      onPress={() => void confirmSignOut()}
    />
  );
}

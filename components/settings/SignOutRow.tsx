import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/Row";
import { useAction } from "@/hooks/useAction";
import { useSignOut } from "@/hooks/useSignOut";
import { confirmAction } from "@/stores/dialog";
import { countOperations } from "@/sync/outbox";
import { readCache } from "@/sync/session";

/** Signing out erases this device's outbox, so the question names what would be lost. */
export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const confirmSignOut = useAction(async () => {
    const { pendingCount, rejectedCount } = await readCache(countOperations);
    const count = pendingCount + rejectedCount;
    const isConfirmed = await confirmAction({
      title: t("settings.signOut.question"),
      message: count > 0 ? t("settings.signOut.unsynced", { count }) : t("settings.signOut.message"),
      confirmLabel: t(count > 0 ? "settings.signOut.confirmAnyway" : "settings.signOut.title"),
      isDestructive: count > 0,
    });
    if (isConfirmed) signOut.run();
  });

  return (
    <Row icon="log-out" title={t("settings.signOut.title")} hasChevron={false} onPress={confirmSignOut.run} />
  );
}

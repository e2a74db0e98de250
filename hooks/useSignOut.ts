import { useTranslation } from "react-i18next";

import { apiClient } from "@/api/client";
import { type Action, useAction } from "@/hooks/useAction";
import { endSession, useAuth } from "@/stores/auth";
import { confirmAction } from "@/stores/dialog";
import { selectDrafts } from "@/sync/drafts";
import { countOperations } from "@/sync/outbox";
import { eraseLocalData, readCache } from "@/sync/session";

function countUnsentChanges(): Promise<number> {
  return readCache(async (connection) => {
    const { pendingCount, rejectedCount } = await countOperations(connection);
    return pendingCount + rejectedCount + (await selectDrafts(connection, "pendingMessage")).length;
  });
}

/** Warns about changes that exist only on this phone, then signs out and erases the user's cache. */
export function useSignOut(): Action<[]> {
  const { t } = useTranslation();
  return useAction(async () => {
    const userId = useAuth.getState().session?.user.id;
    if (!userId) return;
    // A database that cannot be read must not keep the user signed in.
    const count = await countUnsentChanges().catch(() => 0);
    const isConfirmed =
      count === 0 ||
      (await confirmAction({
        title: t("sync.signOut.title", { count }),
        message: t("sync.signOut.message"),
        confirmLabel: t("sync.signOut.confirm"),
        isDestructive: true,
      }));
    if (!isConfirmed) return;

    // Signing out must work offline too. The token is then forgotten without being revoked.
    await apiClient.POST("/auth/sign-out").catch(() => undefined);
    await endSession();
    await eraseLocalData(userId);
  });
}

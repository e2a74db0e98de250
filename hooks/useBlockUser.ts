import { useTranslation } from "react-i18next";

import { useSetBlocked } from "@/api/moderation";
import { confirmAction } from "@/stores/dialog";
import { showToast } from "@/stores/toast";

interface NamedUser {
  id: string;
  name: string;
}

interface BlockActions {
  /** Asks first, and resolves to false if the user declines. */
  blockUser: (user: NamedUser) => Promise<boolean>;
  unblockUser: (user: NamedUser) => Promise<void>;
}

/** Both actions reject on failure, so run them through `useAction`. */
export function useBlockUser(): BlockActions {
  const { t } = useTranslation();
  const setBlocked = useSetBlocked();
  return {
    async blockUser({ id, name }) {
      const isConfirmed = await confirmAction({
        title: t("moderation.blockQuestion", { name }),
        message: t("moderation.blockEffect"),
        confirmLabel: t("moderation.block"),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      await setBlocked.mutateAsync({ userId: id, isBlocked: true });
      showToast(t("moderation.blocked", { name }));
      return true;
    },
    async unblockUser({ id, name }) {
      await setBlocked.mutateAsync({ userId: id, isBlocked: false });
      showToast(t("moderation.unblocked", { name }));
    },
  };
}

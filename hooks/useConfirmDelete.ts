import { useTranslation } from "react-i18next";

import { confirmAction } from "@/stores/dialog";

/** Returns a function that asks `title`, and resolves to whether the user confirmed the deletion. */
export function useConfirmDelete(): (title: string, message?: string) => Promise<boolean> {
  const { t } = useTranslation();
  return (title, message) =>
    confirmAction({ title, message, confirmLabel: t("common.delete"), isDestructive: true });
}

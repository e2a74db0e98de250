import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { IconButtonProps } from "@/components/IconButton";
import { useAction } from "@/hooks/useAction";
import { confirmAction } from "@/stores/dialog";

/** Returns a form's header action that asks `question`, deletes the record and closes the form. */
export function useDeleteAction(question: string, deleteRecord: () => Promise<void>): IconButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t("common.delete");
  const { run } = useAction(async () => {
    if (!(await confirmAction({ title: question, confirmLabel: label, isDestructive: true }))) return;
    await deleteRecord();
    navigation.goBack();
  });
  return { icon: "trash-outline", label, onPress: run };
}

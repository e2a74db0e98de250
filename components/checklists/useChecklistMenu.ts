import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { deleteChecklist, saveChecklistTemplate } from "@/api/checklists";
import { useAction } from "@/hooks/useAction";
import { chooseAction, confirmAction } from "@/stores/dialog";
import { showToast } from "@/stores/toast";
import type { Checklist } from "@/utils/checklists";

/** Returns a function that opens a checklist's menu and runs the chosen action. */
export function useChecklistMenu(): (checklist: Checklist) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function confirmDeletion({ id, title }: Checklist): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("checklists.deletion.title", { title }),
      message: t("checklists.deletion.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteChecklist(id);
    navigation.goBack();
  }

  return useAction(async (checklist: Checklist) => {
    const checklistId = checklist.id;
    const action = await chooseAction({
      title: checklist.title,
      actions: [
        { value: "items", label: t("checklists.editor.title"), icon: "swap-vertical" },
        { value: "details", label: t("checklists.editDetails"), icon: "create" },
        { value: "template", label: t("checklists.templates.save"), icon: "bookmark" },
        { value: "delete", label: t("checklists.deletion.action"), icon: "trash", isDestructive: true },
      ],
    });
    if (action === "items") navigation.navigate("ChecklistEditor", { checklistId });
    if (action === "details") navigation.navigate("ChecklistForm", { checklistId });
    if (action === "delete") await confirmDeletion(checklist);
    if (action === "template") {
      await saveChecklistTemplate(checklistId);
      showToast(t("checklists.templates.saved"));
    }
  }).run;
}

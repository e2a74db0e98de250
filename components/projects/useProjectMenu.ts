import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { deleteProject, updateProject } from "@/api/projects";
import { useAction } from "@/hooks/useAction";
import { chooseAction, confirmAction } from "@/stores/dialog";
import { showToast } from "@/stores/toast";
import { type Project, projectStatuses } from "@/utils/projects";

/** Returns a function that opens a project's menu and runs the chosen action. */
export function useProjectMenu(): (project: Project) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function changeStatus({ id, title, clientId, notes, status: currentStatus }: Project): Promise<void> {
    const status = await chooseAction({
      title: t("projects.form.status"),
      actions: projectStatuses.map((value) => ({
        value,
        label: t(`projects.statuses.${value}`),
        icon: value === currentStatus ? "radio-button-on" : "radio-button-off",
      })),
    });
    if (status) await updateProject(id, { title, clientId, notes, status });
  }

  async function confirmDeletion(project: Project): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("projects.deletion.title", { title: project.title }),
      message: t("projects.deletion.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteProject(project.id);
    navigation.goBack();
    showToast(t("projects.deletion.done"));
  }

  return useAction(async (project: Project) => {
    const action = await chooseAction({
      title: project.title,
      actions: [
        { value: "status", label: t("projects.changeStatus"), icon: "flag" },
        { value: "edit", label: t("projects.edit"), icon: "create" },
        { value: "delete", label: t("projects.deletion.action"), icon: "trash", isDestructive: true },
      ],
    });
    if (action === "status") await changeStatus(project);
    if (action === "edit") navigation.navigate("ProjectForm", { projectId: project.id });
    if (action === "delete") await confirmDeletion(project);
  }).run;
}

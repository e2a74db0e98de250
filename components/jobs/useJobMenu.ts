import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type JobDetail, useSetJobOpen } from "@/api/jobs";
import type { IconButtonProps } from "@/components/IconButton";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { chooseAction, type DialogAction } from "@/stores/dialog";
import { showToast } from "@/stores/toast";

type MenuChoice = "edit" | "close" | "reopen" | "cancel" | "report";

/** Returns the header button of a job: its studio's actions, or Report for anyone else. */
export function useJobMenu(jobId: string, detail: JobDetail | undefined): IconButtonProps | undefined {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const account = useAccount();
  const setJobOpen = useSetJobOpen(jobId);

  function listActions({ job, hasFutureEvent }: JobDetail): DialogAction<MenuChoice>[] {
    if (job.studio.id !== account.id) return [{ value: "report", icon: "flag", label: t("common.report") }];
    if (job.status === "cancelled" || !hasFutureEvent) return [];
    return [
      { value: "edit", icon: "create", label: t("jobs.edit") },
      job.status === "closed"
        ? { value: "reopen", icon: "lock-open", label: t("jobs.menu.reopen") }
        : { value: "close", icon: "lock-closed", label: t("jobs.menu.close") },
      { value: "cancel", icon: "close-circle", label: t("jobs.cancellation.title"), isDestructive: true },
    ];
  }

  const actions = detail ? listActions(detail) : [];
  const openMenu = useAction(async () => {
    const choice = await chooseAction({ actions });
    if (choice === "edit") navigate("JobForm", { jobId });
    if (choice === "cancel") navigate("CancelJob", { jobId });
    if (choice === "report") navigate("Report", { targetType: "job", targetId: jobId });
    if (choice === "close" || choice === "reopen") {
      await setJobOpen.mutateAsync(choice === "reopen");
      showToast(t(choice === "reopen" ? "jobs.menu.reopened" : "jobs.menu.closed"));
    }
  });
  if (actions.length === 0) return undefined;
  return { icon: "ellipsis-horizontal", label: t("common.more"), onPress: openMenu.run };
}

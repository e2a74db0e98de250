import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { deleteProjectEvent } from "@/api/projects";
import { Body } from "@/components/layout/Body";
import { Screen } from "@/components/layout/Screen";
import { CallSheetDetails } from "@/components/projects/CallSheetDetails";
import { ShareCallSheetFooter } from "@/components/projects/ShareCallSheetFooter";
import { QueryView } from "@/components/states/QueryView";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import type { ScreenProps } from "@/navigation/types";
import { chooseAction, confirmAction } from "@/stores/dialog";
import { useRecord } from "@/sync/hooks";
import { syncNow } from "@/sync/session";
import type { CallSheet } from "@/utils/callSheet";

export default function CallSheetScreen({ route, navigation }: ScreenProps<"CallSheet">): ReactElement {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const query = useRecord("callSheet", eventId);
  const sheet = query.data;
  const isOwner = sheet?.ownerId === useAccount().id;

  async function confirmRemoval({ projectId, event }: CallSheet): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("projects.event.removeTitle", { name: event.name }),
      message: t("projects.event.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteProjectEvent(projectId, eventId);
    navigation.goBack();
  }

  const openMenu = useAction(async (ownSheet: CallSheet) => {
    const { projectId } = ownSheet;
    const action = await chooseAction({
      title: ownSheet.event.name,
      actions: [
        { value: "event", label: t("projects.event.edit"), icon: "calendar" },
        { value: "sheet", label: t("projects.callSheet.edit"), icon: "create" },
        { value: "crew", label: t("projects.crew.manage"), icon: "people" },
        { value: "remove", label: t("projects.event.remove"), icon: "trash", isDestructive: true },
      ],
    });
    if (action === "event") navigation.navigate("ProjectEventForm", { projectId, eventId });
    if (action === "sheet") navigation.navigate("CallSheetForm", { eventId });
    if (action === "crew") navigation.popTo("Project", { projectId, tab: "crew" });
    if (action === "remove") await confirmRemoval(ownSheet);
  });

  return (
    <Screen
      title={t("projects.callSheet.title")}
      action={
        sheet && isOwner
          ? { icon: "ellipsis-horizontal", label: t("common.more"), onPress: () => openMenu.run(sheet) }
          : undefined
      }
    >
      <QueryView query={query}>
        {(data) => (
          <>
            <Body onRefresh={syncNow}>
              <CallSheetDetails sheet={data} isOwner={isOwner} />
            </Body>
            <ShareCallSheetFooter events={[data]} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

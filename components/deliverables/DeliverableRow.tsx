import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { deleteDeliverable, saveDeliverable } from "@/api/deliverables";
import { AppText } from "@/components/AppText";
import { confirmHandover } from "@/components/deliverables/confirmHandover";
import { Row } from "@/components/Row";
import { StatusPill, type Tone } from "@/components/StatusPill";
import type { IconName } from "@/constants/icons";
import { useAccount, useToday } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { chooseAction, confirmAction } from "@/stores/dialog";
import { formatRelativeDate } from "@/utils/dateFormat";
import { countDaysBetween, getLocalDate } from "@/utils/dates";
import {
  type Deliverable,
  type DeliverableStatus,
  deliverableStatuses,
  type DeliverableType,
  getDeliverableGroup,
} from "@/utils/deliverables";

const TYPE_ICONS: Record<DeliverableType, IconName> = {
  album: "book",
  film: "film",
  edit: "images",
  other: "cube",
};

const STATUS_TONES: Record<DeliverableStatus, Tone> = {
  pending: "neutral",
  in_progress: "info",
  review: "warning",
  handed_over: "success",
};

interface DeliverableRowProps {
  deliverable: Deliverable;
  /** For a list that spans projects. */
  projectTitle?: string;
}

export function DeliverableRow({ deliverable, projectTitle }: DeliverableRowProps): ReactElement {
  const { t } = useTranslation();
  const openMenu = useDeliverableMenu(deliverable, projectTitle);
  const { status } = deliverable;
  return (
    <Row
      icon={TYPE_ICONS[deliverable.type]}
      title={deliverable.title}
      subtitle={
        <>
          {projectTitle ? (
            <AppText variant="secondary" color="secondary" numberOfLines={2}>
              {projectTitle}
            </AppText>
          ) : null}
          <DueLine deliverable={deliverable} />
        </>
      }
      trailing={<StatusPill label={t(`deliverables.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      hasChevron={false}
      onPress={openMenu}
    />
  );
}

function DueLine({ deliverable }: { deliverable: Deliverable }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const today = useToday();
  const { dueDate, handedOverAt } = deliverable;
  if (getDeliverableGroup(deliverable, today) === "overdue") {
    return (
      <AppText variant="caption" color="error">
        {t("deliverables.overdue", { count: countDaysBetween(dueDate, today) })}
      </AppText>
    );
  }
  return (
    <AppText variant="secondary" color="secondary">
      {handedOverAt
        ? formatRelativeDate(getLocalDate(handedOverAt, timeZone), today)
        : t("deliverables.due", { date: formatRelativeDate(dueDate, today) })}
    </AppText>
  );
}

function useDeliverableMenu(deliverable: Deliverable, projectTitle?: string): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, projectId, type, title, dueDate } = deliverable;

  async function changeStatus(status: DeliverableStatus): Promise<void> {
    if (status === deliverable.status) return;
    if (status === "handed_over") await confirmHandover(projectId);
    await saveDeliverable(id, { projectId, type, title, dueDate, status });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("deliverables.deleteTitle", { title }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await deleteDeliverable(id);
  }

  return useAction(async () => {
    const action = await chooseAction({
      title,
      actions: [
        ...deliverableStatuses.map((value) => ({
          value,
          label: t(`deliverables.statuses.${value}`),
          icon: value === deliverable.status ? ("radio-button-on" as const) : ("radio-button-off" as const),
        })),
        ...(projectTitle ? [{ value: "project", label: projectTitle, icon: "albums" } as const] : []),
        { value: "edit", label: t("common.edit"), icon: "create" },
        { value: "delete", label: t("common.delete"), icon: "trash", isDestructive: true },
      ],
    });
    if (action === "project") navigation.navigate("Project", { projectId, tab: "deliverables" });
    else if (action === "edit") navigation.navigate("DeliverableForm", { deliverableId: id });
    else if (action === "delete") await confirmDeletion();
    else if (action) await changeStatus(action);
  }).run;
}

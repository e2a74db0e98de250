import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/errors";
import { useChecklistItems } from "@/components/checklists/hooks";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { sizes } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";
import { getServices } from "@/services/registry";
import { showToast } from "@/stores/toast";
import { queueUpsert } from "@/sync/session";
import type { ChecklistItem } from "@/utils/checklists";
import { formatDate, formatTime } from "@/utils/dateFormat";
import { getLocalDate, getLocalTime, getToday } from "@/utils/dates";
import { joinParts } from "@/utils/text";

interface TickRowProps {
  checklistId: string;
  itemId: string;
  isEditable: boolean;
}

/** The time for a tick made today, and otherwise the date. */
function formatTickTime(tickedAt: string, timeZone: string): string {
  const date = getLocalDate(tickedAt, timeZone);
  return date === getToday(timeZone)
    ? formatTime(getLocalTime(tickedAt, timeZone))
    : formatDate(date, "short");
}

function toggleTick({ id, isDone }: ChecklistItem): void {
  getServices().system.playHaptic("tick");
  queueUpsert("checklistItem", id, { isDone: !isDone }).catch((error: unknown) =>
    showToast(describeError(error), { isError: true }),
  );
}

/** Reads its own item, so that a tick renders neither the list nor another row. */
export function TickRow({ checklistId, itemId, isEditable }: TickRowProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useAccount();
  const { data: item } = useChecklistItems(checklistId, (items) => items.find(({ id }) => id === itemId));
  if (!item) return null;

  const author =
    item.tickedByName === null ? t("checklists.you") : item.tickedByName || t("common.deletedUser");
  const subtitle =
    item.isDone && item.tickedAt
      ? joinParts(author, formatTickTime(item.tickedAt, timeZone))
      : item.isMustHave && t("checklists.mustHave");

  return (
    <Row
      role="checkbox"
      aria-checked={item.isDone}
      leading={
        <Icon
          name={item.isDone ? "checkmark-circle" : "ellipse-outline"}
          color={item.isDone ? "success" : "controlBorder"}
          size={sizes.iconLarge}
        />
      }
      title={item.text}
      subtitle={subtitle}
      hasChevron={false}
      onPress={() => toggleTick(item)}
      onLongPress={
        isEditable ? () => navigation.navigate("ChecklistItemForm", { checklistId, itemId }) : undefined
      }
    />
  );
}

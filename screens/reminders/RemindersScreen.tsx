import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { FloatingButton } from "@/components/FloatingButton";
import { List } from "@/components/layout/List";
import { Screen } from "@/components/layout/Screen";
import { NotificationPrompt } from "@/components/reminders/NotificationPrompt";
import { ReminderRow } from "@/components/reminders/ReminderRow";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { ListSkeleton } from "@/components/states/Skeleton";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { useAccount, useToday } from "@/hooks/useAccount";
import { useNow } from "@/hooks/useNow";
import type { ScreenProps } from "@/navigation/types";
import { useRecords } from "@/sync/hooks";
import { syncNow } from "@/sync/session";
import { formatRelativeDate } from "@/utils/dateFormat";
import { getLocalDate } from "@/utils/dates";
import { isUpcoming, type Reminder, sortReminders } from "@/utils/reminders";

export default function RemindersScreen({ navigation }: ScreenProps<"Reminders">): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const [today, now] = [useToday(), useNow()];
  const query = useRecords("reminder");
  const reminders = useMemo(() => sortReminders(query.data ?? [], now), [query.data, now]);
  const create = { label: t("reminders.create"), onPress: () => navigation.navigate("ReminderForm") };

  function getSectionTitle(reminder: Reminder): string {
    const date = formatRelativeDate(getLocalDate(reminder.fireAt, timeZone), today, "weekday");
    return isUpcoming(reminder, now) ? date : t("reminders.sentOn", { date });
  }

  return (
    <Screen title={t("reminders.title")}>
      <QueryView query={query} skeleton={<ListSkeleton layout="rows" />}>
        {() => (
          <List
            layout="rows"
            items={reminders}
            getKey={(reminder) => reminder.id}
            getSectionTitle={getSectionTitle}
            renderItem={(reminder) => <ReminderRow reminder={reminder} />}
            header={
              <>
                <SyncNotice />
                {reminders.length > 0 && <NotificationPrompt />}
              </>
            }
            onRefresh={syncNow}
            empty={
              <EmptyState
                icon="alarm"
                title={t("reminders.emptyTitle")}
                message={t("reminders.emptyMessage")}
                action={create}
              />
            }
          />
        )}
      </QueryView>
      {reminders.length > 0 && <FloatingButton {...create} />}
    </Screen>
  );
}

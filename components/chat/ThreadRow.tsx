import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Thread } from "@/api/chat";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { DeliveryMark } from "@/components/chat/DeliveryMark";
import { CountBadge } from "@/components/CountBadge";
import { Icon } from "@/components/Icon";
import { Inline, Stack } from "@/components/layout/Stack";
import { Row } from "@/components/Row";
import { UserName } from "@/components/UserName";
import { sizes, spacing } from "@/constants/theme";
import { useAccount, useToday } from "@/hooks/useAccount";
import { formatRelativeDate, formatTime } from "@/utils/dateFormat";
import { getLocalDate, getLocalTime } from "@/utils/dates";
import { buildTimeline, type PendingMessage, type TimelineEntry } from "@/utils/messages";

interface ThreadRowProps {
  thread: Thread;
  /** The newest unsent message, which the row shows in place of the last stored one. */
  pendingMessage?: PendingMessage;
}

function Preview({ entry, isUnread }: { entry: TimelineEntry; isUnread: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline gap="xs">
      {entry.status && <DeliveryMark status={entry.status} />}
      {entry.flagReason && (
        <Icon name="shield-half" color="warning" size={spacing.lg} label={t("chat.safetyAlert")} />
      )}
      {entry.text ? null : <Icon name="camera" color="secondary" size={spacing.lg} />}
      <AppText variant="secondary" color={isUnread ? "text" : "secondary"} numberOfLines={1}>
        {entry.text.replace(/\s+/g, " ") || t("chat.photo")}
      </AppText>
    </Inline>
  );
}

export function ThreadRow({ thread, pendingMessage }: ThreadRowProps): ReactElement {
  const navigation = useNavigation();
  const { id: userId, timeZone } = useAccount();
  const today = useToday();
  const isUnread = thread.unreadCount > 0;
  const entry = buildTimeline({
    messages: thread.lastMessage ? [thread.lastMessage] : [],
    pendingMessages: pendingMessage ? [pendingMessage] : [],
    userId,
    peerReadSequence: thread.peerReadSequence,
    timeZone,
  }).at(-1);

  function formatSentAt(sentAt: string): string {
    const date = getLocalDate(sentAt, timeZone);
    return date === today
      ? formatTime(getLocalTime(sentAt, timeZone))
      : formatRelativeDate(date, today, "short");
  }

  return (
    <Row
      onPress={() => navigation.navigate("Thread", { threadId: thread.id })}
      hasChevron={false}
      leading={<Avatar name={thread.peer.name} logoId={thread.peer.logoId} size={sizes.dateTile} />}
      title={
        <Inline isSpread>
          <UserName user={thread.peer} />
          <AppText variant="secondary" color={isUnread ? "accent" : "secondary"} style={styles.time}>
            {entry && formatSentAt(entry.sentAt)}
          </AppText>
        </Inline>
      }
      subtitle={
        <Inline>
          <Stack gap="none" isFlexible>
            {thread.subject && (
              <AppText variant="caption" color="accent" numberOfLines={1}>
                {thread.subject.title}
              </AppText>
            )}
            {entry && <Preview entry={entry} isUnread={isUnread} />}
          </Stack>
          <CountBadge count={thread.unreadCount} />
        </Inline>
      }
    />
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 0 } });

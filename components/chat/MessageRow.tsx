import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { DeliveryMark } from "@/components/chat/DeliveryMark";
import { MessageBubble } from "@/components/chat/MessageBubble";
import { Inline } from "@/components/layout/Stack";
import { Notice } from "@/components/Notice";
import { Touchable } from "@/components/Touchable";
import { sizes, spacing } from "@/constants/theme";
import { useAccount, useToday } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import { translateErrorCode } from "@/locales/errors";
import { getServices } from "@/services/registry";
import { chooseAction, type DialogAction } from "@/stores/dialog";
import { removePendingMessage, retryPendingMessage } from "@/sync/chat/pendingMessages";
import { formatRelativeDate, formatTime } from "@/utils/dateFormat";
import { getLocalTime } from "@/utils/dates";
import type { TimelineEntry } from "@/utils/messages";

interface MessageRowProps {
  entry: TimelineEntry;
  onOpenPhoto: (photoId: string) => void;
}

function StatusLine({ entry, onRetry }: { entry: TimelineEntry; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  if (entry.status === "failed") {
    return (
      <Touchable onPress={onRetry} style={styles.retry}>
        <DeliveryMark status="failed" />
        <AppText variant="caption" color="error">
          {t("chat.tapToRetry")}
        </AppText>
      </Touchable>
    );
  }
  return (
    <Inline gap="xs" style={styles.status}>
      <AppText variant="secondary" color="secondary">
        {entry.pending ? t("chat.statuses.pending") : formatTime(getLocalTime(entry.sentAt, timeZone))}
      </AppText>
      {entry.status && <DeliveryMark status={entry.status} />}
    </Inline>
  );
}

/** A bubble with its day separator, safety banner and status line. */
export function MessageRow({ entry, onOpenPhoto }: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const retry = useAction(retryPendingMessage);
  const { id, photoId, pending } = entry;
  const isOwn = entry.status !== null;
  const openReport = (): void => navigation.navigate("Report", { targetType: "message", targetId: id });

  const openMenu = useAction(async () => {
    const errorCode = pending?.errorCode;
    const actions: DialogAction<"retry" | "share" | "report" | "delete">[] = [];
    if (errorCode) actions.push({ value: "retry", label: t("common.retry"), icon: "refresh" });
    if (entry.text) actions.push({ value: "share", label: t("chat.copyOrShare"), icon: "copy" });
    if (!isOwn) actions.push({ value: "report", label: t("moderation.report"), icon: "flag" });
    if (pending)
      actions.push({ value: "delete", label: t("common.delete"), icon: "trash", isDestructive: true });
    if (actions.length === 0) return;

    const choice = await chooseAction({
      title: errorCode ? translateErrorCode(errorCode) : undefined,
      actions,
    });
    if (choice === "retry") await retryPendingMessage(id);
    if (choice === "share") await getServices().share.shareText(entry.text);
    if (choice === "report") openReport();
    if (choice === "delete") await removePendingMessage(id);
  });

  function getPressHandler(): (() => void) | undefined {
    if (entry.status === "failed") return () => openMenu.run();
    return photoId && !pending ? () => onOpenPhoto(photoId) : undefined;
  }

  return (
    <View style={[styles.row, isOwn && styles.own]}>
      {entry.startsDay && (
        <AppText role="heading" variant="secondary" color="secondary" align="center" style={styles.day}>
          {formatRelativeDate(entry.startsDay, today, "weekday")}
        </AppText>
      )}
      <MessageBubble entry={entry} onPress={getPressHandler()} onLongPress={() => openMenu.run()} />
      {entry.flagReason && (
        <View style={styles.banner}>
          <Notice
            tone="warning"
            icon="shield-half"
            title={t(`chat.safety.${entry.flagReason}.title`)}
            message={t(`chat.safety.${entry.flagReason}.message`)}
            action={{ label: t("moderation.report"), onPress: openReport }}
          />
        </View>
      )}
      {entry.endsGroup && <StatusLine entry={entry} onRetry={() => retry.run(id)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", gap: spacing.xs, paddingBottom: spacing.xs },
  own: { alignItems: "flex-end" },
  day: { alignSelf: "stretch", paddingVertical: spacing.sm },
  banner: { width: "88%" },
  status: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  retry: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.xs },
});

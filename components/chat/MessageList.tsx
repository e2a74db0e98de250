import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";

import type { Thread } from "@/api/chat";
import { Button } from "@/components/Button";
import { MessageRow } from "@/components/chat/MessageRow";
import { MessageSkeleton } from "@/components/chat/MessageSkeleton";
import { IconButton } from "@/components/IconButton";
import { Body } from "@/components/layout/Body";
import { PhotoViewer } from "@/components/overlays/PhotoViewer";
import { EmptyState } from "@/components/states/EmptyState";
import { ErrorState } from "@/components/states/ErrorState";
import { radii, shadows, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { type Timeline, useTimeline } from "@/hooks/useTimeline";
import type { TimelineEntry } from "@/utils/messages";

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = sizes.row;
const INITIAL_ROW_COUNT = 20;

function Placeholder({ timeline }: { timeline: Timeline }): ReactElement {
  const { t } = useTranslation();
  if (timeline.error) return <ErrorState error={timeline.error} onRetry={async () => timeline.loadMore()} />;
  if (timeline.isLoading) return <MessageSkeleton />;
  return (
    <EmptyState icon="chatbubbles" title={t("chat.noMessagesTitle")} message={t("chat.noMessagesMessage")} />
  );
}

function HistoryStatus({ timeline }: { timeline: Timeline }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (timeline.isLoading)
    return <ActivityIndicator color={colors.secondary} aria-label={t("common.loading")} />;
  return (
    timeline.error && <Button variant="link" label={t("chat.loadEarlier")} onPress={timeline.loadMore} />
  );
}

/**
 * Inverted, so that the keyboard and older pages do not move the messages in view. It is a FlatList
 * because an inverted FlashList 2.3 rendered no rows after scrolling in the end-to-end tests.
 */
export function MessageList({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const timeline = useTimeline(thread);
  const { entries } = timeline;
  const listRef = useRef<FlatList<TimelineEntry>>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);

  const justSentId = entries[0]?.pending?.id;
  useEffect(() => {
    if (justSentId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [justSentId]);

  if (entries.length === 0) {
    return (
      <Body>
        <Placeholder timeline={timeline} />
      </Body>
    );
  }

  const photos = entries
    .flatMap(({ photoId, text, pending }) =>
      photoId && !pending ? [{ mediaId: photoId, caption: text }] : [],
    )
    .reverse();
  return (
    <View style={styles.frame}>
      <FlatList
        ref={listRef}
        inverted
        data={entries}
        keyExtractor={({ id }) => id}
        initialNumToRender={INITIAL_ROW_COUNT}
        renderItem={({ item }) => <MessageRow entry={item} onOpenPhoto={setOpenPhotoId} />}
        ListFooterComponent={<HistoryStatus timeline={timeline} />}
        onEndReached={timeline.error ? undefined : timeline.loadMore}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsFollowing(nativeEvent.contentOffset.y < FOLLOW_DISTANCE)}
        maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isFollowing && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="arrow-down"
            label={t("chat.jumpToNewest")}
            background="card"
            onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: true })}
          />
        </View>
      )}
      <PhotoViewer
        photos={photos}
        openIndex={openPhotoId ? photos.findIndex(({ mediaId }) => mediaId === openPhotoId) : null}
        onClose={() => setOpenPhotoId(null)}
        isPrivate
        canSave
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  jumpButton: {
    position: "absolute",
    end: spacing.gutter,
    bottom: spacing.md,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
});

import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { MediaImage } from "@/components/MediaImage";
import { ProgressBar } from "@/components/ProgressBar";
import { pressedStyle, radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { useChat } from "@/stores/chat";
import type { TimelineEntry } from "@/utils/messages";

interface MessageBubbleProps {
  entry: TimelineEntry;
  onPress?: () => void;
  onLongPress: () => void;
}

const PHOTO_SIZE = sizes.control * 4;

function LocalPhoto({ messageId, uri }: { messageId: string; uri: string }): ReactElement {
  const { t } = useTranslation();
  const fraction = useChat(({ upload }) => (upload?.messageId === messageId ? upload.fraction : null));
  return (
    <View>
      <Image
        source={{ uri }}
        recyclingKey={messageId}
        accessibilityLabel={t("chat.photo")}
        style={styles.photo}
      />
      {fraction !== null && (
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} label={t("common.photos.uploading")} isOnBrand />
        </View>
      )}
    </View>
  );
}

export function MessageBubble({ entry, onPress, onLongPress }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOwn = entry.status !== null;
  const localUri = entry.pending?.localUri;
  const hasPhoto = Boolean(localUri ?? entry.photoId);
  // Only a photo whose sender deleted their account has neither.
  const text = entry.text || (hasPhoto ? "" : t("chat.photoRemoved"));

  return (
    <Pressable
      role={onPress && "button"}
      onPress={onPress}
      onLongPress={onLongPress}
      accessibilityActions={[{ name: "longpress", label: t("common.more") }]}
      onAccessibilityAction={onLongPress}
      style={({ pressed }) => [
        styles.bubble,
        hasPhoto && styles.photoBubble,
        entry.endsGroup && (isOwn ? styles.ownTail : styles.peerTail),
        { backgroundColor: isOwn ? colors.emerald : colors.card },
        pressed && pressedStyle,
      ]}
    >
      {localUri ? <LocalPhoto messageId={entry.id} uri={localUri} /> : null}
      {!localUri && entry.photoId ? (
        <MediaImage mediaId={entry.photoId} isPrivate label={t("chat.photo")} style={styles.photo} />
      ) : null}
      {text ? (
        <View style={styles.text}>
          <AppText align="script" color={isOwn ? "white" : "text"}>
            {text}
          </AppText>
        </View>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: "80%", borderRadius: radii.card, overflow: "hidden" },
  photoBubble: { width: PHOTO_SIZE },
  ownTail: { borderBottomEndRadius: radii.tail },
  peerTail: { borderBottomStartRadius: radii.tail },
  text: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE },
  progress: { position: "absolute", start: spacing.md, end: spacing.md, bottom: spacing.md },
});

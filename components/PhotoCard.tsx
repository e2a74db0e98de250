import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/AppText";
import { BrandPattern } from "@/components/artwork/BrandPattern";
import { Avatar, getAvatarColor } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { MediaImage, type MediaImageProps } from "@/components/MediaImage";
import { StatusPill } from "@/components/StatusPill";
import type { IconName } from "@/constants/icons";
import { sizes, spacing } from "@/constants/theme";
import { getInitials } from "@/utils/text";

interface CoverProps extends Pick<MediaImageProps, "size" | "isPrivate"> {
  mediaId?: string | null;
  /** Gives the colour and initials of a cover without a photo. */
  name: string;
  /** Replaces the initials. */
  icon?: IconName;
  /** Replaces the colour that `name` gives. */
  color?: string;
  style?: StyleProp<ViewStyle>;
}

/** A photo, or else the brand pattern. */
export function Cover({
  mediaId,
  name,
  icon,
  color = getAvatarColor(name),
  style,
  ...image
}: CoverProps): ReactElement {
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: color }, style]}>
      {mediaId ? (
        <MediaImage mediaId={mediaId} {...image} style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <BrandPattern color={color} />
          {icon ? (
            <Icon name={icon} size={sizes.tile} color="cream" />
          ) : (
            <AppText variant="amount" color="cream">
              {getInitials(name)}
            </AppText>
          )}
        </>
      )}
    </View>
  );
}

interface PhotoCardProps {
  cover: Omit<CoverProps, "style">;
  aspectRatio?: number;
  /** A short label on the photo, such as a distance or "Reserved". */
  badge?: string;
  avatar?: { name: string; logoId?: string | null };
  onPress: () => void;
  children: ReactNode;
}

/** A cell of a two-column grid. */
export function PhotoCard({
  cover,
  aspectRatio = 1.28,
  badge,
  avatar,
  onPress,
  children,
}: PhotoCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Cover {...cover} style={{ aspectRatio }} />
      <View style={styles.body}>
        {avatar && (
          <View style={styles.avatar}>
            <Avatar name={avatar.name} logoId={avatar.logoId} ringColor="card" />
          </View>
        )}
        {children}
      </View>
      {badge ? (
        <View style={styles.badge}>
          <StatusPill label={badge} tone="overlay" />
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0, overflow: "hidden" },
  cover: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  body: { padding: spacing.md, gap: spacing.xs },
  avatar: { marginTop: -spacing.md - sizes.touchTarget / 2 },
  badge: { position: "absolute", top: spacing.sm, start: spacing.sm, end: spacing.sm },
});

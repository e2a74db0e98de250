import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { MediaImage } from "@/components/MediaImage";
import { avatarColors, type ColorName, radii, sizes, spacing, type TextVariant } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { getInitials } from "@/utils/text";

interface AvatarProps {
  name: string;
  logoId?: string | null;
  size?: number;
  /** Separates the avatar from a photo that it overlaps. */
  ringColor?: ColorName;
}

/** The same name always gets the same colour. */
export function getAvatarColor(name: string): string {
  const codeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[codeSum % avatarColors.length] ?? avatarColors[0];
}

function getInitialsVariant(size: number): TextVariant {
  if (size > sizes.row) return "tabTitle";
  return size >= sizes.touchTarget ? "label" : "pill";
}

export function Avatar({ name, logoId, size = sizes.touchTarget, ringColor }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getAvatarColor(name) },
        ringColor && { borderColor: colors[ringColor], borderWidth: spacing.xs - 1 },
      ]}
    >
      {initials ? (
        <AppText
          variant={getInitialsVariant(size)}
          color="cream"
          allowFontScaling={false}
          style={styles.initials}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person" color="cream" size={size / 2} />
      )}
      {logoId ? <MediaImage mediaId={logoId} style={styles.logo} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.full, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  initials: { flexShrink: 0 },
  // Transparent, so the initials show until the logo loads, and offline.
  logo: { position: "absolute", width: "100%", height: "100%", backgroundColor: "transparent" },
});

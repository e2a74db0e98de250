import { Ionicons } from "@react-native-vector-icons/ionicons";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { type ColorName, sizes } from "@/constants/theme";
import { useIsRightToLeft } from "@/hooks/useLanguage";
import { useTheme } from "@/hooks/useTheme";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** For an icon that carries meaning by itself. Others are hidden from screen readers. */
  label?: string;
}

const DIRECTIONAL_NAME = /-(back|forward|undo|redo)|^(send|paper-plane|log-out|log-in|list|open)/;

export function Icon({ name, size = sizes.icon, color = "text", label }: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_NAME.test(name);
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
      {...(label ? { role: "img", "aria-label": label } : { "aria-hidden": true })}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });

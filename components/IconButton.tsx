import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { IconName } from "@/constants/icons";
import { type ColorName, radii, sizes } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={props.isDisabled}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        props.isOutlined && { borderWidth: sizes.border, borderColor: colors.controlBorder },
      ]}
    >
      <Icon name={icon} color={color} size={background || props.isOutlined ? sizes.icon : sizes.iconLarge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: "center",
    justifyContent: "center",
  },
});

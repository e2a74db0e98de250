import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { disabledOpacity, pressedStyle } from "@/constants/theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button with the app's press feedback. `onPress` gets no event argument. */
export function Touchable({ style, onPress, disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && { opacity: disabledOpacity }]}
      {...props}
    />
  );
}

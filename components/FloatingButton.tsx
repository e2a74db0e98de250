import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { useBottomInset } from "@/components/layout/useBottomInset";
import type { IconName } from "@/constants/icons";
import { shadows, spacing } from "@/constants/theme";

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** The create button of a list. Render it after the list, whose bottom padding leaves room for it. */
export function FloatingButton({ icon = "add", ...props }: FloatingButtonProps): ReactElement {
  return <Button {...props} icon={icon} style={[styles.button, { bottom: useBottomInset() + spacing.lg }]} />;
}

const styles = StyleSheet.create({
  button: { position: "absolute", end: spacing.gutter, boxShadow: shadows.floating },
});

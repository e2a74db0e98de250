import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { brandColors, radii, shadows, sizes, spacing } from "@/constants/theme";
import { hideToast, useToast } from "@/stores/toast";

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 7_000;

/** Above the tab bar and a footer. Touches pass through a toast without an action. */
export function ToastView(): ReactElement | null {
  const toast = useToast((state) => state.toast);
  const bottom = useSafeAreaInsets().bottom + sizes.control + spacing.xxl;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      hideToast,
      toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  const runAction = (): void => {
    hideToast();
    toast.action?.onPress();
  };
  return (
    <View role="status" style={[styles.toast, !toast.action && styles.passive, { bottom }]}>
      <Icon name={toast.isError ? "alert-circle" : "checkmark-circle"} color="gold" />
      <AppText color="white" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="label" color="gold">
            {toast.action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    start: spacing.gutter,
    end: spacing.gutter,
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: brandColors.emerald,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: "none" },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
});

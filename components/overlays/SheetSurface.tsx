import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export interface SheetSurfaceProps {
  title?: string;
  onClose: () => void;
  children: ReactNode;
}

const ENTER_MS = 180;

/** The scrim and rounded panel that sheets and dialogs share. */
export function SheetSurface({ title, onClose, children }: SheetSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue<number>(spacing.huge);
  useEffect(() => offset.set(withTiming(0, { duration: ENTER_MS })), [offset]);
  const enterStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: colors.scrim }]}>
      <Pressable
        role="button"
        aria-label={t("common.close")}
        onPress={onClose}
        style={[styles.backdrop, { minHeight: insets.top + sizes.touchTarget }]}
      />
      <Animated.View style={[styles.panel, { backgroundColor: colors.screen }, enterStyle]}>
        <View style={[styles.handle, { backgroundColor: colors.controlBorder }]} />
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
        >
          {title ? (
            <AppText role="heading" variant="cardTitle">
              {title}
            </AppText>
          ) : null}
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  backdrop: { flexGrow: 1 },
  panel: { flexShrink: 1, borderTopStartRadius: spacing.xl, borderTopEndRadius: spacing.xl },
  handle: {
    alignSelf: "center",
    width: sizes.tile,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.full,
  },
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.lg },
});

import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type HostInstance, StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { RevealFieldContext } from "@/components/form/FieldFrame";
import { Footer } from "@/components/layout/Footer";
import type { HeaderProps } from "@/components/layout/Header";
import { Screen } from "@/components/layout/Screen";
import { Notice } from "@/components/Notice";
import { sizes, spacing } from "@/constants/theme";
import type { FormStatus } from "@/hooks/useAppForm";
import { confirmAction } from "@/stores/dialog";

interface FormScreenProps extends HeaderProps {
  form: FormStatus;
  /** "Save" by default. */
  submitLabel?: string;
  isDestructive?: boolean;
  /** For a field that takes drags, such as a signature pad. */
  isScrollLocked?: boolean;
  /** Shown above the submit button, such as a live total. */
  summary?: ReactNode;
  /** Called when the user confirms leaving without saving. */
  onDiscard?: () => void;
  children: ReactNode;
}

/** The footer, and the hint or error under the focused field. */
const KEYBOARD_CLEARANCE = sizes.control + spacing.huge + spacing.xl;

function useDiscardConfirmation(form: FormStatus, onDiscard?: () => void): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(form.isDirty, async ({ data }) => {
    if (!form.getIsSaved()) {
      const isConfirmed = await confirmAction({
        title: t("common.discard.title"),
        message: t("common.discard.message"),
        confirmLabel: t("common.discard.confirm"),
        cancelLabel: t("common.discard.cancel"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
}

/** A full-page form: it keeps the submit button above the keyboard, scrolls to the first error, and asks before discarding. */
export function FormScreen({
  form,
  submitLabel,
  isDestructive,
  isScrollLocked,
  summary,
  onDiscard,
  children,
  ...header
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<HostInstance>(null);
  const revealedSubmitCount = useRef(0);
  const { failedSubmitCount } = form;
  useDiscardConfirmation(form, onDiscard);

  // Fields call this in their order on the screen, so the first call after a failed submission wins.
  const revealField = useCallback(
    (field: HostInstance): void => {
      if (revealedSubmitCount.current === failedSubmitCount || !contentRef.current) return;
      revealedSubmitCount.current = failedSubmitCount;
      field.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: y - spacing.gutter }),
      );
    },
    [failedSubmitCount],
  );

  return (
    <Screen isModal {...header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        scrollEnabled={!isScrollLocked}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer>
          {form.submitError ? <Notice tone="error" message={form.submitError} /> : null}
          {summary}
          <Button
            label={submitLabel ?? t("common.save")}
            variant={isDestructive ? "danger" : "primary"}
            onPress={form.submit}
            isBusy={form.isSubmitting}
          />
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.gutter,
    padding: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
});

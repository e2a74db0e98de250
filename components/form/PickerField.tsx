import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { FieldFrame, type FieldFrameProps, useControlStyle } from "@/components/form/FieldFrame";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { IconName } from "@/constants/icons";
import { spacing } from "@/constants/theme";

export interface PickerFieldProps extends FieldFrameProps {
  /** The chosen value in words, or null. */
  text: string | null;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
}

/** A box that looks like an input and opens a sheet. Its accessible name is "label: text". */
export function PickerField({
  text,
  onPress,
  placeholder,
  icon = "chevron-down",
  ...frame
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const shownText = text ?? placeholder ?? t("common.choose");
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${shownText}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={useControlStyle({ hasError: Boolean(frame.error) })}
      >
        <AppText color={text === null ? "secondary" : "text"} style={styles.text}>
          {shownText}
        </AppText>
        <Icon name={icon} color="secondary" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: spacing.sm } });

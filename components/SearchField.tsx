import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppTextInput } from "@/components/form/AppTextInput";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { limits } from "@/constants/limits";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  /** Also the field's label for screen readers. */
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField({ value, onChange, placeholder, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.card }]}>
      <Icon name="search" color="secondary" />
      <AppTextInput
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        aria-label={placeholder}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={limits.nameLength}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          color="secondary"
          label={t("common.clear")}
          onPress={() => onChange("")}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingStart: spacing.lg,
    borderRadius: radii.full,
  },
});

import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton, type IconButtonProps } from "@/components/IconButton";
import { sizes, spacing } from "@/constants/theme";

export interface HeaderProps {
  /** A string is centred. An element, such as a chat's partner, follows the back button. */
  title: ReactNode;
  action?: IconButtonProps;
  /** Shows a cross instead of the back chevron. */
  isModal?: boolean;
  /** Replaces going back in the navigator. */
  onBack?: () => void;
}

export function Header({ title, action, isModal, onBack }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? "close" : "chevron-back"}
        label={t(isModal ? "common.close" : "common.back")}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.title}>
        {typeof title === "string" ? (
          <AppText role="heading" variant="heading" align="center" numberOfLines={1}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View style={styles.action}>{action && <IconButton {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
  action: { width: sizes.touchTarget },
});

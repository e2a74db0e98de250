import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { ScreenFrame } from "@/components/layout/Screen";
import { NotificationBell } from "@/components/notifications/NotificationBell";
import { Touchable } from "@/components/Touchable";
import { sizes, spacing } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";

interface TabScreenProps {
  title: string;
  /** Shown under the title, such as `CityButton`. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A tab's screen, with the large title, the bell and the avatar. */
export function TabScreen({ title, accessory, children }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const topBar = (
    <View style={styles.bar}>
      <View style={styles.title}>
        <AppText role="heading" variant="tabTitle" maxFontSizeMultiplier={1.4} numberOfLines={1}>
          {title}
        </AppText>
        {accessory}
      </View>
      <NotificationBell />
      <Touchable aria-label={t("common.myProfile")} onPress={() => navigation.navigate("MyProfile")}>
        <Avatar name={account.name} logoId={account.logoId} />
      </Touchable>
    </View>
  );
  return <ScreenFrame header={topBar}>{children}</ScreenFrame>;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.row + spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, alignItems: "flex-start" },
});

import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { UnreadChatBadge } from "@/components/chat/UnreadChatBadge";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { IconName } from "@/constants/icons";
import { sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { TabParamList } from "@/navigation/types";

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: "home",
  Hire: "people",
  Chat: "chatbubble",
  Market: "storefront",
  Business: "briefcase",
};

interface TabBarProps extends BottomTabBarProps {
  onHeightChange: (height: number) => void;
}

/** The library's bar has a fixed height, which clips Nastaliq and large text. This one grows with its labels. */
export function TabBar({ state, navigation, insets, onHeightChange }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const isBlurred = Platform.OS === "ios";
  return (
    <View
      role="tablist"
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, borderTopColor: colors.divider },
        !isBlurred && { backgroundColor: colors.card },
      ]}
    >
      {isBlurred && (
        <BlurView
          tint={isDark ? "systemChromeMaterialDark" : "systemChromeMaterialLight"}
          intensity={100}
          style={StyleSheet.absoluteFill}
        />
      )}
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? "accent" : "secondary";
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[name]} size={sizes.iconLarge} color={color} />
            <AppText variant="pill" color={color} maxFontSizeMultiplier={1.2} numberOfLines={1}>
              {t(`common.tabs.${name}`)}
            </AppText>
            {name === "Chat" && (
              <View style={styles.badge}>
                <UnreadChatBadge />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    start: 0,
    end: 0,
    bottom: 0,
    flexDirection: "row",
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  tab: { flex: 1, alignItems: "center", gap: spacing.xs / 2, paddingVertical: spacing.sm },
  badge: { position: "absolute", top: spacing.xs / 2, start: "55%" },
});

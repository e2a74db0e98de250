import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import type { Tone } from "@/components/StatusPill";
import type { IconName } from "@/constants/icons";
import { getTint, radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

type NoticeTone = Exclude<Tone, "neutral">;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: NoticeTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

const ICONS: Record<NoticeTone, IconName> = {
  info: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  error: "alert-circle",
};

/** A tinted message inside a screen. The warning tone is the amber safety banner. */
export function Notice({ message, title, tone = "info", icon, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone === "warning" ? colors.safetyBanner : getTint(colors[tone]);
  return (
    <View role={tone === "error" ? "alert" : undefined} style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon ?? ICONS[tone]} color={tone} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="caption" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="secondary">{message}</AppText>
        {action && <Button variant="link" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: spacing.sm, padding: spacing.md, borderRadius: radii.input },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xs, justifyContent: "center" },
  action: { alignSelf: "flex-start", marginVertical: -spacing.sm, paddingHorizontal: 0 },
});

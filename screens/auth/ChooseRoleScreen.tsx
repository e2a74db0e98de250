import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Body } from "@/components/layout/Body";
import { Screen } from "@/components/layout/Screen";
import { Inline, Stack } from "@/components/layout/Stack";
import { Cover } from "@/components/PhotoCard";
import { brandColors, sizes, spacing } from "@/constants/theme";
import { useSignOut } from "@/hooks/useSignOut";
import type { ScreenProps } from "@/navigation/types";

const ROLES = [
  { role: "freelancer", icon: "camera" },
  { role: "studio", icon: "business" },
] as const;

export default function ChooseRoleScreen({ navigation }: ScreenProps<"ChooseRole">): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen title={t("auth.step", { number: 1 })} onBack={signOut.run}>
      <Body>
        <AppText role="heading" variant="tabTitle" style={styles.heading}>
          {t("auth.roleQuestion")}
        </AppText>
        {ROLES.map(({ role, icon }) => (
          <Card key={role} onPress={() => navigation.navigate("ChooseCity", { role })} style={styles.card}>
            <Cover name={role} icon={icon} color={brandColors.emerald} style={styles.cover} />
            <Inline style={styles.text}>
              <Stack gap="xs" isFlexible>
                <AppText variant="cardTitle">{t(`auth.roles.${role}.title`)}</AppText>
                <AppText color="secondary">{t(`auth.roles.${role}.description`)}</AppText>
              </Stack>
              <Icon name="chevron-forward" color="secondary" />
            </Inline>
          </Card>
        ))}
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
  card: { padding: 0, gap: 0, overflow: "hidden" },
  cover: { height: sizes.row * 2 },
  text: { padding: spacing.lg },
});

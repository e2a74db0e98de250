import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { PublicProfile } from "@/api/crew";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Footer } from "@/components/layout/Footer";
import { Inline, Stack } from "@/components/layout/Stack";
import { useAccount } from "@/hooks/useAccount";
import { formatMoney } from "@/utils/money";

export function ProfileFooter({
  profile,
  onHire,
}: {
  profile: PublicProfile;
  onHire: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, dayRate } = profile;
  const isOwn = useAccount().id === user.id;
  const openThread = (): void => navigation.navigate("Thread", { userId: user.id });

  if (isOwn) {
    return (
      <Footer>
        <Button
          variant="secondary"
          label={t("hire.profile.edit")}
          onPress={() => navigation.navigate("EditProfile")}
        />
      </Footer>
    );
  }
  if (profile.roles.length === 0) {
    return (
      <Footer>
        <Button icon="chatbubble" label={t("common.message")} onPress={openThread} />
      </Footer>
    );
  }
  return (
    <Footer>
      <Inline isWrapping>
        {dayRate !== null && (
          <Stack gap="none" style={styles.growing}>
            <AppText variant="price" isTabular>
              {formatMoney(dayRate, profile.currency)}
            </AppText>
            <AppText variant="secondary" color="secondary">
              {t("hire.profile.perDay")}
            </AppText>
          </Stack>
        )}
        <IconButton icon="chatbubble-outline" isOutlined label={t("common.message")} onPress={openThread} />
        <Button label={t("hire.form.open")} onPress={onHire} style={styles.growing} />
      </Inline>
    </Footer>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });

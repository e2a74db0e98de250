import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/layout/Columns";
import { Inline, Stack } from "@/components/layout/Stack";
import { Cover } from "@/components/PhotoCard";
import { Rating } from "@/components/Rating";
import { UserName } from "@/components/UserName";
import { sizes, spacing } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";
import { useLanguage } from "@/hooks/useLanguage";
import { getCityName } from "@/utils/cities";
import { formatMoney } from "@/utils/money";
import { joinParts } from "@/utils/text";

const AVATAR_SIZE = 80;

/** The user's own name, work and rating, over their newest portfolio photo. */
export function ProfileCard({ coverMediaId }: { coverMediaId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const cityName = getCityName(account.cityId, useLanguage());
  const workLabels =
    account.role === "studio"
      ? [t("auth.roles.studio.title")]
      : account.roles.map((role) => t(`common.roles.${role}`));

  return (
    <Card style={styles.card}>
      <Cover mediaId={coverMediaId} size="full" name={account.name} icon="aperture" style={styles.cover} />
      <Stack style={styles.details}>
        <Avatar name={account.name} logoId={account.logoId} size={AVATAR_SIZE} ringColor="card" />
        <Stack gap="xs">
          <UserName
            variant="cardTitle"
            numberOfLines={3}
            user={{ ...account, isIdVerified: account.idStatus === "verified" }}
          />
          <AppText variant="secondary" color="secondary">
            {joinParts(...workLabels, cityName)}
          </AppText>
          <Inline gap="md" isWrapping>
            {account.ratingCount > 0 && (
              <Rating average={account.ratingAverage} count={account.ratingCount} />
            )}
            {account.dayRate !== null && (
              <AppText variant="caption" isTabular>
                {t("profile.perDay", { amount: formatMoney(account.dayRate, account.currency) })}
              </AppText>
            )}
          </Inline>
        </Stack>
        {account.bio ? (
          <AppText align="script" numberOfLines={3}>
            {account.bio}
          </AppText>
        ) : null}
        <Columns>
          <Button isCompact label={t("profile.edit")} onPress={() => navigation.navigate("EditProfile")} />
          <Button
            isCompact
            variant="secondary"
            label={t("profile.preview")}
            onPress={() => navigation.navigate("PublicProfile", { userId: account.id })}
          />
        </Columns>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  cover: { height: sizes.row * 2 },
  details: { padding: spacing.lg, paddingTop: 0, marginTop: -AVATAR_SIZE / 2 },
});

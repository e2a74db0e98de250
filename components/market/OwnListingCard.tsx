import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ListingSummary } from "@/api/market";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Inline, Stack } from "@/components/layout/Stack";
import { ListingPrice } from "@/components/market/ListingPrice";
import { ListingStatusPill } from "@/components/market/ListingStatusPill";
import { useSellerActions } from "@/components/market/useSellerActions";
import { Cover } from "@/components/PhotoCard";
import { Touchable } from "@/components/Touchable";
import { CATEGORY_ICONS } from "@/constants/market";
import { radii, spacing } from "@/constants/theme";

const COVER_SIZE = 84;

export function OwnListingCard({ listing }: { listing: ListingSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openMenu } = useSellerActions(listing);
  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate("Listing", { listingId: listing.id })}
      >
        <Cover
          mediaId={listing.coverId}
          name={listing.title}
          icon={CATEGORY_ICONS[listing.category]}
          style={styles.cover}
        />
        <Stack gap="xs" isFlexible>
          <AppText numberOfLines={2}>{listing.title}</AppText>
          <ListingPrice listing={listing} />
          <Inline isWrapping>
            <ListingStatusPill status={listing.status} />
            <AppText variant="secondary" color="secondary">
              {t(`market.kinds.${listing.kind}`)}
            </AppText>
          </Inline>
        </Stack>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        color="secondary"
        label={`${t("common.more")}: ${listing.title}`}
        onPress={openMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: spacing.md, paddingEnd: spacing.xs },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: radii.input },
});

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ListingSummary } from "@/api/market";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Inline } from "@/components/layout/Stack";
import { ListingPrice } from "@/components/market/ListingPrice";
import { PhotoCard } from "@/components/PhotoCard";
import { CATEGORY_ICONS } from "@/constants/market";
import { sizes } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import { getCityName } from "@/utils/cities";
import { joinParts } from "@/utils/text";

const COVER_ASPECT_RATIO = 1.08;

interface ListingCardProps {
  listing: ListingSummary;
  /** A listing from another city names its own. */
  browsedCityId: string;
}

export function ListingCard({ listing, browsedCityId }: ListingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { condition, category, cityId, sellerRatingAverage } = listing;
  const isInOtherCity = listing.kind !== "digital" && cityId !== browsedCityId;
  const badge = joinParts(
    listing.status === "reserved" && t("market.statuses.reserved"),
    isInOtherCity && getCityName(cityId, language),
  );
  return (
    <PhotoCard
      cover={{ mediaId: listing.coverId, name: listing.title, icon: CATEGORY_ICONS[category] }}
      aspectRatio={COVER_ASPECT_RATIO}
      badge={badge}
      onPress={() => navigation.navigate("Listing", { listingId: listing.id })}
    >
      <ListingPrice listing={listing} />
      <AppText numberOfLines={2}>{listing.title}</AppText>
      <Inline isSpread isWrapping gap="none">
        <AppText variant="secondary" color="secondary">
          {condition ? t(`market.conditions.${condition}`) : t(`market.categories.${category}`)}
        </AppText>
        {sellerRatingAverage === null ? (
          <AppText variant="secondary" color="secondary">
            {t("market.newSeller")}
          </AppText>
        ) : (
          <Inline
            gap="xs"
            accessible
            role="img"
            aria-label={t("common.rating.label", { average: sellerRatingAverage.toFixed(1) })}
          >
            <Icon name="star" size={sizes.iconSmall} color="star" />
            <AppText variant="caption">{sellerRatingAverage.toFixed(1)}</AppText>
          </Inline>
        )}
      </Inline>
    </PhotoCard>
  );
}

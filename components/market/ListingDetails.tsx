import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Listing } from "@/api/market";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { DetailLine, Divider } from "@/components/DetailLine";
import { Inline, Stack } from "@/components/layout/Stack";
import { ListingPrice } from "@/components/market/ListingPrice";
import { ListingStatusPill } from "@/components/market/ListingStatusPill";
import { PhotoCarousel } from "@/components/market/PhotoCarousel";
import { PreviewLinkRow } from "@/components/market/PreviewLinkRow";
import { Notice } from "@/components/Notice";
import { Cover } from "@/components/PhotoCard";
import { Rating } from "@/components/Rating";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { UserName } from "@/components/UserName";
import { CATEGORY_ICONS } from "@/constants/market";
import { radii } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";
import { useLanguage } from "@/hooks/useLanguage";
import { getCityName } from "@/utils/cities";
import { formatTimeAgo } from "@/utils/dateFormat";
import { joinParts } from "@/utils/text";

function SellerSection({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { seller } = listing;
  const badges = joinParts(
    seller.hasStudioBadge && t("common.verifiedStudio"),
    seller.isIdVerified && t("common.idVerified"),
  );
  return (
    <Section title={t("market.seller")}>
      <RowGroup>
        <Row
          leading={<Avatar name={seller.name} logoId={seller.logoId} />}
          title={<UserName user={seller} />}
          subtitle={badges || t("market.viewProfile")}
          onPress={() => navigation.navigate("PublicProfile", { userId: seller.id })}
        />
        <Row
          icon="star"
          title={t("market.reviews.title")}
          trailing={<Rating average={listing.sellerRatingAverage} count={listing.sellerRatingCount} />}
          onPress={() => navigation.navigate("SellerReviews", { sellerId: seller.id })}
        />
      </RowGroup>
    </Section>
  );
}

export function ListingDetails({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const cityName = getCityName(listing.cityId, useLanguage());
  const isOwn = listing.seller.id === account.id;
  return (
    <>
      {listing.photoIds.length > 0 ? (
        <PhotoCarousel photoIds={listing.photoIds} />
      ) : (
        <Cover name={listing.title} icon={CATEGORY_ICONS[listing.category]} style={styles.cover} />
      )}
      <Stack gap="xs">
        <Inline isSpread>
          <ListingPrice listing={listing} variant="tabTitle" />
          {(isOwn || listing.status !== "active") && (
            <View>
              <ListingStatusPill status={listing.status} />
            </View>
          )}
        </Inline>
        <AppText role="heading" variant="heading">
          {listing.title}
        </AppText>
        <AppText variant="secondary" color="secondary">
          {joinParts(cityName, formatTimeAgo(listing.createdAt, account.timeZone))}
        </AppText>
      </Stack>
      {listing.canReview && (
        <RowGroup>
          <Row
            icon="star-half"
            title={t("market.reviews.rate")}
            subtitle={t("market.reviews.invitation")}
            onPress={() => navigation.navigate("ListingReviewForm", { listingId: listing.id })}
          />
        </RowGroup>
      )}
      {listing.previewUrl && <PreviewLinkRow url={listing.previewUrl} />}
      <Card>
        <DetailLine label={t("market.fields.category")} value={t(`market.categories.${listing.category}`)} />
        {listing.condition && (
          <DetailLine
            label={t("market.fields.condition")}
            value={t(`market.conditions.${listing.condition}`)}
          />
        )}
        {listing.description !== "" && (
          <>
            <Divider />
            <AppText align="script" selectable>
              {listing.description}
            </AppText>
          </>
        )}
      </Card>
      <SellerSection listing={listing} />
      {!isOwn && <Notice icon="shield-checkmark" message={t("market.safety")} />}
    </>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 2, borderRadius: radii.card } });

import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PublicProfile } from "@/api/crew";
import { useUserReviews } from "@/api/reviews";
import { Button } from "@/components/Button";
import { ReviewCard } from "@/components/hire/ReviewCard";
import { Stack } from "@/components/layout/Stack";
import { MediaImage } from "@/components/MediaImage";
import { PhotoViewer } from "@/components/overlays/PhotoViewer";
import { PackageCard } from "@/components/profile/PackageCard";
import { Segments } from "@/components/Segments";
import { EmptyState } from "@/components/states/EmptyState";
import { ErrorState } from "@/components/states/ErrorState";
import { ListSkeleton } from "@/components/states/Skeleton";
import { Touchable } from "@/components/Touchable";
import { radii, spacing } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";

const SECTIONS = ["portfolio", "packages", "reviews"] as const;
type ProfileSection = (typeof SECTIONS)[number];

const TILE_PADDING = spacing.xs / 2;

function PortfolioGrid({ photos }: { photos: PublicProfile["portfolio"] }): ReactElement {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={
            photo.caption || t("common.photos.numbered", { number: index + 1, total: photos.length })
          }
          onPress={() => setOpenIndex(index)}
          style={styles.tile}
        >
          <MediaImage mediaId={photo.mediaId} style={styles.photo} />
        </Touchable>
      ))}
      <PhotoViewer photos={photos} openIndex={openIndex} onClose={() => setOpenIndex(null)} />
    </View>
  );
}

function ReviewList({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useUserReviews(userId);
  if (!query.data)
    return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <ListSkeleton />;

  const reviews = query.data.pages.flatMap((page) => page.items);
  if (reviews.length === 0) {
    return (
      <EmptyState
        icon="star"
        title={t("hire.profile.noReviews")}
        message={t("hire.profile.noReviewsMessage")}
      />
    );
  }
  return (
    <>
      {reviews.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t(query.isFetchNextPageError ? "common.retry" : "hire.profile.moreReviews")}
          onPress={query.fetchNextPage}
          isBusy={query.isFetchingNextPage}
        />
      )}
    </>
  );
}

export function ProfileSections({
  profile,
  initialSection = "portfolio",
}: {
  profile: PublicProfile;
  initialSection?: ProfileSection;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [section, setSection] = useState(initialSection);
  const { user, portfolio, packages } = profile;
  const isOwn = useAccount().id === user.id;
  const buildAddAction = (
    route: "Portfolio" | "Packages",
  ): { label: string; onPress: () => void } | undefined =>
    isOwn ? { label: t("common.add"), onPress: () => navigation.navigate(route) } : undefined;

  return (
    <Stack>
      <Segments
        options={SECTIONS.map((value) => ({ value, label: t(`hire.profile.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === "portfolio" &&
        (portfolio.length > 0 ? (
          <PortfolioGrid photos={portfolio} />
        ) : (
          <EmptyState icon="images" title={t("hire.profile.noPhotos")} action={buildAddAction("Portfolio")} />
        ))}
      {section === "packages" &&
        (packages.length > 0 ? (
          packages.map((item) => <PackageCard key={item.id} servicePackage={item} />)
        ) : (
          <EmptyState
            icon="pricetags"
            title={t("hire.profile.noPackages")}
            action={buildAddAction("Packages")}
          />
        ))}
      {section === "reviews" && <ReviewList userId={user.id} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -TILE_PADDING },
  tile: { width: "33.33%", padding: TILE_PADDING },
  photo: { width: "100%", aspectRatio: 1, borderRadius: radii.tile },
});

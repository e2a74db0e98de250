import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useSellerReviews } from "@/api/market";
import { ReviewCard } from "@/components/hire/ReviewCard";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import type { ScreenProps } from "@/navigation/types";

export default function SellerReviewsScreen({ route }: ScreenProps<"SellerReviews">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("market.reviews.title")}>
      <PagedList
        query={useSellerReviews(route.params.sellerId)}
        getKey={(review) => review.id}
        renderItem={(review) => (
          <ReviewCard review={review} targetType="listing_review" subject={review.listingTitle} />
        )}
        empty={
          <EmptyState
            icon="star"
            title={t("market.reviews.emptyTitle")}
            message={t("market.reviews.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

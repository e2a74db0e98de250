import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type ListingStatus, useOwnListings } from "@/api/market";
import { FilterChips } from "@/components/ChipRow";
import { FloatingButton } from "@/components/FloatingButton";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { Toolbar } from "@/components/layout/Toolbar";
import { OwnListingCard } from "@/components/market/OwnListingCard";
import { EmptyState, NoMatchesState } from "@/components/states/EmptyState";
import { LISTING_STATUSES } from "@/constants/market";
import { useAccount } from "@/hooks/useAccount";

export default function MyListingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const [status, setStatus] = useState<ListingStatus>();
  const listings = useOwnListings(status);
  const createAction = { label: t("market.newListing"), onPress: () => navigation.navigate("ListingForm") };
  const isEmptyStateShown = !status && listings.data?.pages[0]?.items.length === 0;
  const statusOptions = LISTING_STATUSES.map((value) => ({ value, label: t(`market.statuses.${value}`) }));

  return (
    <Screen
      title={t("market.myListings")}
      action={{
        icon: "star-outline",
        label: t("market.reviews.title"),
        onPress: () => navigation.navigate("SellerReviews", { sellerId: account.id }),
      }}
    >
      {!isEmptyStateShown && (
        <Toolbar>
          <FilterChips
            options={[{ value: undefined, label: t("common.all") }, ...statusOptions]}
            value={status}
            onChange={setStatus}
          />
        </Toolbar>
      )}
      <PagedList
        query={listings}
        getKey={(listing) => listing.id}
        renderItem={(listing) => <OwnListingCard listing={listing} />}
        empty={
          status ? (
            <NoMatchesState onClear={() => setStatus(undefined)} />
          ) : (
            <EmptyState
              icon="pricetags"
              title={t("market.empty.ownTitle")}
              message={t("market.empty.own")}
              action={createAction}
            />
          )
        }
      />
      {!isEmptyStateShown && <FloatingButton {...createAction} />}
    </Screen>
  );
}

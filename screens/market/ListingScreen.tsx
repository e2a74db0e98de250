import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type Listing, type ListingStatus, useListing } from "@/api/market";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Body } from "@/components/layout/Body";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { Inline, Stack } from "@/components/layout/Stack";
import { ListingDetails } from "@/components/market/ListingDetails";
import { useSellerActions } from "@/components/market/useSellerActions";
import { RecordScreen } from "@/components/states/RecordScreen";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";

/** The status change that the seller most likely needs. A rental goes out and comes back. */
function getNextStatus({ kind, status }: Listing): ListingStatus {
  if (kind === "rental") return status === "active" ? "reserved" : "active";
  return status === "sold" ? "active" : "sold";
}

function ShareButton({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const share = useAction(() => getServices().share.shareText(`${listing.title}\n${listing.shareUrl}`));
  return <IconButton icon="share-outline" label={t("common.share")} isOutlined onPress={share.run} />;
}

interface ListingViewProps {
  listing: Listing;
  onRefresh: () => Promise<unknown>;
}

function ListingView({ listing, onRefresh }: ListingViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = listing.seller.id === useAccount().id;
  const { changeStatus, openMenu } = useSellerActions(listing, navigation.goBack);
  const nextStatus = getNextStatus(listing);
  const openReport = (): void =>
    navigation.navigate("Report", { targetType: "listing", targetId: listing.id });
  const openThread = (): void =>
    navigation.navigate("Thread", { userId: listing.seller.id, listingId: listing.id });

  return (
    <Screen
      title={t(`market.kinds.${listing.kind}`)}
      action={
        isOwn
          ? { icon: "ellipsis-horizontal", label: t("common.more"), onPress: openMenu }
          : { icon: "flag-outline", label: t("common.report"), onPress: openReport }
      }
    >
      <Body onRefresh={onRefresh}>
        <ListingDetails listing={listing} />
      </Body>
      <Footer>
        <Inline>
          <ShareButton listing={listing} />
          {isOwn && (
            <IconButton
              icon="create-outline"
              label={t("common.edit")}
              isOutlined
              onPress={() => navigation.navigate("ListingForm", { listingId: listing.id })}
            />
          )}
          <Stack isFlexible>
            {isOwn ? (
              <Button
                label={t(`market.mark.${nextStatus}`)}
                isBusy={changeStatus.isRunning}
                onPress={() => changeStatus.run(nextStatus)}
              />
            ) : (
              <Button icon="chatbubble" label={t("market.chatSeller")} onPress={openThread} />
            )}
          </Stack>
        </Inline>
      </Footer>
    </Screen>
  );
}

export default function ListingScreen({ route }: ScreenProps<"Listing">): ReactElement {
  const { t } = useTranslation();
  const query = useListing(route.params.listingId);
  return (
    <RecordScreen title={t("market.listing")} query={query}>
      {(listing) => <ListingView listing={listing} onRefresh={query.refetch} />}
    </RecordScreen>
  );
}

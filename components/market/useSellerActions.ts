import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type Listing, type ListingStatus, useDeleteListing, useSetListingStatus } from "@/api/market";
import type { IconName } from "@/constants/icons";
import { LISTING_STATUSES } from "@/constants/market";
import { type Action, useAction } from "@/hooks/useAction";
import { useConfirmDelete } from "@/hooks/useConfirmDelete";
import { chooseAction } from "@/stores/dialog";
import { showToast } from "@/stores/toast";

const STATUS_ICONS: Record<ListingStatus, IconName> = {
  active: "refresh",
  reserved: "bookmark",
  sold: "checkmark-circle",
};

interface SellerActions {
  changeStatus: Action<[ListingStatus]>;
  openMenu: () => void;
}

/** What the seller can do with a listing. */
export function useSellerActions(
  listing: Pick<Listing, "id" | "title" | "status">,
  onDeleted?: () => void,
): SellerActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDelete = useConfirmDelete();
  const setStatus = useSetListingStatus(listing.id);
  const deleteListing = useDeleteListing(listing.id);

  async function saveStatus(status: ListingStatus): Promise<void> {
    await setStatus.mutateAsync(status);
    showToast(t(`market.marked.${status}`));
  }

  const menu = useAction(async () => {
    const statusActions = LISTING_STATUSES.filter((status) => status !== listing.status).map((status) => ({
      value: status,
      label: t(`market.mark.${status}`),
      icon: STATUS_ICONS[status],
    }));
    const action = await chooseAction({
      title: listing.title,
      actions: [
        ...statusActions,
        { value: "edit", label: t("common.edit"), icon: "create" },
        { value: "delete", label: t("common.delete"), icon: "trash", isDestructive: true },
      ],
    });
    if (action === null) return;
    if (action === "edit") return navigation.navigate("ListingForm", { listingId: listing.id });
    if (action !== "delete") return saveStatus(action);
    if (!(await confirmDelete(t("market.deletion.title"), t("market.deletion.message")))) return;
    await deleteListing.mutateAsync();
    onDeleted?.();
  });

  return { changeStatus: useAction(saveStatus), openMenu: menu.run };
}

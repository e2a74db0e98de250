import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type Gear, useGearItem } from "@/api/gear";
import { type ListingKind, useListing, useSaveListing } from "@/api/market";
import { DraftFormScreen, DraftLoader, type FormDraft } from "@/components/form/DraftForm";
import { ListingFields } from "@/components/market/ListingFields";
import {
  createListingValues,
  listingSchema,
  type ListingValues,
  toListingValues,
} from "@/components/market/listingValues";
import { RecordScreen } from "@/components/states/RecordScreen";
import { useAccount } from "@/hooks/useAccount";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import type { ScreenProps } from "@/navigation/types";
import { showToast } from "@/stores/toast";

const DRAFT_SCOPE = "listing";

function ListingForm({ draft, isNew }: { draft: FormDraft<ListingValues>; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveListing = useSaveListing();
  const closeAfterSave = useCloseAfterSave();
  const form = useAppForm({
    defaultValues: draft.initialValues,
    schema: listingSchema,
    save: saveListing.mutateAsync,
    onSaved: ({ id }) => {
      draft.remove();
      if (!isNew) return closeAfterSave();
      showToast(t("market.published"));
      navigation.dispatch(StackActions.replace("Listing", { listingId: id }));
    },
  });
  return (
    <DraftFormScreen
      draft={draft}
      form={form}
      title={t(isNew ? "market.newListing" : "market.editListing")}
      submitLabel={isNew ? t("market.publish") : undefined}
    >
      <ListingFields form={form} />
    </DraftFormScreen>
  );
}

function NewListingForm({ kind, gear }: { kind: ListingKind; gear?: Gear }): ReactElement {
  const { cityId } = useAccount();
  return (
    <DraftLoader
      scope={DRAFT_SCOPE}
      id={gear ? `${gear.id}:${kind}` : "new"}
      createValues={() => createListingValues(kind, cityId, gear)}
    >
      {(draft) => <ListingForm draft={draft} isNew />}
    </DraftLoader>
  );
}

function GearListingForm({ kind, gearId }: { kind: ListingKind; gearId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t("market.newListing")} isModal query={useGearItem(gearId)}>
      {(gear) => <NewListingForm kind={kind} gear={gear} />}
    </RecordScreen>
  );
}

function EditListingForm({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t("market.editListing")} isModal query={useListing(listingId)}>
      {(listing) => (
        <DraftLoader scope={DRAFT_SCOPE} id={listingId} createValues={() => toListingValues(listing)}>
          {(draft) => <ListingForm draft={draft} isNew={false} />}
        </DraftLoader>
      )}
    </RecordScreen>
  );
}

export default function ListingFormScreen({ route }: ScreenProps<"ListingForm">): ReactElement {
  const { listingId, gearId, kind = "sale" } = route.params ?? {};
  if (listingId) return <EditListingForm listingId={listingId} />;
  return gearId ? <GearListingForm kind={kind} gearId={gearId} /> : <NewListingForm kind={kind} />;
}

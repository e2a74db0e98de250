import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { type Listing, useCreateListingReview, useListing } from "@/api/market";
import { Avatar } from "@/components/Avatar";
import { FormScreen } from "@/components/form/FormScreen";
import { StarsField } from "@/components/form/StarsField";
import { TextField } from "@/components/form/TextField";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { RecordScreen } from "@/components/states/RecordScreen";
import { UserName } from "@/components/UserName";
import { limits } from "@/constants/limits";
import { useAppForm } from "@/hooks/useAppForm";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { optionalText, requiredChoice } from "@/utils/validation";

const schema = z.object({
  id: z.string(),
  stars: requiredChoice<number>(),
  text: optionalText(limits.messageLength),
});

function ListingReviewForm({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const createReview = useCreateListingReview(listing.id);
  const form = useAppForm({
    defaultValues: { id: getServices().createId(), stars: null as number | null, text: "" },
    schema,
    save: createReview.mutateAsync,
    onSaved: useCloseAfterSave(),
  });
  const { seller } = listing;
  return (
    <FormScreen form={form} title={t("market.reviews.rate")} submitLabel={t("market.reviews.submit")}>
      <RowGroup>
        <Row
          leading={<Avatar name={seller.name} logoId={seller.logoId} />}
          title={<UserName user={seller} />}
          subtitle={listing.title}
        />
      </RowGroup>
      <StarsField label={t("market.reviews.stars")} {...form.bindField("stars")} />
      <TextField
        label={t("market.reviews.text")}
        hint={t("market.reviews.textHint")}
        isOptional
        multiline
        {...form.bindField("text")}
      />
    </FormScreen>
  );
}

export default function ListingReviewFormScreen({ route }: ScreenProps<"ListingReviewForm">): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t("market.reviews.rate")} isModal query={useListing(route.params.listingId)}>
      {(listing) => <ListingReviewForm listing={listing} />}
    </RecordScreen>
  );
}

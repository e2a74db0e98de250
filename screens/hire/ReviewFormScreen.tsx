import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useBookingReviews, useReviewBooking } from "@/api/reviews";
import type { Schemas } from "@/api/types";
import { FormScreen } from "@/components/form/FormScreen";
import { StarsField } from "@/components/form/StarsField";
import { TextField } from "@/components/form/TextField";
import { PersonRow } from "@/components/hire/PersonRow";
import { Screen } from "@/components/layout/Screen";
import { RowGroup } from "@/components/RowGroup";
import { NotFoundState } from "@/components/states/EmptyState";
import { QueryView } from "@/components/states/QueryView";
import { limits } from "@/constants/limits";
import { useAppForm } from "@/hooks/useAppForm";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { showToast } from "@/stores/toast";
import { optionalText, requiredChoice } from "@/utils/validation";

const schema = z.object({
  id: z.string(),
  stars: requiredChoice<number>(),
  text: optionalText(limits.messageLength),
});

function ReviewForm({
  subject,
  route,
  navigation,
}: ScreenProps<"ReviewForm"> & { subject: Schemas["UserSummary"] }): ReactElement {
  const { t } = useTranslation();
  const reviewBooking = useReviewBooking(route.params.bookingId);
  const form = useAppForm({
    defaultValues: { id: getServices().createId(), stars: route.params.stars ?? null, text: "" },
    schema,
    save: (review) => reviewBooking.mutateAsync(review),
    onSaved: () => {
      showToast(t("hire.reviews.postedToast"));
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={t("hire.reviews.write")} submitLabel={t("hire.reviews.post")}>
      <RowGroup>
        <PersonRow user={subject} />
      </RowGroup>
      <StarsField label={t("hire.reviews.rating")} {...form.bindField("stars")} />
      <TextField
        label={t("hire.reviews.text")}
        placeholder={t("hire.reviews.textPlaceholder")}
        hint={t("hire.reviews.publicHint")}
        isOptional
        multiline
        {...form.bindField("text")}
      />
    </FormScreen>
  );
}

export default function ReviewFormScreen(props: ScreenProps<"ReviewForm">): ReactElement {
  const { t } = useTranslation();
  const reviews = useBookingReviews(props.route.params.bookingId);
  if (reviews.data?.counterpart) return <ReviewForm {...props} subject={reviews.data.counterpart} />;
  return (
    <Screen title={t("hire.reviews.write")} isModal>
      <QueryView query={reviews}>{() => <NotFoundState />}</QueryView>
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/errors";
import { useBookingReviews } from "@/api/reviews";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { StarsField } from "@/components/form/StarsField";
import { ReviewCard } from "@/components/hire/ReviewCard";
import { Notice } from "@/components/Notice";
import { Section } from "@/components/Section";

/** For a completed booking: the prompt to review the other side, and the reviews given and received. */
export function BookingReview({ bookingId }: { bookingId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, refetch } = useBookingReviews(bookingId);
  if (!data) {
    const action = { label: t("common.retry"), onPress: () => void refetch() };
    return error ? (
      <Notice title={t("hire.profile.reviews")} message={describeError(error)} action={action} />
    ) : null;
  }
  return (
    <>
      {data.canReview && data.counterpart && (
        <Card>
          <AppText variant="heading">{t("hire.reviews.question", { name: data.counterpart.name })}</AppText>
          <StarsField
            label={t("hire.reviews.tapToRate")}
            value={null}
            onChange={(stars) => navigation.navigate("ReviewForm", { bookingId, stars: stars ?? undefined })}
          />
        </Card>
      )}
      {data.given && (
        <Section title={t("hire.reviews.given")}>
          <ReviewCard review={data.given} />
        </Section>
      )}
      {data.received && (
        <Section title={t("hire.reviews.received")}>
          <ReviewCard review={data.received} />
        </Section>
      )}
    </>
  );
}

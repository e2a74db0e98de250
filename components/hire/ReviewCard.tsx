import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Review } from "@/api/reviews";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Inline, Stack } from "@/components/layout/Stack";
import { Stars } from "@/components/Rating";
import { UserName } from "@/components/UserName";
import { useAccount } from "@/hooks/useAccount";
import { formatTimeAgo } from "@/utils/dateFormat";

interface ReviewCardProps {
  review: Review;
  /** What a report of this review names as its target. */
  targetType?: "review" | "listing_review";
  /** What was reviewed, such as a listing's title. */
  subject?: string;
}

export function ReviewCard({ review, targetType = "review", subject }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { author } = review;
  return (
    <Card>
      <Inline gap="md">
        <Avatar name={author.name} logoId={author.logoId} />
        <Stack gap="xs" isFlexible>
          <UserName user={author} />
          <Inline isWrapping>
            <Stars count={review.stars} />
            <AppText variant="secondary" color="secondary">
              {formatTimeAgo(review.createdAt, account.timeZone)}
            </AppText>
          </Inline>
        </Stack>
        {author.id !== account.id && (
          <IconButton
            icon="flag-outline"
            color="secondary"
            label={t("hire.reviews.report")}
            onPress={() => navigation.navigate("Report", { targetType, targetId: review.id })}
          />
        )}
      </Inline>
      {subject ? (
        <AppText variant="secondary" color="secondary">
          {subject}
        </AppText>
      ) : null}
      {review.text ? <AppText align="script">{review.text}</AppText> : null}
    </Card>
  );
}

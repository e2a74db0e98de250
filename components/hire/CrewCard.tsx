import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CrewMember } from "@/api/crew";
import { AppText } from "@/components/AppText";
import { formatDistance, formatRoles } from "@/components/hire/labels";
import { Inline } from "@/components/layout/Stack";
import { PhotoCard } from "@/components/PhotoCard";
import { Rating } from "@/components/Rating";
import { UserName } from "@/components/UserName";
import { formatMoney } from "@/utils/money";

export function CrewCard({ member, onPress }: { member: CrewMember; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { user, dayRate } = member;
  return (
    <PhotoCard
      cover={{ mediaId: member.coverId, name: user.name, icon: "camera" }}
      badge={formatDistance(t, member.distanceKm)}
      avatar={user}
      onPress={onPress}
    >
      <UserName user={user} />
      <AppText variant="secondary" color="secondary" numberOfLines={1}>
        {formatRoles(t, member.roles)}
      </AppText>
      <Inline gap="xs" isSpread isWrapping>
        <AppText variant="caption" isTabular>
          {dayRate === null ? t("hire.profile.askRate") : formatMoney(dayRate, member.currency)}
        </AppText>
        <Rating average={member.ratingAverage} count={member.ratingCount} />
      </Inline>
    </PhotoCard>
  );
}

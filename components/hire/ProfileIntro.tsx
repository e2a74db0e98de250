import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PublicProfile } from "@/api/crew";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { formatDistance, formatRoles } from "@/components/hire/labels";
import { Columns } from "@/components/layout/Columns";
import { Inline, Stack } from "@/components/layout/Stack";
import { StatusPill } from "@/components/StatusPill";
import { UserName } from "@/components/UserName";
import { useToday } from "@/hooks/useAccount";
import { useLanguage } from "@/hooks/useLanguage";
import { getCityName } from "@/utils/cities";
import { formatDate } from "@/utils/dateFormat";
import { joinParts } from "@/utils/text";

const NO_VALUE = "–";

function Statistic({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Stack gap="xs" accessible>
      <AppText variant="price" align="center">
        {value}
      </AppText>
      <AppText variant="secondary" color="secondary" align="center">
        {label}
      </AppText>
    </Stack>
  );
}

function Statistics({ profile }: { profile: PublicProfile }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { nextFreeDate, completedJobCount } = profile;

  function formatNextFreeDate(): string {
    if (nextFreeDate === null) return NO_VALUE;
    return nextFreeDate === today ? t("common.dates.today") : formatDate(nextFreeDate, "short");
  }

  return (
    <Card>
      <Columns>
        <Statistic
          value={profile.ratingAverage?.toFixed(1) ?? NO_VALUE}
          label={t("hire.profile.reviewCount", { count: profile.ratingCount })}
        />
        <Statistic
          value={String(completedJobCount)}
          label={t("hire.profile.jobsDone", { count: completedJobCount })}
        />
        {profile.user.role === "freelancer" && (
          <Statistic value={formatNextFreeDate()} label={t("hire.profile.nextFree")} />
        )}
      </Columns>
    </Card>
  );
}

/** The name, trade, bio, badges, skills and figures of a public profile. */
export function ProfileIntro({
  profile,
  distanceKm,
}: {
  profile: PublicProfile;
  distanceKm?: number;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { user, bio, skills } = profile;
  return (
    <Stack>
      <Stack gap="xs">
        <UserName user={user} variant="cardTitle" numberOfLines={3} />
        <AppText variant="secondary" color="secondary">
          {joinParts(
            user.role === "studio" ? t("hire.profile.studio") : formatRoles(t, profile.roles),
            user.cityId && getCityName(user.cityId, language),
            distanceKm !== undefined && t("hire.profile.away", { distance: formatDistance(t, distanceKm) }),
          )}
        </AppText>
      </Stack>
      {bio ? <AppText align="script">{bio}</AppText> : null}
      {(user.hasStudioBadge || user.isIdVerified || skills.length > 0) && (
        <Inline isWrapping>
          {user.hasStudioBadge && (
            <StatusPill tone="success" icon="shield-checkmark" label={t("common.verifiedStudio")} />
          )}
          {user.isIdVerified && (
            <StatusPill tone="success" icon="checkmark-circle" label={t("common.idVerified")} />
          )}
          {skills.map((skill, index) => (
            <StatusPill key={index} label={skill} />
          ))}
        </Inline>
      )}
      <Statistics profile={profile} />
    </Stack>
  );
}

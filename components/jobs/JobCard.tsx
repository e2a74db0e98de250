import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { JobCardData } from "@/api/jobs";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { DateTile } from "@/components/DateTile";
import { Inline, Stack } from "@/components/layout/Stack";
import { UserName } from "@/components/UserName";
import { radii, spacing } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";
import { useTheme } from "@/hooks/useTheme";
import { formatTimeAgo, formatTimeRange } from "@/utils/dateFormat";
import { listOpenRoles } from "@/utils/jobs";
import { formatMoney } from "@/utils/money";

interface JobCardProps {
  job: JobCardData;
  /** A pill about the job or the viewer. Without one, the card shows the job's age. */
  status?: ReactNode;
}

export function JobCard({ job, status }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { timeZone } = useAccount();
  const { date, startTime, endTime } = job.firstEvent;
  const openRoles = listOpenRoles(job.roles);
  const schedule =
    job.eventCount > 1
      ? t("jobs.eventCount", { count: job.eventCount })
      : formatTimeRange(startTime, endTime);

  return (
    <Card onPress={() => navigation.navigate("Job", { jobId: job.id })}>
      <Inline gap="md">
        <DateTile date={date} />
        <Stack gap="none" isFlexible>
          <AppText variant="heading" numberOfLines={2}>
            {job.title}
          </AppText>
          <View style={styles.byline}>
            <UserName user={job.studio} variant="secondary" color="secondary" />
            <AppText variant="secondary" color="secondary">
              {`· ${schedule}`}
            </AppText>
          </View>
        </Stack>
      </Inline>
      <Inline isWrapping>
        {(openRoles.length > 0 ? openRoles : job.roles).map(({ role, headcount, filledCount }) => (
          <View key={role} style={[styles.role, { backgroundColor: colors.screen }]}>
            <AppText variant="secondary">
              {t("jobs.roleCount", {
                number: openRoles.length > 0 ? headcount - filledCount : headcount,
                role: t(`common.roles.${role}`),
              })}
            </AppText>
          </View>
        ))}
      </Inline>
      <Inline isSpread isWrapping>
        <Inline gap="xs">
          <AppText variant="price" isTabular>
            {formatMoney(job.pay, job.currency)}
          </AppText>
          <AppText variant="secondary" color="secondary">
            {t("jobs.perEvent")}
          </AppText>
        </Inline>
        {status ?? (
          <AppText variant="secondary" color="secondary">
            {formatTimeAgo(job.createdAt, timeZone)}
          </AppText>
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.xs },
  role: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.tile },
});

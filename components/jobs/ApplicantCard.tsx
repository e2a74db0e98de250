import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { type Applicant, useAcceptApplication, useRejectApplication } from "@/api/jobs";
import { AppText } from "@/components/AppText";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { ApplicationOffer } from "@/components/jobs/ApplicationOffer";
import { ApplicationStatusPill, AvailabilityPill } from "@/components/jobs/JobPills";
import { Columns } from "@/components/layout/Columns";
import { Inline, Stack } from "@/components/layout/Stack";
import { Rating } from "@/components/Rating";
import { Touchable } from "@/components/Touchable";
import { UserName } from "@/components/UserName";
import { spacing } from "@/constants/theme";
import { saveWithClashWarning } from "@/hooks/clashWarning";
import { useAction } from "@/hooks/useAction";
import { getServices } from "@/services/registry";
import { confirmAction } from "@/stores/dialog";
import { showToast } from "@/stores/toast";
import { syncNow } from "@/sync/session";

interface ApplicantCardProps {
  applicant: Applicant;
  jobId: string;
  /** False once the applicant's role is filled or the events are over. */
  canAccept: boolean;
}

export function ApplicantCard({ applicant, jobId, canAccept }: ApplicantCardProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { application, user, availability } = applicant;
  const isPending = application.status === "pending";

  return (
    <Card>
      <Inline>
        <Touchable onPress={() => navigate("PublicProfile", { userId: user.id })} style={styles.profile}>
          <Avatar name={user.name} logoId={user.logoId} />
          <Stack gap="none" isFlexible>
            <UserName user={user} variant="heading" />
            <Inline isWrapping>
              <AppText variant="secondary" color="secondary">
                {t(`common.roles.${application.role}`)}
              </AppText>
              <Rating average={applicant.ratingAverage} count={applicant.ratingCount} />
            </Inline>
          </Stack>
        </Touchable>
        <IconButton
          icon="chatbubble-outline"
          isOutlined
          label={t("common.message")}
          onPress={() => navigate("Thread", { userId: user.id, jobId })}
        />
      </Inline>
      {(!isPending || availability) && (
        <Inline>
          {!isPending && <ApplicationStatusPill status={application.status} />}
          {isPending && availability && <AvailabilityPill availability={availability} subject="applicant" />}
        </Inline>
      )}
      <ApplicationOffer application={application} />
      {/* The key resets the buttons' busy state when the list recycles this card. */}
      {isPending && <DecisionButtons key={application.id} applicant={applicant} canAccept={canAccept} />}
    </Card>
  );
}

function DecisionButtons({ applicant, canAccept }: Omit<ApplicantCardProps, "jobId">): ReactElement {
  const { t } = useTranslation();
  const { name } = applicant.user;
  const acceptApplication = useAcceptApplication(applicant.application.id);
  const rejectApplication = useRejectApplication(applicant.application.id);

  const accept = useAction(async () => {
    await saveWithClashWarning((saveAnyway) => acceptApplication.mutateAsync({ saveAnyway }));
    getServices().system.playHaptic("success");
    showToast(t("jobs.applicants.booked", { name }));
    await syncNow();
  });
  const reject = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t("jobs.applicants.rejectQuestion", { name }),
      message: t("jobs.applicants.rejectMessage"),
      confirmLabel: t("jobs.applicants.reject"),
      isDestructive: true,
    });
    if (isConfirmed) await rejectApplication.mutateAsync();
  });

  return (
    <Columns>
      <Button variant="secondary" isCompact label={t("jobs.applicants.reject")} onPress={reject.run} />
      <Button
        isCompact
        label={t(canAccept ? "jobs.applicants.accept" : "jobs.applicants.noOpening")}
        isDisabled={!canAccept}
        isBusy={accept.isRunning}
        onPress={accept.run}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  profile: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
});

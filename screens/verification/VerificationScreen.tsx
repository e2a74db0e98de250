import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useVerifications, type Verification, type VerificationKind } from "@/api/verification";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Body } from "@/components/layout/Body";
import { Screen } from "@/components/layout/Screen";
import { Inline, Stack } from "@/components/layout/Stack";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/states/QueryView";
import { StatusPill } from "@/components/StatusPill";
import { SummaryCard } from "@/components/SummaryCard";
import { sizes } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";

const STATUS_TONES = { none: "neutral", pending: "info", verified: "success", rejected: "error" } as const;

interface BadgeCardProps {
  kind: VerificationKind;
  request?: Verification;
  isPrimary: boolean;
}

function BadgeCard({ kind, request, isPrimary }: BadgeCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = request?.status ?? "none";
  return (
    <Card>
      <Stack>
        <Inline>
          <Icon
            name={kind === "studio" ? "shield-checkmark" : "checkmark-circle"}
            size={sizes.iconLarge}
            color="accent"
          />
          <Stack isFlexible>
            <AppText role="heading" variant="heading">
              {t(`verification.${kind}.title`)}
            </AppText>
          </Stack>
          <StatusPill label={t(`verification.statuses.${status}`)} tone={STATUS_TONES[status]} />
        </Inline>
        <AppText color="secondary">{t(`verification.${kind}.benefit`)}</AppText>
        {status === "pending" && (
          <Notice message={t(request?.isRename ? "verification.renameReview" : "verification.inReview")} />
        )}
        {request?.rejectionReason ? (
          <Notice tone="error" message={t(`verification.reasons.${request.rejectionReason}`)} />
        ) : null}
        {status !== "verified" && (
          <Button
            variant={isPrimary ? "primary" : "secondary"}
            label={t(status === "none" ? `verification.${kind}.start` : "verification.resubmit")}
            onPress={() => navigation.navigate("VerificationForm", { kind })}
          />
        )}
      </Stack>
    </Card>
  );
}

export default function VerificationScreen(): ReactElement {
  const { t } = useTranslation();
  const verifications = useVerifications();
  const kinds: VerificationKind[] = useAccount().role === "studio" ? ["studio", "identity"] : ["identity"];

  function renderBadges(requests: Verification[]): ReactElement {
    const badges = kinds.map((kind) => ({
      kind,
      request: requests.find((request) => request.kind === kind),
    }));
    const nextBadge = badges.find(({ request }) => !request || request.status === "rejected");
    return (
      <Body onRefresh={verifications.refetch}>
        <SummaryCard
          status={t("verification.summary.status")}
          title={t("verification.summary.title")}
          detail={t("verification.summary.detail")}
        />
        {badges.map((badge) => (
          <BadgeCard key={badge.kind} {...badge} isPrimary={badge === nextBadge} />
        ))}
      </Body>
    );
  }

  return (
    <Screen title={t("verification.title")}>
      <QueryView query={verifications}>{renderBadges}</QueryView>
    </Screen>
  );
}

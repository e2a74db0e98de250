import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { HireRequest } from "@/api/hireRequests";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { DateTile } from "@/components/DateTile";
import { Inline, Stack } from "@/components/layout/Stack";
import { StatusPill, type Tone } from "@/components/StatusPill";
import { UserName } from "@/components/UserName";
import { formatTimeRange } from "@/utils/dateFormat";
import { formatMoney } from "@/utils/money";
import { joinParts } from "@/utils/text";

const STATUS_TONES: Record<HireRequest["status"], Tone> = {
  sent: "warning",
  accepted: "success",
  declined: "error",
  expired: "neutral",
  cancelled: "neutral",
};

export function HireRequestCard({
  request,
  isSender,
}: {
  request: HireRequest;
  isSender: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { event, status } = request;
  const needsAnswer = status === "sent" && !isSender;
  return (
    <Card onPress={() => navigation.navigate("HireRequest", { hireRequestId: request.id })}>
      <Inline gap="md">
        <DateTile date={event.date} />
        <Stack gap="xs" isFlexible>
          <UserName user={isSender ? request.recipient : request.sender} variant="heading" />
          <AppText variant="secondary" color="secondary" numberOfLines={1}>
            {event.name}
          </AppText>
          <AppText variant="secondary" color="secondary">
            {joinParts(t(`common.roles.${request.role}`), formatTimeRange(event.startTime, event.endTime))}
          </AppText>
        </Stack>
      </Inline>
      <Inline isSpread isWrapping>
        <AppText variant="price" isTabular>
          {formatMoney(request.fee, request.currency)}
        </AppText>
        <StatusPill
          label={t(`hire.requests.statuses.${needsAnswer ? "needsAnswer" : status}`)}
          tone={STATUS_TONES[status]}
        />
      </Inline>
    </Card>
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type HireRequest, useHireRequest } from "@/api/hireRequests";
import { AppText } from "@/components/AppText";
import { EventRow } from "@/components/bookings/EventRow";
import { Card } from "@/components/Card";
import { HireRequestActions } from "@/components/hire/HireRequestActions";
import { PersonRow } from "@/components/hire/PersonRow";
import { Body } from "@/components/layout/Body";
import { Screen } from "@/components/layout/Screen";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { QueryView } from "@/components/states/QueryView";
import { SummaryCard } from "@/components/SummaryCard";
import { useAccount, useToday } from "@/hooks/useAccount";
import type { ScreenProps } from "@/navigation/types";
import { formatRelativeDate } from "@/utils/dateFormat";
import { formatMoney } from "@/utils/money";

function HireRequestDetails({
  request,
  onRefresh,
}: {
  request: HireRequest;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isSender = useAccount().id === request.sender.id;
  const counterpart = isSender ? request.recipient : request.sender;
  const needsAnswer = request.status === "sent" && !isSender;
  return (
    <>
      <Body onRefresh={onRefresh}>
        <SummaryCard
          status={t(`hire.requests.statuses.${needsAnswer ? "needsAnswer" : request.status}`)}
          title={t(`common.roles.${request.role}`)}
          detail={formatRelativeDate(request.event.date, today, "weekday")}
          amount={formatMoney(request.fee, request.currency)}
        />
        <RowGroup>
          <EventRow event={request.event} />
        </RowGroup>
        <Section title={t(isSender ? "hire.requests.sentTo" : "hire.requests.sentBy")}>
          <RowGroup>
            <PersonRow
              user={counterpart}
              onPress={() => navigation.navigate("PublicProfile", { userId: counterpart.id })}
            />
            <Row
              icon="chatbubble"
              title={t("common.message")}
              onPress={() => navigation.navigate("Thread", { userId: counterpart.id })}
            />
          </RowGroup>
        </Section>
        {request.message ? (
          <Section title={t("hire.form.message")}>
            <Card>
              <AppText align="script">{request.message}</AppText>
            </Card>
          </Section>
        ) : null}
      </Body>
      <HireRequestActions request={request} isSender={isSender} />
    </>
  );
}

export default function HireRequestScreen({ route }: ScreenProps<"HireRequest">): ReactElement {
  const { t } = useTranslation();
  const query = useHireRequest(route.params.hireRequestId);
  return (
    <Screen title={t("hire.requests.one")}>
      <QueryView query={query}>
        {(request) => <HireRequestDetails request={request} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}

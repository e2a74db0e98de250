import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type BookingRequest, useBookingRequest } from "@/api/bookingRequests";
import { AppText } from "@/components/AppText";
import { BookingRequestFooter } from "@/components/bookingRequests/BookingRequestFooter";
import { EventRow } from "@/components/bookings/EventRow";
import { Card } from "@/components/Card";
import { Body } from "@/components/layout/Body";
import { Screen } from "@/components/layout/Screen";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { QueryView } from "@/components/states/QueryView";
import { SummaryCard } from "@/components/SummaryCard";
import { useAccount, useToday } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import type { ScreenProps } from "@/navigation/types";
import { getServices } from "@/services/registry";
import { getRequestStage } from "@/utils/bookingRequests";
import { formatDate, formatTimeAgo } from "@/utils/dateFormat";
import { isolateLeftToRight, joinParts } from "@/utils/text";

function TextSection({ title, text }: { title: string; text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <Section title={title}>
      <Card>
        <AppText align="script">{text}</AppText>
      </Card>
    </Section>
  );
}

function ContactSection({ request: { phone, email } }: { request: BookingRequest }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useAction((url: string) => getServices().system.openUrl(url));
  return (
    <Section title={t("clientBookings.contact")}>
      <RowGroup>
        {phone && (
          <Row
            icon="call"
            title={t("common.call")}
            subtitle={isolateLeftToRight(phone)}
            onPress={() => openUrl.run(`tel:${phone}`)}
          />
        )}
        {phone && (
          <Row
            icon="logo-whatsapp"
            title={t("clientBookings.whatsApp")}
            onPress={() => openUrl.run(`https://wa.me/${phone.slice(1)}`)}
          />
        )}
        {email && (
          <Row
            icon="mail"
            title={t("clientBookings.email")}
            subtitle={email}
            onPress={() => openUrl.run(`mailto:${email.split("@").map(encodeURIComponent).join("@")}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

interface RequestDetailsProps {
  request: BookingRequest;
  onRefresh: () => Promise<unknown>;
}

function RequestDetails({ request, onRefresh }: RequestDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useAccount();
  const stage = getRequestStage(request, useToday());
  const { event, bookingId, packageTitle } = request;
  return (
    <>
      <Body onRefresh={onRefresh}>
        <SummaryCard
          status={joinParts(
            t(`clientBookings.stages.${stage}`),
            stage === "new" && formatTimeAgo(request.createdAt, timeZone),
          )}
          title={request.clientName}
          detail={formatDate(event.date, "weekday")}
        />
        <RowGroup>
          <EventRow
            event={event}
            onPress={bookingId ? () => navigation.navigate("Booking", { bookingId }) : undefined}
          />
          {packageTitle !== "" && (
            <Row icon="pricetag" title={packageTitle} subtitle={t("clientBookings.package")} />
          )}
        </RowGroup>
        <TextSection title={t("clientBookings.message")} text={request.message} />
        <TextSection title={t("clientBookings.reply")} text={request.reply} />
        <ContactSection request={request} />
      </Body>
      <BookingRequestFooter request={request} stage={stage} />
    </>
  );
}

export default function BookingRequestScreen({ route }: ScreenProps<"BookingRequest">): ReactElement {
  const { t } = useTranslation();
  const query = useBookingRequest(route.params.clientBookingId);
  return (
    <Screen title={t("clientBookings.singular")}>
      <QueryView query={query}>
        {(request) => <RequestDetails request={request} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}

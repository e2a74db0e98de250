import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type Ticket, useTickets } from "@/api/support";
import { Button } from "@/components/Button";
import { Body } from "@/components/layout/Body";
import { Footer } from "@/components/layout/Footer";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { Toolbar } from "@/components/layout/Toolbar";
import { Row } from "@/components/Row";
import { Segments } from "@/components/Segments";
import { EmptyState } from "@/components/states/EmptyState";
import { StatusPill } from "@/components/StatusPill";
import { HelpAnswers } from "@/components/support/HelpAnswers";
import { useAccount } from "@/hooks/useAccount";
import type { ScreenProps } from "@/navigation/types";
import { formatTimeAgo } from "@/utils/dateFormat";

const SEGMENTS = ["answers", "tickets"] as const;
const STATUS_TONES = { open: "info", answered: "success", closed: "neutral" } as const;

function TicketList({ onOpen }: { onOpen: (ticket: Ticket) => void }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  return (
    <PagedList
      query={useTickets()}
      layout="rows"
      getKey={(ticket) => ticket.id}
      empty={
        <EmptyState icon="help-buoy" title={t("support.empty.title")} message={t("support.empty.message")} />
      }
      renderItem={(ticket) => (
        <Row
          title={ticket.subject}
          subtitle={formatTimeAgo(ticket.updatedAt, timeZone)}
          trailing={
            <StatusPill label={t(`support.statuses.${ticket.status}`)} tone={STATUS_TONES[ticket.status]} />
          }
          onPress={() => onOpen(ticket)}
        />
      )}
    />
  );
}

export default function HelpScreen({ navigation }: ScreenProps<"Help">): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("answers");
  return (
    <Screen title={t("support.title")}>
      <Toolbar>
        <Segments
          options={SEGMENTS.map((value) => ({ value, label: t(`support.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </Toolbar>
      {segment === "answers" ? (
        <Body>
          <HelpAnswers />
        </Body>
      ) : (
        <TicketList onOpen={(ticket) => navigation.navigate("Ticket", { ticketId: ticket.id })} />
      )}
      <Footer>
        <Button label={t("support.newTicket")} onPress={() => navigation.navigate("TicketForm")} />
      </Footer>
    </Screen>
  );
}

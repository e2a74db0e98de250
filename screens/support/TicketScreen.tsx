import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type TicketDetail, useCloseTicket, useTicket } from "@/api/support";
import { AppText } from "@/components/AppText";
import { BrandMark } from "@/components/artwork/BrandMark";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Body } from "@/components/layout/Body";
import { Columns } from "@/components/layout/Columns";
import { Footer } from "@/components/layout/Footer";
import { Screen } from "@/components/layout/Screen";
import { Inline, Stack } from "@/components/layout/Stack";
import { QueryView } from "@/components/states/QueryView";
import { SummaryCard } from "@/components/SummaryCard";
import { sizes } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";
import { useAction } from "@/hooks/useAction";
import type { ScreenProps } from "@/navigation/types";
import { formatTimeAgo } from "@/utils/dateFormat";

function MessageCard({ message }: { message: TicketDetail["messages"][number] }): ReactElement {
  const { t } = useTranslation();
  const { name, logoId, timeZone } = useAccount();
  return (
    <Card>
      <Inline gap="md">
        {message.isFromStaff ? (
          <BrandMark size={sizes.tile} />
        ) : (
          <Avatar name={name} logoId={logoId} size={sizes.tile} />
        )}
        <Stack gap="none" isFlexible>
          <AppText variant="label">{t(message.isFromStaff ? "support.staff" : "support.you")}</AppText>
          <AppText variant="secondary" color="secondary">
            {formatTimeAgo(message.createdAt, timeZone)}
          </AppText>
        </Stack>
      </Inline>
      <AppText align="script" selectable>
        {message.body}
      </AppText>
    </Card>
  );
}

export default function TicketScreen({ navigation, route }: ScreenProps<"Ticket">): ReactElement {
  const { t } = useTranslation();
  const { ticketId } = route.params;
  const detail = useTicket(ticketId);
  const { mutateAsync: closeTicket } = useCloseTicket(ticketId);
  const close = useAction(() => closeTicket());

  return (
    <Screen title={t("support.ticket")}>
      <QueryView query={detail}>
        {({ ticket, messages }) => (
          <>
            <Body onRefresh={detail.refetch}>
              <SummaryCard
                status={t(`support.statuses.${ticket.status}`)}
                title={ticket.subject}
                detail={t(`support.nextSteps.${ticket.status}`)}
              />
              {messages.map((message) => (
                <MessageCard key={message.id} message={message} />
              ))}
            </Body>
            <Footer>
              <Columns>
                {ticket.status !== "closed" && (
                  <Button
                    variant="secondary"
                    label={t("support.close")}
                    onPress={close.run}
                    isBusy={close.isRunning}
                  />
                )}
                <Button
                  label={t("support.reply")}
                  onPress={() => navigation.navigate("TicketReplyForm", { ticketId })}
                />
              </Columns>
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

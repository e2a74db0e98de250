import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useNewBookingRequestCount } from "@/api/bookingRequests";
import { CountBadge } from "@/components/CountBadge";
import { BalanceCard } from "@/components/hub/BalanceCard";
import { NextEventCard } from "@/components/hub/NextEventCard";
import { Body } from "@/components/layout/Body";
import { Columns } from "@/components/layout/Columns";
import { TabScreen } from "@/components/layout/TabScreen";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { StatusPill } from "@/components/StatusPill";
import { SyncNotice } from "@/components/sync/SyncNotice";
import { useToday } from "@/hooks/useAccount";
import { useCalendarSummary } from "@/hooks/useCalendarSummary";
import { useRecords } from "@/sync/hooks";
import { syncNow } from "@/sync/session";
import { getDeliverableGroup } from "@/utils/deliverables";

const SECTIONS = [
  {
    key: "work",
    rows: [
      { route: "Calendar", icon: "calendar" },
      { route: "Projects", icon: "albums" },
      { route: "BookingRequests", icon: "mail-unread" },
    ],
  },
  {
    key: "money",
    rows: [
      { route: "Khata", icon: "wallet" },
      { route: "Quotations", icon: "document-text" },
      { route: "Agreements", icon: "create" },
    ],
  },
  {
    key: "followUp",
    rows: [
      { route: "Checklists", icon: "checkbox" },
      { route: "Deliverables", icon: "gift" },
      { route: "Reminders", icon: "alarm" },
    ],
  },
  {
    key: "records",
    rows: [
      { route: "MyGear", icon: "camera" },
      { route: "Reports", icon: "bar-chart" },
    ],
  },
] as const;

type SectionRoute = (typeof SECTIONS)[number]["rows"][number]["route"];

/** What needs attention in each section, for the end of its row. */
function useRowMarks(clashCount: number): Partial<Record<SectionRoute, ReactNode>> {
  const { t } = useTranslation();
  const today = useToday();
  const { data: projects = [] } = useRecords("project");
  const { data: deliverables = [] } = useRecords("deliverable");
  const newRequestCount = useNewBookingRequestCount();
  const activeProjectCount = projects.filter(
    ({ status }) => status !== "delivered" && status !== "closed",
  ).length;
  const overdueCount = deliverables.filter(
    (deliverable) => getDeliverableGroup(deliverable, today) === "overdue",
  ).length;
  return {
    Calendar: clashCount > 0 && <StatusPill tone="error" label={t("hub.clashes", { count: clashCount })} />,
    Projects: activeProjectCount > 0 && String(activeProjectCount),
    BookingRequests: newRequestCount > 0 && <CountBadge count={newRequestCount} />,
    Deliverables: overdueCount > 0 && (
      <StatusPill tone="warning" label={t("hub.overdue", { count: overdueCount })} />
    ),
  };
}

export default function BusinessScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const calendarSummary = useCalendarSummary();
  const rowMarks = useRowMarks(calendarSummary.clashCount);
  return (
    <TabScreen title={t("common.tabs.Business")}>
      <Body onRefresh={syncNow}>
        <SyncNotice />
        <NextEventCard summary={calendarSummary} />
        <Columns>
          <BalanceCard kind="client" />
          <BalanceCard kind="crew" />
        </Columns>
        {SECTIONS.map(({ key, rows }) => (
          <Section key={key} title={t(`hub.sections.${key}`)}>
            <RowGroup>
              {rows.map(({ route, icon }) => (
                <Row
                  key={route}
                  icon={icon}
                  title={t(`hub.rows.${route}`)}
                  trailing={rowMarks[route]}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      </Body>
    </TabScreen>
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Body } from "@/components/layout/Body";
import { Screen } from "@/components/layout/Screen";
import { Toolbar } from "@/components/layout/Toolbar";
import { ExportRow } from "@/components/reports/ExportRow";
import { PeriodReport } from "@/components/reports/PeriodReport";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { Segments } from "@/components/Segments";
import { SyncNotice } from "@/components/sync/SyncNotice";
import type { ScreenProps } from "@/navigation/types";
import { syncNow } from "@/sync/session";

const MONTH_COUNTS = ["3", "6", "12"];

export default function ReportsScreen({ navigation }: ScreenProps<"Reports">): ReactElement {
  const { t } = useTranslation();
  const [monthCount, setMonthCount] = useState("6");
  return (
    <Screen title={t("hub.rows.Reports")}>
      <Toolbar>
        <Segments
          options={MONTH_COUNTS.map((value) => ({
            value,
            label: t("reports.months", { monthCount: value }),
          }))}
          value={monthCount}
          onChange={setMonthCount}
        />
      </Toolbar>
      <Body onRefresh={syncNow}>
        <SyncNotice />
        <PeriodReport monthCount={Number(monthCount)} />
        <RowGroup>
          <Row
            icon="cloud-download"
            title={t("reports.backup")}
            subtitle={t("reports.backupDetail")}
            onPress={() => navigation.navigate("Backup")}
          />
        </RowGroup>
        <Section title={t("reports.export")}>
          <RowGroup>
            <ExportRow entity="clients" icon="people" />
            <ExportRow entity="khata" icon="wallet" />
            <ExportRow entity="quotations" icon="document-text" />
            <ExportRow entity="bookings" icon="calendar" />
            <ExportRow entity="projects" icon="albums" />
            <ExportRow entity="deliverables" icon="images" />
            <ExportRow entity="agreements" icon="create" />
            <ExportRow entity="gear" icon="camera" />
          </RowGroup>
        </Section>
      </Body>
    </Screen>
  );
}

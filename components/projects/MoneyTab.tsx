import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { DetailLine, Divider } from "@/components/DetailLine";
import { ProjectLedger } from "@/components/khata/ProjectLedger";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { sizes } from "@/constants/theme";
import { formatMoney } from "@/utils/money";
import { computeProjectMoney, type ProjectDetails } from "@/utils/projects";
import { isolateLeftToRight } from "@/utils/text";

export function MoneyTab({ details }: { details: ProjectDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { project, client } = details;
  const money = computeProjectMoney(details);
  const getLine = (name: keyof typeof money): { label: string; value: string } => ({
    label: t(`projects.money.${name}`),
    value: isolateLeftToRight(formatMoney(money[name], project.currency)),
  });

  return (
    <>
      <Card>
        <DetailLine {...getLine("charged")} />
        <DetailLine {...getLine("received")} color="success" />
        <DetailLine {...getLine("pending")} color={money.pending > 0 ? "warning" : "secondary"} />
        <Divider />
        <DetailLine {...getLine("crewCost")} />
        <DetailLine {...getLine("margin")} color={money.margin < 0 ? "error" : "text"} isTotal />
      </Card>
      <Section title={t("projects.money.ledger")}>
        <RowGroup>
          {client ? (
            <Row
              leading={<Avatar name={client.name} size={sizes.tile} />}
              title={client.name}
              subtitle={t("projects.money.openKhata")}
              onPress={() => navigation.navigate("KhataClient", { clientId: client.id })}
            />
          ) : (
            <Row
              icon="person-add"
              title={t("projects.money.chooseClient")}
              subtitle={t("projects.money.chooseClientHint")}
              onPress={() => navigation.navigate("ProjectForm", { projectId: project.id })}
            />
          )}
        </RowGroup>
        <ProjectLedger projectId={project.id} clientId={project.clientId} />
      </Section>
    </>
  );
}

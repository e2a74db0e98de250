import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Row } from "@/components/Row";
import type { CrewRole } from "@/constants/crewRoles";
import { listUnfilledRoles, type ProjectEvent } from "@/utils/projects";

export interface Opening {
  role: CrewRole;
  count: number;
}

/** The event's unfilled roles, each once with its headcount. */
export function listOpenings(event: ProjectEvent): Opening[] {
  const roles = listUnfilledRoles(event);
  return [...new Set(roles)].map((role) => ({ role, count: roles.filter((other) => other === role).length }));
}

interface OpeningRowProps {
  opening: Opening;
  subtitle: string;
  onPress: () => void;
}

export function OpeningRow({ opening: { role, count }, subtitle, onPress }: OpeningRowProps): ReactElement {
  const { t } = useTranslation();
  const roleName = t(`common.roles.${role}`);
  return (
    <Row
      icon="person-add"
      title={count > 1 ? `${roleName} × ${count}` : roleName}
      subtitle={subtitle}
      hasChevron={false}
      onPress={onPress}
      trailing={
        <AppText variant="label" color="accent">
          {t("projects.crew.find")}
        </AppText>
      }
    />
  );
}

import { useTranslation } from "react-i18next";

import { type CrewRole, crewRoles } from "@/constants/crewRoles";

/** The crew roles with their translated labels. */
export function useRoleOptions(): { value: CrewRole; label: string }[] {
  const { t } = useTranslation();
  return crewRoles.map((role) => ({ value: role, label: t(`common.roles.${role}`) }));
}

import type { TFunction } from "i18next";

import type { CrewRole } from "@/constants/crewRoles";

export function formatRoles(t: TFunction, roles: readonly CrewRole[]): string {
  return roles.map((role) => t(`common.roles.${role}`)).join(t("hire.listSeparator"));
}

export function formatDistance(t: TFunction, distanceKm: number): string {
  return distanceKm < 1 ? t("hire.search.underOneKm") : t("hire.search.km", { number: distanceKm });
}

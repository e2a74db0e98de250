import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CrewSearch } from "@/components/hire/CrewSearch";
import { Screen } from "@/components/layout/Screen";
import type { ScreenProps } from "@/navigation/types";

export default function FreeCrewScreen({ route }: ScreenProps<"FreeCrew">): ReactElement {
  const { t } = useTranslation();
  const { role, event } = route.params;
  return (
    <Screen title={event.name ? t("hire.search.crewFor", { event: event.name }) : t("hire.search.freeCrew")}>
      <CrewSearch initialRole={role} event={event} />
    </Screen>
  );
}

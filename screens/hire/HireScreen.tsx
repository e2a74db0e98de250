import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CrewSearch } from "@/components/hire/CrewSearch";
import { HireRequestsLink } from "@/components/hire/HireRequestsLink";
import { TabScreen } from "@/components/layout/TabScreen";

export default function HireScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("common.tabs.Hire")} accessory={<HireRequestsLink />}>
      <CrewSearch />
    </TabScreen>
  );
}

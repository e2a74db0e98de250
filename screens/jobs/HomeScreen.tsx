import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CityButton } from "@/components/CityButton";
import { CommunityFeed } from "@/components/community/CommunityFeed";
import { StudioDirectory } from "@/components/hire/StudioDirectory";
import { JobFeed } from "@/components/jobs/JobFeed";
import { TabScreen } from "@/components/layout/TabScreen";
import { Toolbar } from "@/components/layout/Toolbar";
import { CitySheet } from "@/components/overlays/CitySheet";
import { Segments } from "@/components/Segments";
import { useAccount } from "@/hooks/useAccount";
import type { TabParamList } from "@/navigation/types";

const SEGMENTS = ["jobs", "community", "studios"] as const;

export default function HomeScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, "Home">): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const [chosenCityId, setChosenCityId] = useState<string>();
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);
  const cityId = chosenCityId ?? account.cityId;
  const segment = route.params?.segment ?? "jobs";
  const openCitySheet = (): void => setIsCitySheetOpen(true);

  return (
    <TabScreen
      title={t("common.tabs.Home")}
      accessory={<CityButton value={cityId} onChange={setChosenCityId} />}
    >
      <Toolbar>
        <Segments
          options={SEGMENTS.map((value) => ({ value, label: t(`jobs.segments.${value}`) }))}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </Toolbar>
      {segment === "jobs" && <JobFeed cityId={cityId} onChangeCity={openCitySheet} />}
      {segment === "community" && <CommunityFeed />}
      {segment === "studios" && <StudioDirectory cityId={cityId} onChangeCity={openCitySheet} />}
      <CitySheet
        isOpen={isCitySheetOpen}
        onClose={() => setIsCitySheetOpen(false)}
        value={cityId}
        onChange={setChosenCityId}
      />
    </TabScreen>
  );
}

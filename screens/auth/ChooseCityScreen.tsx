import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { CityList } from "@/components/CityList";
import { Screen } from "@/components/layout/Screen";
import { Toolbar } from "@/components/layout/Toolbar";
import type { ScreenProps } from "@/navigation/types";

export default function ChooseCityScreen({ navigation, route }: ScreenProps<"ChooseCity">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("auth.step", { number: 2 })}>
      <Toolbar>
        <AppText role="heading" variant="tabTitle">
          {t("auth.cityQuestion")}
        </AppText>
      </Toolbar>
      <CityList
        onSelect={(cityId) => navigation.navigate("ProfileSetup", { role: route.params.role, cityId })}
      />
    </Screen>
  );
}

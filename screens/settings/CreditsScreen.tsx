import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Body } from "@/components/layout/Body";
import { Screen } from "@/components/layout/Screen";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { Section } from "@/components/Section";
import { SummaryCard } from "@/components/SummaryCard";
import { useAction } from "@/hooks/useAction";
import { getServices } from "@/services/registry";

const FONT_LICENCE = { licence: "SIL Open Font License 1.1", url: "https://openfontlicense.org" };

const CREDITS = [
  {
    section: "cities",
    icon: "location",
    works: [
      {
        name: "GeoNames (geonames.org)",
        licence: "CC BY 4.0",
        url: "https://creativecommons.org/licenses/by/4.0/",
      },
    ],
  },
  {
    section: "fonts",
    icon: "text",
    works: ["Inter", "Noto Nastaliq Urdu", "Noto Sans Devanagari"].map((name) => ({ name, ...FONT_LICENCE })),
  },
  {
    section: "icons",
    icon: "shapes",
    works: [{ name: "Ionicons", licence: "MIT License", url: "https://ionic.io/ionicons" }],
  },
] as const;

export default function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useAction((url: string) => getServices().system.openUrl(url));
  const version = Constants.expoConfig?.version ?? "";

  return (
    <Screen title={t("settings.credits.title")}>
      <Body>
        <SummaryCard
          status={t("settings.credits.version", { version })}
          title={t("common.appName")}
          detail={t("auth.tagline")}
        />
        {CREDITS.map(({ section, icon, works }) => (
          <Section key={section} title={t(`settings.credits.${section}`)}>
            <RowGroup>
              {works.map(({ name, licence, url }) => (
                <Row
                  key={name}
                  icon={icon}
                  title={name}
                  subtitle={licence}
                  onPress={() => openUrl.run(url)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
      </Body>
    </Screen>
  );
}

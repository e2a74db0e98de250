import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { ChoiceField } from "@/components/form/ChoiceField";
import { CitySheet } from "@/components/overlays/CitySheet";
import { Sheet } from "@/components/overlays/Sheet";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { useAction } from "@/hooks/useAction";
import { useLanguage } from "@/hooks/useLanguage";
import { SEARCH_RADII_KM, type SearchAreaControls } from "@/hooks/useSearchArea";
import { getCityName } from "@/utils/cities";
import { joinParts } from "@/utils/text";

const WHOLE_CITY = 0;

/** A chip that names the city and radius, and the sheets that change them. */
export function SearchAreaPicker({
  area,
  selectCity,
  selectRadius,
  locateUser,
}: SearchAreaControls): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"area" | "city" | null>(null);
  const cityName = getCityName(area.cityId, useLanguage());
  const closeSheet = (): void => setOpenSheet(null);
  const formatRadius = (radiusKm: number): string => t("hire.search.km", { number: radiusKm });
  const radiusOptions = [
    ...SEARCH_RADII_KM.map((radiusKm) => ({ value: radiusKm, label: formatRadius(radiusKm) })),
    { value: WHOLE_CITY, label: t("hire.search.wholeCity") },
  ];

  // The sheet stays open under the permission question, and closes with its answer.
  const changeRadius = useAction(async (radiusKm: number) => {
    if (radiusKm === WHOLE_CITY) selectCity(area.cityId);
    else await selectRadius(radiusKm);
    closeSheet();
  });
  const searchNearby = useAction(() => locateUser().then(closeSheet));

  return (
    <>
      <Chip
        label={joinParts(cityName, area.radiusKm !== undefined && formatRadius(area.radiusKm))}
        icon={area.position ? "navigate" : "location"}
        trailingIcon="chevron-down"
        onPress={() => setOpenSheet("area")}
      />
      <Sheet isOpen={openSheet === "area"} onClose={closeSheet} title={t("hire.search.area")}>
        <RowGroup>
          <Row
            icon="location"
            title={t("hire.search.city")}
            trailing={cityName}
            onPress={() => setOpenSheet("city")}
          />
          <Row
            icon="navigate"
            title={t("hire.search.nearMe")}
            trailing={
              searchNearby.isRunning || changeRadius.isRunning ? t("hire.search.locating") : undefined
            }
            hasChevron={false}
            onPress={searchNearby.run}
          />
        </RowGroup>
        <ChoiceField
          label={t("hire.search.distance")}
          options={radiusOptions}
          value={area.radiusKm ?? WHOLE_CITY}
          onChange={changeRadius.run}
        />
      </Sheet>
      <CitySheet
        isOpen={openSheet === "city"}
        onClose={closeSheet}
        value={area.cityId}
        onChange={selectCity}
      />
    </>
  );
}

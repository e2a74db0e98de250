import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/ChoiceField";
import { requestPosition } from "@/hooks/devicePrompts";
import { useAction } from "@/hooks/useAction";
import type { FieldProps } from "@/hooks/useAppForm";
import { useLanguage } from "@/hooks/useLanguage";
import { getCity, getCityName } from "@/utils/cities";
import { computeDistanceKm, type Coordinates } from "@/utils/distance";

type BaseLocationFieldProps = FieldProps<Coordinates | null> & { cityId: string };

/** Where distances to the user are measured from: the device's position, or null for the city centre. */
export function BaseLocationField({ value, onChange, error, cityId }: BaseLocationFieldProps): ReactElement {
  const { t } = useTranslation();
  const city = getCity(cityId);
  const cityName = getCityName(cityId, useLanguage());
  const locateDevice = useAction(async () => {
    const position = await requestPosition();
    if (position) onChange(position);
  });

  function getHint(): string {
    if (locateDevice.isRunning) return t("profile.location.finding");
    if (!value || !city) return t("profile.location.hint");
    return t("profile.location.distance", {
      distance: Math.round(computeDistanceKm(city, value)),
      city: cityName,
    });
  }

  return (
    <ChoiceField
      label={t("profile.location.label")}
      hint={getHint()}
      error={error}
      options={[
        { value: "centre", label: t("profile.location.centre") },
        { value: "device", label: t("profile.location.device") },
      ]}
      value={value ? "device" : "centre"}
      onChange={(source) => (source === "device" ? locateDevice.run() : onChange(null))}
    />
  );
}

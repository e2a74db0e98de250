import { type ReactElement, useState } from "react";

import type { FieldFrameProps } from "@/components/form/FieldFrame";
import { PickerField } from "@/components/form/PickerField";
import { CitySheet } from "@/components/overlays/CitySheet";
import type { FieldProps } from "@/hooks/useAppForm";
import { useLanguage } from "@/hooks/useLanguage";
import { getCityName } from "@/utils/cities";

export function CityField({ value, onChange, ...frame }: FieldFrameProps & FieldProps<string>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const cityName = getCityName(value, useLanguage());
  return (
    <>
      <PickerField {...frame} icon="location-outline" text={cityName} onPress={() => setIsOpen(true)} />
      <CitySheet value={value} onChange={onChange} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CityList } from "@/components/CityList";
import { PageSheet } from "@/components/overlays/Sheet";

interface CitySheetProps {
  isOpen: boolean;
  onClose: () => void;
  value: string | null;
  onChange: (cityId: string) => void;
}

export function CitySheet({ isOpen, onClose, value, onChange }: CitySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PageSheet isOpen={isOpen} onClose={onClose} title={t("common.cities.title")}>
      <CityList
        selectedCityId={value}
        onSelect={(cityId) => {
          onClose();
          onChange(cityId);
        }}
      />
    </PageSheet>
  );
}

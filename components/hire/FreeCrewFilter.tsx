import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DateSheet } from "@/components/overlays/DateSheet";
import { Row } from "@/components/Row";
import { RowGroup } from "@/components/RowGroup";
import { SwitchRow } from "@/components/SwitchRow";
import { getLastMarkableDate } from "@/utils/availability";
import { formatRelativeDate } from "@/utils/dateFormat";
import type { IsoDate } from "@/utils/dates";

interface FreeCrewFilterProps {
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
  date: IsoDate;
  /** Without it the date is fixed. */
  onDateChange?: (date: IsoDate) => void;
  /** In the searched city. */
  today: IsoDate;
}

export function FreeCrewFilter({
  isOn,
  onToggle,
  date,
  onDateChange,
  today,
}: FreeCrewFilterProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatRelativeDate(date, today, "weekday");
  const hint = isOn ? undefined : t("hire.search.freeCrewHint");
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="flash"
          title={t("hire.search.freeCrew")}
          subtitle={onDateChange ? hint : dateText}
          value={isOn}
          onChange={onToggle}
        />
        {isOn && onDateChange && (
          <Row
            icon="calendar"
            title={dateText}
            trailing={t("hire.search.changeDate")}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </RowGroup>
      {onDateChange && (
        <DateSheet
          isOpen={isPickerOpen}
          onClose={() => setIsPickerOpen(false)}
          title={t("hire.search.eventDate")}
          value={date}
          onChange={onDateChange}
          minDate={today}
          maxDate={getLastMarkableDate(today)}
        />
      )}
    </>
  );
}

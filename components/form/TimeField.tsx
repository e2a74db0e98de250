import { Picker } from "@react-native-picker/picker";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import type { Option } from "@/components/choices";
import type { FieldFrameProps } from "@/components/form/FieldFrame";
import { PickerField } from "@/components/form/PickerField";
import { Columns } from "@/components/layout/Columns";
import { Sheet } from "@/components/overlays/Sheet";
import { scriptFonts, sizes, typography } from "@/constants/theme";
import type { FieldProps } from "@/hooks/useAppForm";
import { useTheme } from "@/hooks/useTheme";
import { formatTime } from "@/utils/dateFormat";
import type { ClockTime } from "@/utils/dates";

const DEFAULT_TIME = "18:00";
const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, "0"));
const MINUTES = Array.from({ length: 12 }, (_, index) => String(index * 5).padStart(2, "0"));

function Wheel({
  label,
  options,
  value,
  onChange,
}: FieldProps<string> & { label: string; options: Option<string>[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={onChange}
      dropdownIconColor={colors.text}
      itemStyle={{ color: colors.text }}
      style={[styles.wheel, { color: colors.text, backgroundColor: colors.card }]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

export function TimeField({
  value,
  onChange,
  ...frame
}: FieldFrameProps & FieldProps<ClockTime | null>): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<ClockTime | null>(null);
  const [hour = "", minute = ""] = (draft ?? DEFAULT_TIME).split(":");

  function commitTime(time: ClockTime | null): void {
    setDraft(null);
    onChange(time);
  }

  return (
    <>
      <PickerField
        {...frame}
        icon="time-outline"
        text={value && formatTime(value)}
        placeholder={t("common.dates.noTime")}
        onPress={() => setDraft(value?.slice(0, 5) ?? DEFAULT_TIME)}
      />
      <Sheet title={frame.label} isOpen={draft !== null} onClose={() => setDraft(null)}>
        <Card>
          <Columns>
            <Wheel
              label={t("common.dates.hour")}
              options={HOURS.map((option) => ({ value: option, label: formatTime(`${option}:00`) }))}
              value={hour}
              onChange={(newHour) => setDraft(`${newHour}:${minute}`)}
            />
            <Wheel
              label={t("common.dates.minute")}
              options={MINUTES.map((option) => ({ value: option, label: `:${option}` }))}
              value={minute}
              onChange={(newMinute) => setDraft(`${hour}:${newMinute}`)}
            />
          </Columns>
        </Card>
        <Button label={t("common.done")} onPress={() => commitTime(draft)} />
        {frame.isOptional && value ? (
          <Button variant="secondary" label={t("common.clear")} onPress={() => commitTime(null)} />
        ) : null}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  wheel: {
    minHeight: sizes.control,
    borderWidth: 0,
    fontFamily: scriptFonts.latin.semibold,
    fontSize: typography.heading.size,
  },
});

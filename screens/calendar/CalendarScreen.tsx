import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AgendaView } from "@/components/calendar/AgendaView";
import { MonthView } from "@/components/calendar/MonthView";
import { Screen } from "@/components/layout/Screen";
import { Toolbar } from "@/components/layout/Toolbar";
import { Segments } from "@/components/Segments";
import { useToday } from "@/hooks/useAccount";
import type { ScreenProps } from "@/navigation/types";

const VIEWS = ["month", "agenda"] as const;

export default function CalendarScreen({ route, navigation }: ScreenProps<"Calendar">): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>("month");
  const date = route.params?.date ?? today;
  const addBooking = (): void => navigation.navigate("BookingForm", view === "month" ? { date } : undefined);

  return (
    <Screen
      title={t("calendar.title")}
      action={{ icon: "add", label: t("bookings.add"), onPress: addBooking }}
    >
      <Toolbar>
        <Segments
          options={VIEWS.map((value) => ({ value, label: t(`calendar.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Toolbar>
      {view === "month" ? (
        <MonthView
          selectedDate={date}
          onSelectDate={(selected) => navigation.setParams({ date: selected })}
        />
      ) : (
        <AgendaView onAdd={addBooking} />
      )}
    </Screen>
  );
}

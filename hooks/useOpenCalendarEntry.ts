import { useNavigation } from "@react-navigation/native";

import type { CalendarEntry } from "@/utils/calendar";

/** A project's event opens the project for its owner and the call sheet for its crew. */
export function useOpenCalendarEntry(): (entry: CalendarEntry) => void {
  const navigation = useNavigation();
  return ({ booking: { id, eventId, projectId, isOwner, source, status } }) => {
    if (projectId && source === "manual") navigation.navigate("Project", { projectId });
    else if (projectId && !isOwner && status === "confirmed") navigation.navigate("CallSheet", { eventId });
    else navigation.navigate("Booking", { bookingId: id });
  };
}

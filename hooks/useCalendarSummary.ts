import { useToday } from "@/hooks/useAccount";
import { useCalendarEntries } from "@/hooks/useBookings";
import { useNow } from "@/hooks/useNow";
import { type CalendarEntry, countUpcomingClashes, hasEnded } from "@/utils/calendar";

export interface CalendarSummary {
  isLoading: boolean;
  /** The entry in progress, or else the next one. */
  nextEntry: CalendarEntry | null;
  /** Pairs of upcoming entries that overlap. */
  clashCount: number;
}

export function useCalendarSummary(): CalendarSummary {
  const now = useNow();
  const { data: entries = [], isPending } = useCalendarEntries(useToday());
  return {
    isLoading: isPending,
    nextEntry: entries.find((entry) => !hasEnded(entry.booking, now)) ?? null,
    clashCount: countUpcomingClashes(entries, now),
  };
}

import { type ReactElement, useState } from "react";

import type { Schemas } from "@/api/types";
import { EventRow } from "@/components/bookings/EventRow";
import { Icon } from "@/components/Icon";
import { DateSheet } from "@/components/overlays/DateSheet";
import type { IsoDate } from "@/utils/dates";

interface EventDateRowProps {
  event: Schemas["Event"];
  onChange: (date: IsoDate) => void;
}

/** An event whose row opens a date picker. */
export function EventDateRow({ event, onChange }: EventDateRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <EventRow
        event={event}
        trailing={<Icon name="calendar-outline" color="secondary" />}
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      <DateSheet
        title={event.name}
        value={event.date}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

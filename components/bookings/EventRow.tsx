import type { ReactElement } from "react";

import type { Schemas } from "@/api/types";
import { DateTile } from "@/components/DateTile";
import { Row, type RowProps } from "@/components/Row";
import { formatTimeRange } from "@/utils/dateFormat";
import { joinParts } from "@/utils/text";

interface EventRowProps extends Partial<RowProps> {
  event: Schemas["Event"];
}

/** A date tile, the event's name, and its time and venue. */
export function EventRow({ event, ...row }: EventRowProps): ReactElement {
  return (
    <Row
      leading={<DateTile date={event.date} />}
      title={event.name}
      subtitle={joinParts(formatTimeRange(event.startTime, event.endTime), event.venue)}
      {...row}
    />
  );
}

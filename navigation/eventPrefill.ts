/** What one screen already knows of an event, so that the next form does not ask again. */
export interface EventPrefill {
  date: string;
  name?: string;
  startTime?: string | null;
  endTime?: string | null;
  venue?: string;
  /** Makes the resulting booking join this event of a project. */
  projectEventId?: string;
}

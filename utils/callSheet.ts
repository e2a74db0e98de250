import type { Schemas } from "@/api/types";
import { i18n } from "@/locales/i18n";
import { formatDate, formatTimeRange } from "@/utils/dateFormat";
import { formatEventTitle } from "@/utils/events";
import { joinParts } from "@/utils/text";

export type CallSheet = Schemas["CallSheetRecord"];

/** The owner, if the account has a phone number, then the event's own contacts. */
export function listContacts({ ownerName, ownerPhone, contacts }: CallSheet): Schemas["CallSheetContact"][] {
  const relation = i18n.t("projects.callSheet.organiser");
  return ownerPhone ? [{ name: ownerName, relation, phone: ownerPhone }, ...contacts] : contacts;
}

/** The call sheet as a message. It has no fees, and no phone numbers of crew. */
export function buildCallSheetText(sheet: CallSheet): string {
  const { event } = sheet;
  const heading = [
    formatEventTitle(sheet.title, event.name),
    formatDate(event.date, "weekday"),
    formatTimeRange(event.startTime, event.endTime),
    event.venue,
  ];
  const sections = {
    contacts: listContacts(sheet).map(({ name, relation, phone }) => joinParts(name, relation, phone)),
    crew: sheet.crew.map(({ name, role }) => joinParts(name, role && i18n.t(`common.roles.${role}`))),
    notes: sheet.notes ? [sheet.notes] : [],
  };
  const paragraphs = (["contacts", "crew", "notes"] as const)
    .filter((name) => sections[name].length > 0)
    .map((name) => [i18n.t(`projects.callSheet.${name}`), ...sections[name]]);
  return [heading.filter(Boolean), ...paragraphs].map((lines) => lines.join("\n")).join("\n\n");
}

import { randomUUID } from "node:crypto";

import type { CallSheet } from "@/utils/callSheet";
import type { Checklist, ChecklistItem } from "@/utils/checklists";
import type { Deliverable } from "@/utils/deliverables";
import type { Project, ProjectEvent } from "@/utils/projects";
import type { Reminder } from "@/utils/reminders";

import { buildAccount } from "./accounts";
import { CLIENT_ID } from "./khata";

export const PROJECT_ID = "00000000-0000-4000-8000-00000000d001";
export const EVENT_ID = "00000000-0000-4000-8000-00000000d002";
export const CHECKLIST_ID = "00000000-0000-4000-8000-00000000d003";

const MEHNDI = {
  name: "Mehndi",
  date: "2099-03-10",
  startTime: "20:00",
  endTime: "23:00",
  venue: "Garden Hall",
};

export function buildProjectEvent(overrides: Partial<ProjectEvent> = {}): ProjectEvent {
  return {
    id: EVENT_ID,
    event: MEHNDI,
    endsAt: "2099-03-10T18:00:00Z",
    neededRoles: [],
    crew: [],
    requests: [],
    ...overrides,
  };
}

export function buildCrewMember(
  overrides: Partial<ProjectEvent["crew"][number]> = {},
): ProjectEvent["crew"][number] {
  const member = { id: randomUUID(), userId: null, name: "Rafiq", logoId: null, phone: null, fee: null };
  return { ...member, role: "photographer", currency: "PKR", ...overrides };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: PROJECT_ID,
    clientId: CLIENT_ID,
    title: "Hira & Omar",
    status: "planning",
    notes: "",
    currency: "PKR",
    createdAt: "2020-03-01T06:00:00Z",
    events: [buildProjectEvent()],
    ...overrides,
  };
}

export function buildCallSheet(overrides: Partial<CallSheet> = {}): CallSheet {
  return {
    id: EVENT_ID,
    projectId: PROJECT_ID,
    ownerId: buildAccount().id,
    ownerName: "Noor Films",
    ownerPhone: null,
    title: "Hira & Omar",
    event: MEHNDI,
    notes: "",
    contacts: [],
    crew: [],
    ...overrides,
  };
}

export function buildChecklist(overrides: Partial<Checklist> = {}): Checklist {
  return {
    id: CHECKLIST_ID,
    ownerId: buildAccount().id,
    projectId: PROJECT_ID,
    projectTitle: "Hira & Omar",
    eventId: EVENT_ID,
    kind: "shotlist",
    title: "Mehndi shots",
    createdAt: "2020-03-01T06:00:00Z",
    ...overrides,
  };
}

/** Returns unticked items named "Shot 1", "Shot 2" and so on. */
export function buildChecklistItems(count: number): ChecklistItem[] {
  return Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    checklistId: CHECKLIST_ID,
    section: "Rituals",
    text: `Shot ${index + 1}`,
    isMustHave: false,
    position: index,
    isDone: false,
    tickedAt: null,
    tickedByName: null,
  }));
}

export function buildDeliverable(overrides: Partial<Deliverable> = {}): Deliverable {
  const deliverable = {
    id: randomUUID(),
    projectId: PROJECT_ID,
    title: "Album",
    dueDate: "2099-06-01",
    handedOverAt: null,
  };
  return { ...deliverable, type: "album", status: "pending", ...overrides };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  const reminder = {
    id: randomUUID(),
    text: "Call Omar",
    sourceDate: null,
    fireAt: "2099-03-09T05:00:00Z",
    isSent: false,
  };
  return { ...reminder, kind: "manual", target: { type: "reminders" }, ...overrides };
}

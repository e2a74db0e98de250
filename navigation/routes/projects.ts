import type { CrewRole } from "@/constants/crewRoles";
import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type ProjectTab = "events" | "crew" | "shots" | "deliverables" | "money" | "quotations";

export type ProjectRoutes = {
  Projects: undefined;
  Project: { projectId: string; tab?: ProjectTab };
  ProjectForm: { projectId?: string } | undefined;
  ProjectEventForm: { projectId: string; eventId?: string };
  NamedCrewForm: { projectId: string; eventId: string; memberId?: string; role?: CrewRole };
  CallSheet: { eventId: string };
  CallSheetForm: { eventId: string };
  Checklists: undefined;
  Checklist: { checklistId: string };
  ChecklistForm: { checklistId?: string; projectId?: string; eventId?: string } | undefined;
  ChecklistEditor: { checklistId: string };
  ChecklistItemForm: { checklistId: string; itemId?: string };
  ChecklistTemplates: undefined;
  Deliverables: undefined;
  DeliverableForm: { deliverableId?: string; projectId?: string } | undefined;
  Reminders: undefined;
  ReminderForm: { reminderId?: string } | undefined;
};

export const projectScreens: ScreenRegistry<ProjectRoutes> = {
  Projects: { load: () => require("@/screens/projects/ProjectsScreen"), path: "projects" },
  Project: { load: () => require("@/screens/projects/ProjectScreen"), path: "projects/:projectId" },
  ProjectForm: { load: () => require("@/screens/projects/ProjectFormScreen"), isForm: true },
  ProjectEventForm: { load: () => require("@/screens/projects/ProjectEventFormScreen"), isForm: true },
  NamedCrewForm: { load: () => require("@/screens/projects/NamedCrewFormScreen"), isForm: true },
  CallSheet: { load: () => require("@/screens/projects/CallSheetScreen"), path: "call-sheets/:eventId" },
  CallSheetForm: { load: () => require("@/screens/projects/CallSheetFormScreen"), isForm: true },
  Checklists: { load: () => require("@/screens/checklists/ChecklistsScreen"), path: "checklists" },
  Checklist: { load: () => require("@/screens/checklists/ChecklistScreen"), path: "checklists/:checklistId" },
  ChecklistForm: { load: () => require("@/screens/checklists/ChecklistFormScreen"), isForm: true },
  ChecklistEditor: { load: () => require("@/screens/checklists/ChecklistEditorScreen") },
  ChecklistItemForm: { load: () => require("@/screens/checklists/ChecklistItemFormScreen"), isForm: true },
  ChecklistTemplates: { load: () => require("@/screens/checklists/ChecklistTemplatesScreen") },
  Deliverables: { load: () => require("@/screens/deliverables/DeliverablesScreen"), path: "deliverables" },
  DeliverableForm: { load: () => require("@/screens/deliverables/DeliverableFormScreen"), isForm: true },
  Reminders: { load: () => require("@/screens/reminders/RemindersScreen"), path: "reminders" },
  ReminderForm: { load: () => require("@/screens/reminders/ReminderFormScreen"), isForm: true },
};

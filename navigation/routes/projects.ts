import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type ProjectRoutes = {
  Projects: undefined;
  Project: { projectId: string };
  ProjectForm: { projectId?: string } | undefined;
  CallSheet: { eventId: string };
  Checklists: undefined;
  Checklist: { checklistId: string };
  Deliverables: undefined;
  Reminders: undefined;
};

export const projectScreens: ScreenRegistry<ProjectRoutes> = {};

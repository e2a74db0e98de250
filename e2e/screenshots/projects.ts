import { createAccount, signInDemoAccount } from "@/e2e/support";
import { createSyncedDevice } from "@/e2e/support/khata";
import { createWedding } from "@/e2e/support/projects";

import type { CaptureContext, ScreenshotDefinition } from "./runner/definitions";

const account = "lahore-studio";
const createStudio = (): ReturnType<typeof createAccount> => createAccount({ role: "studio" });

/** Returns the ids of a demo project, and of its event and shot list at `eventIndex`. */
async function findWedding(
  title = "Hira & Omar",
  eventIndex = 1,
): Promise<{ projectId: string; eventId: string; checklistId: string }> {
  const device = await createSyncedDevice(await signInDemoAccount(account));
  const project = (await device.listRecords("project")).find((record) => record.title === title);
  const eventId = project?.events[eventIndex]?.id;
  const checklist = (await device.listRecords("checklist")).find((record) => record.eventId === eventId);
  if (!eventId || !checklist) throw new Error(`The demo project ${title} has no shot list`);
  return { projectId: checklist.projectId, eventId, checklistId: checklist.id };
}

const findMehndi = (): ReturnType<typeof findWedding> => findWedding();
const findMayun = (): ReturnType<typeof findWedding> => findWedding("Hira & Omar", 0);

async function chooseWeddingDay({ page, t }: CaptureContext): Promise<void> {
  await page.getByRole("button", { name: t("projects.form.weddingDate") }).click();
  await page.getByRole("button", { name: /^15 / }).click();
}

async function createStudioWithTemplate(): ReturnType<typeof createAccount> {
  const { studio, checklistId } = await createWedding();
  await studio.api.POST("/checklist-templates", { body: { checklistId } });
  return studio;
}

export const screenshots: ScreenshotDefinition[] = [
  { name: "list", route: "Projects", account },
  { name: "events", route: "Project", account, params: findMehndi },
  {
    name: "crew",
    route: "Project",
    account,
    params: async () => ({ ...(await findMehndi()), tab: "crew" }),
    height: 1200,
  },
  {
    name: "shots",
    route: "Project",
    account,
    params: async () => ({ ...(await findMehndi()), tab: "shots" }),
  },
  {
    name: "money",
    route: "Project",
    account,
    params: async () => ({ ...(await findMehndi()), tab: "money" }),
    height: 1200,
  },
  {
    name: "project-deliverables",
    route: "Project",
    account,
    params: async () => ({ ...(await findWedding("Zara & Ali")), tab: "deliverables" }),
  },
  { name: "edit", route: "ProjectForm", account, params: findMehndi },
  { name: "event-form", route: "ProjectEventForm", account, params: findMehndi, height: 1200 },
  { name: "named-crew-form", route: "NamedCrewForm", account, params: findMehndi },
  { name: "call-sheet", route: "CallSheet", account, params: findMehndi, height: 1200 },
  { name: "call-sheet-form", route: "CallSheetForm", account, params: findMehndi },
  { name: "checklists", route: "Checklists", account },
  { name: "shot-list", route: "Checklist", account, params: findMayun },
  {
    name: "checklist-form",
    route: "ChecklistForm",
    account,
    params: async () => ({ projectId: (await findMehndi()).projectId }),
  },
  { name: "checklist-editor", route: "ChecklistEditor", account, params: findMehndi },
  { name: "item-form", route: "ChecklistItemForm", account, params: findMehndi },
  { name: "deliverables", route: "Deliverables", account },
  { name: "deliverable-form", route: "DeliverableForm", account },
  { name: "reminders", route: "Reminders", account },
  { name: "reminder-form", route: "ReminderForm", account },
  { name: "create", route: "ProjectForm", account, steps: chooseWeddingDay, height: 1300 },
  {
    name: "crew-call-sheet",
    route: "CallSheet",
    account: "lahore-freelancer",
    params: findMehndi,
    height: 1200,
  },
  { name: "templates", route: "ChecklistTemplates", account: createStudioWithTemplate },
  { name: "list-empty", route: "Projects", account: createStudio },
];

import { randomUUID } from "node:crypto";

import { addDays, getToday } from "@/utils/dates";

import { createAccount, type TestAccount } from "./api";
import { createClient, createSyncedDevice } from "./khata";

export interface TestWedding {
  studio: TestAccount;
  clientId: string;
  projectId: string;
  eventId: string;
  eventDate: string;
  checklistId: string;
}

function buildMehndi(): { name: string; date: string; startTime: string; endTime: string; venue: string } {
  const date = addDays(getToday("Asia/Karachi"), 20);
  return { name: "Mehndi", date, startTime: "20:00", endTime: "23:00", venue: "Garden Hall" };
}

/** Creates a studio with the project "Hira & Omar", whose Mehndi has a shot list and needs a photographer. */
export async function createWedding(): Promise<TestWedding> {
  const studio = await createAccount({ role: "studio" });
  const clientId = await createClient(studio, "Omar Siddiqui");
  const [projectId, eventId] = [randomUUID(), randomUUID()];
  const event = buildMehndi();
  const events = [{ id: eventId, event, neededRoles: ["photographer" as const] }];
  await studio.api.POST("/projects", {
    body: { id: projectId, title: "Hira & Omar", clientId, events, deliverables: [], saveAnyway: false },
  });
  const checklists = await (await createSyncedDevice(studio)).listRecords("checklist");
  const checklistId = checklists.find((checklist) => checklist.eventId === eventId)?.id ?? "";
  return { studio, clientId, projectId, eventId, eventDate: event.date, checklistId };
}

/** Creates the freelancer "Ayesha Malik" and books her for the Mehndi. */
export async function bookCrew({ studio, eventId }: TestWedding): Promise<TestAccount> {
  const crew = await createAccount({ role: "freelancer", name: "Ayesha Malik", roles: ["photographer"] });
  const id = randomUUID();
  await studio.api.POST("/hire-requests", {
    body: {
      id,
      recipientId: crew.user.id,
      projectEventId: eventId,
      event: buildMehndi(),
      role: "photographer",
      fee: 15_000,
    },
  });
  await crew.api.POST("/hire-requests/{id}/accept", {
    params: { path: { id } },
    body: { saveAnyway: false },
  });
  return crew;
}

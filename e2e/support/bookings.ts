import { randomUUID } from "node:crypto";

import type { Schemas } from "@/api/types";
import { addDays, getToday, type IsoDate } from "@/utils/dates";

import { readData, type TestAccount } from "./api";

export function getFutureDate(dayCount: number): IsoDate {
  return addDays(getToday("Asia/Karachi"), dayCount);
}

export async function addBooking(owner: TestAccount, title: string, event: Schemas["Event"]): Promise<void> {
  const body = { title, event, note: "", saveAnyway: true };
  await readData(owner.api.PUT("/bookings/{id}", { params: { path: { id: randomUUID() } }, body }));
}

/** Posts a job for one photographer in the studio's city, and returns its id. */
export async function postJob(studio: TestAccount, title: string): Promise<string> {
  const id = randomUUID();
  const body: Schemas["JobInput"] = {
    title,
    description: "",
    cityId: studio.user.cityId ?? "",
    pay: 18_000,
    events: [
      { event: { name: "Walima", date: getFutureDate(40), startTime: "19:00", endTime: "22:00", venue: "" } },
    ],
    roles: [{ role: "photographer", headcount: 1 }],
    saveAnyway: false,
  };
  await readData(studio.api.PUT("/jobs/{id}", { params: { path: { id } }, body }));
  return id;
}

/** Applies as a photographer, and returns the application's id. */
export async function applyToJob(freelancer: TestAccount, jobId: string): Promise<string> {
  const body = { id: randomUUID(), role: "photographer", note: "" } as const;
  await readData(freelancer.api.POST("/jobs/{id}/applications", { params: { path: { id: jobId } }, body }));
  return body.id;
}

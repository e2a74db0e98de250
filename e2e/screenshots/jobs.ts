import { createAccount, type DemoKey, readData, signInDemoAccount } from "@/e2e/support";

import type { ScreenshotDefinition } from "./runner/definitions";

/** Returns a function that finds the Lahore demo job with this title. */
function findJob(title: string): () => Promise<{ jobId: string }> {
  return async () => {
    const { api } = await signInDemoAccount(STUDIO);
    const { items } = await readData(api.GET("/jobs", { params: { query: { cityId: "pk-lahore" } } }));
    const item = items.find(({ job }) => job.title === title);
    if (!item) throw new Error(`The demo feed has no job titled ${title}`);
    return { jobId: item.job.id };
  };
}

const STUDIO: DemoKey = "lahore-studio";
const FREELANCER: DemoKey = "lahore-freelancer";
const findWedding = findJob("Three-day wedding, DHA");

export const screenshots: ScreenshotDefinition[] = [
  { name: "feed", route: "Home", account: FREELANCER, height: 1000 },
  { name: "feed-studio", route: "Home", account: "jaipur-studio" },
  {
    name: "feed-empty",
    route: "Home",
    account: () => createAccount({ role: "freelancer", cityId: "pk-multan" }),
  },
  { name: "detail", route: "Job", account: FREELANCER, params: findWedding, height: 1300 },
  { name: "detail-applied", route: "Job", account: FREELANCER, params: findJob("Nikah at Badshahi Mosque") },
  { name: "apply", route: "Apply", account: FREELANCER, params: findWedding },
  { name: "my-applications", route: "MyApplications", account: FREELANCER },
  { name: "my-jobs", route: "MyJobs", account: STUDIO },
  { name: "applicants", route: "Applicants", account: STUDIO, params: findWedding, height: 1300 },
  { name: "post", route: "JobForm", account: STUDIO, height: 1500 },
  { name: "edit", route: "JobForm", account: STUDIO, params: findWedding, height: 2500 },
  { name: "cancel", route: "CancelJob", account: STUDIO, params: findWedding },
];

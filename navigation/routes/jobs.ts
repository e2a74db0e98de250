import type { CrewRole } from "@/constants/crewRoles";
import type { EventPrefill } from "@/navigation/eventPrefill";
import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type JobRoutes = {
  Job: { jobId: string };
  JobForm: { jobId?: string; prefill?: { title: string; role: CrewRole; event: EventPrefill } } | undefined;
  Apply: { jobId: string };
  Applicants: { jobId: string };
  MyJobs: undefined;
  MyApplications: undefined;
};

export const jobScreens: ScreenRegistry<JobRoutes> = {};

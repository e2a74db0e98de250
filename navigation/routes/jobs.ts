import type { CrewRole } from "@/constants/crewRoles";
import type { EventPrefill } from "@/navigation/eventPrefill";
import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type JobRoutes = {
  Job: { jobId: string };
  JobForm: { jobId?: string; prefill?: { title: string; role: CrewRole; event: EventPrefill } } | undefined;
  CancelJob: { jobId: string };
  Apply: { jobId: string };
  Applicants: { jobId: string };
  MyJobs: undefined;
  MyApplications: undefined;
};

export const jobScreens: ScreenRegistry<JobRoutes> = {
  Job: { load: () => require("@/screens/jobs/JobScreen"), path: "jobs/:jobId" },
  JobForm: { load: () => require("@/screens/jobs/JobFormScreen"), isForm: true },
  CancelJob: { load: () => require("@/screens/jobs/CancelJobScreen"), isForm: true },
  Apply: { load: () => require("@/screens/jobs/ApplyScreen"), isForm: true },
  Applicants: { load: () => require("@/screens/jobs/ApplicantsScreen") },
  MyJobs: { load: () => require("@/screens/jobs/MyJobsScreen") },
  MyApplications: { load: () => require("@/screens/jobs/MyApplicationsScreen") },
};

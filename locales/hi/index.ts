import { agreements } from "@/locales/hi/agreements";
import { auth } from "@/locales/hi/auth";
import { backups } from "@/locales/hi/backups";
import { bookings } from "@/locales/hi/bookings";
import { calendar } from "@/locales/hi/calendar";
import { chat } from "@/locales/hi/chat";
import { checklists } from "@/locales/hi/checklists";
import { clientBookings } from "@/locales/hi/clientBookings";
import { common } from "@/locales/hi/common";
import { community } from "@/locales/hi/community";
import { deletion } from "@/locales/hi/deletion";
import { deliverables } from "@/locales/hi/deliverables";
import { gear } from "@/locales/hi/gear";
import { hire } from "@/locales/hi/hire";
import { hub } from "@/locales/hi/hub";
import { jobs } from "@/locales/hi/jobs";
import { khata } from "@/locales/hi/khata";
import { market } from "@/locales/hi/market";
import { moderation } from "@/locales/hi/moderation";
import { notifications } from "@/locales/hi/notifications";
import { profile } from "@/locales/hi/profile";
import { projects } from "@/locales/hi/projects";
import { quotations } from "@/locales/hi/quotations";
import { reminders } from "@/locales/hi/reminders";
import { reports } from "@/locales/hi/reports";
import { settings } from "@/locales/hi/settings";
import { support } from "@/locales/hi/support";
import { sync } from "@/locales/hi/sync";
import { verification } from "@/locales/hi/verification";

export const translation = {
  common,
  auth,
  profile,
  settings,
  notifications,
  sync,
  khata,
  hub,
  jobs,
  bookings,
  calendar,
  hire,
  chat,
  moderation,
  projects,
  checklists,
  deliverables,
  reminders,
  quotations,
  agreements,
  clientBookings,
  market,
  gear,
  community,
  verification,
  support,
  reports,
  backups,
  deletion,
};

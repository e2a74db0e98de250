import { agreements } from "@/locales/en/agreements";
import { auth } from "@/locales/en/auth";
import { backups } from "@/locales/en/backups";
import { bookings } from "@/locales/en/bookings";
import { calendar } from "@/locales/en/calendar";
import { chat } from "@/locales/en/chat";
import { checklists } from "@/locales/en/checklists";
import { clientBookings } from "@/locales/en/clientBookings";
import { common } from "@/locales/en/common";
import { community } from "@/locales/en/community";
import { deletion } from "@/locales/en/deletion";
import { deliverables } from "@/locales/en/deliverables";
import { gear } from "@/locales/en/gear";
import { hire } from "@/locales/en/hire";
import { hub } from "@/locales/en/hub";
import { jobs } from "@/locales/en/jobs";
import { khata } from "@/locales/en/khata";
import { market } from "@/locales/en/market";
import { moderation } from "@/locales/en/moderation";
import { notifications } from "@/locales/en/notifications";
import { profile } from "@/locales/en/profile";
import { projects } from "@/locales/en/projects";
import { quotations } from "@/locales/en/quotations";
import { reminders } from "@/locales/en/reminders";
import { reports } from "@/locales/en/reports";
import { settings } from "@/locales/en/settings";
import { support } from "@/locales/en/support";
import { sync } from "@/locales/en/sync";
import { verification } from "@/locales/en/verification";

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

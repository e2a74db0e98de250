import { agreements } from "@/locales/ur/agreements";
import { auth } from "@/locales/ur/auth";
import { backups } from "@/locales/ur/backups";
import { bookings } from "@/locales/ur/bookings";
import { calendar } from "@/locales/ur/calendar";
import { chat } from "@/locales/ur/chat";
import { checklists } from "@/locales/ur/checklists";
import { clientBookings } from "@/locales/ur/clientBookings";
import { common } from "@/locales/ur/common";
import { community } from "@/locales/ur/community";
import { deletion } from "@/locales/ur/deletion";
import { deliverables } from "@/locales/ur/deliverables";
import { gear } from "@/locales/ur/gear";
import { hire } from "@/locales/ur/hire";
import { hub } from "@/locales/ur/hub";
import { jobs } from "@/locales/ur/jobs";
import { khata } from "@/locales/ur/khata";
import { market } from "@/locales/ur/market";
import { moderation } from "@/locales/ur/moderation";
import { notifications } from "@/locales/ur/notifications";
import { profile } from "@/locales/ur/profile";
import { projects } from "@/locales/ur/projects";
import { quotations } from "@/locales/ur/quotations";
import { reminders } from "@/locales/ur/reminders";
import { reports } from "@/locales/ur/reports";
import { settings } from "@/locales/ur/settings";
import { support } from "@/locales/ur/support";
import { sync } from "@/locales/ur/sync";
import { verification } from "@/locales/ur/verification";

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

import type { Schemas } from "@/api/types";
import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type ChatRoutes = {
  /** With `userId`, the thread with that user about that subject is found or created. */
  Thread: { threadId: string } | { userId: string; jobId?: string; listingId?: string };
  BlockedUsers: undefined;
  Report: { targetType: Schemas["ReportTargetType"]; targetId: string };
};

export const chatScreens: ScreenRegistry<ChatRoutes> = {
  Thread: { load: () => require("@/screens/chat/ThreadScreen") },
  BlockedUsers: { load: () => require("@/screens/moderation/BlockedUsersScreen") },
  Report: { load: () => require("@/screens/moderation/ReportScreen"), isForm: true },
};

import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type ChatRoutes = {
  /** With `userId`, the thread with that user about that subject is found or created. */
  Thread: { threadId: string } | { userId: string; jobId?: string; listingId?: string };
  BlockedUsers: undefined;
  Report: { targetType: "profile" | "message" | "job" | "listing" | "post" | "review"; targetId: string };
};

export const chatScreens: ScreenRegistry<ChatRoutes> = {};

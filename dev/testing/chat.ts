import type { Schemas } from "@/api/types";

export const THREAD_ID = "thread-1";
export const PEER_ID = "peer-1";

/** Returns a message from the peer whose text is "Message <sequence>". */
export function buildMessage(
  sequence: number,
  overrides: Partial<Schemas["Message"]> = {},
): Schemas["Message"] {
  return {
    id: `message-${sequence}`,
    threadId: THREAD_ID,
    sequence,
    senderId: PEER_ID,
    text: `Message ${sequence}`,
    photoId: null,
    flagged: false,
    flagReason: null,
    sentAt: "2027-03-01T06:00:00Z",
    ...overrides,
  };
}

export function buildThread(overrides: Partial<Schemas["Thread"]> = {}): Schemas["Thread"] {
  return {
    id: THREAD_ID,
    peer: {
      id: PEER_ID,
      name: "Hamza Qureshi",
      role: "freelancer",
      logoId: null,
      cityId: "pk-lahore",
      isIdVerified: false,
      hasStudioBadge: false,
    },
    status: "open",
    subject: null,
    lastMessage: null,
    unreadCount: 0,
    peerReadSequence: 0,
    ...overrides,
  };
}

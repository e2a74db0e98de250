import type { Schemas } from "@/api/types";
import { getLocalDate, type IsoDate } from "@/utils/dates";

export type Message = Schemas["Message"];

/** A message that the server has not acknowledged. */
export interface PendingMessage {
  id: string;
  threadId: string;
  text: string;
  /** The photo on the device. `photoId` is null until it is uploaded. */
  localUri: string | null;
  photoId: string | null;
  createdAt: string;
  /** Set when the message waits for the user to retry or delete it. */
  errorCode: string | null;
}

export type DeliveryStatus = "pending" | "failed" | "sent" | "read";

/** One bubble of a thread, for a stored or a pending message. */
export interface TimelineEntry extends Pick<PendingMessage, "id" | "text" | "photoId"> {
  sentAt: string;
  /** Null for the peer's messages. */
  status: DeliveryStatus | null;
  /** Set only on the peer's messages: the warning is for the receiver. */
  flagReason: Message["flagReason"];
  pending: PendingMessage | null;
  /** Set on the first entry of each day. */
  startsDay: IsoDate | null;
  /** The last of consecutive messages that share one time and status line. */
  endsGroup: boolean;
}

interface TimelineInput {
  messages: readonly Message[];
  pendingMessages: readonly PendingMessage[];
  userId: string;
  peerReadSequence: number;
  timeZone: string;
}

type UngroupedEntry = Omit<TimelineEntry, "startsDay" | "endsGroup">;

const GROUP_INTERVAL_MS = 5 * 60_000;

/** Returns each message once, in sequence order. */
export function mergeMessages(current: readonly Message[], incoming: readonly Message[]): Message[] {
  const messagesBySequence = new Map([...current, ...incoming].map((message) => [message.sequence, message]));
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Returns the last sequence up to which the sorted `messages` have no gap, counting from `firstSequence`. */
export function findContiguousEnd(messages: readonly Message[], firstSequence: number): number {
  return messages.reduce((end, { sequence }) => (sequence === end + 1 ? sequence : end), firstSequence - 1);
}

export function getDeliveryStatus(message: Message, peerReadSequence: number): DeliveryStatus {
  return message.sequence <= peerReadSequence ? "read" : "sent";
}

/** Returns the stored messages and then the pending ones, oldest first. */
export function buildTimeline(input: TimelineInput): TimelineEntry[] {
  const storedIds = new Set(input.messages.map(({ id }) => id));
  const entries = [
    ...input.messages.map((message) => convertMessage(message, input)),
    ...input.pendingMessages.filter(({ id }) => !storedIds.has(id)).map(convertPendingMessage),
  ];
  const dates = entries.map(({ sentAt }) => getLocalDate(sentAt, input.timeZone));
  return entries.map((entry, index) => ({
    ...entry,
    startsDay: dates[index] === dates[index - 1] ? null : (dates[index] ?? null),
    endsGroup: dates[index] !== dates[index + 1] || !isSameGroup(entry, entries[index + 1]),
  }));
}

function convertMessage(message: Message, { userId, peerReadSequence }: TimelineInput): UngroupedEntry {
  const { id, text, photoId, sentAt } = message;
  const isOwn = message.senderId === userId;
  const status = isOwn ? getDeliveryStatus(message, peerReadSequence) : null;
  return { id, text, photoId, sentAt, status, flagReason: isOwn ? null : message.flagReason, pending: null };
}

function convertPendingMessage(pending: PendingMessage): UngroupedEntry {
  const { id, text, photoId, createdAt } = pending;
  const status = pending.errorCode ? "failed" : "pending";
  return { id, text, photoId, sentAt: createdAt, status, flagReason: null, pending };
}

function isSameGroup(entry: UngroupedEntry, next: UngroupedEntry | undefined): boolean {
  if (next?.status !== entry.status || entry.status === "failed") return false;
  return Date.parse(next.sentAt) - Date.parse(entry.sentAt) < GROUP_INTERVAL_MS;
}

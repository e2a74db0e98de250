import { buildMessage, THREAD_ID } from "@/dev/testing/chat";
import {
  buildTimeline,
  findContiguousEnd,
  mergeMessages,
  type Message,
  type PendingMessage,
} from "@/utils/messages";

const USER_ID = "user-1";

function buildEntries(messages: Message[], pendingMessages: PendingMessage[] = []) {
  return buildTimeline({
    messages,
    pendingMessages,
    userId: USER_ID,
    peerReadSequence: 1,
    timeZone: "Asia/Karachi",
  });
}

test("merges overlapping messages once each, in order", () => {
  const merged = mergeMessages(
    [buildMessage(1), buildMessage(4)],
    [2, 3, 4].map((sequence) => buildMessage(sequence)),
  );

  expect(merged.map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4]);
});

test("ends the contiguous range before a gap", () => {
  expect(
    findContiguousEnd(
      [2, 5, 6, 8].map((sequence) => buildMessage(sequence)),
      5,
    ),
  ).toBe(6);
});

test("marks own messages as read up to the peer's position", () => {
  const entries = buildEntries([1, 2].map((sequence) => buildMessage(sequence, { senderId: USER_ID })));

  expect(entries.map(({ status }) => status)).toEqual(["read", "sent"]);
});

test("does not warn the sender of a flagged message", () => {
  const [entry] = buildEntries([buildMessage(1, { senderId: USER_ID, flagReason: "code_request" })]);

  expect(entry?.flagReason).toBeNull();
});

test("shows a stored message once while its pending copy still exists", () => {
  const stored = buildMessage(1, { senderId: USER_ID });
  const pending = {
    id: stored.id,
    threadId: THREAD_ID,
    text: stored.text,
    localUri: null,
    photoId: null,
    createdAt: stored.sentAt,
    errorCode: null,
  };

  expect(buildEntries([stored], [pending])).toHaveLength(1);
});

test("starts a day at local midnight", () => {
  const times = ["2027-03-01T18:00:00Z", "2027-03-01T18:59:00Z", "2027-03-01T19:00:00Z"];

  const entries = buildEntries(times.map((sentAt, index) => buildMessage(index + 1, { sentAt })));

  expect(entries.map(({ startsDay }) => startsDay)).toEqual(["2027-03-01", null, "2027-03-02"]);
});

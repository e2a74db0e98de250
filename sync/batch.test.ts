import { MAX_BATCH_PAYLOAD_BYTES, selectBatch } from "@/sync/batch";
import type { OutboxOp } from "@/sync/types";

function buildOperation(recordId: string, overrides: Partial<OutboxOp> = {}): OutboxOp {
  const defaults = {
    entity: "client",
    op: "delete",
    payload: null,
    updatedAt: "",
    dependsOn: [],
    byteCount: 10,
    rejection: null,
  };
  return { ...defaults, id: recordId, recordId, ...overrides } as OutboxOp;
}

function selectIds(operations: OutboxOp[], localOnlyIds: string[] = [], maxSize = 200): string[] {
  return selectBatch(operations, new Set(localOnlyIds), maxSize).map(({ id }) => id);
}

const REJECTED = { rejection: { code: "invalid_input", fields: [] } };

test("is bounded by count", () => {
  expect(selectIds([buildOperation("a"), buildOperation("b")], [], 1)).toEqual(["a"]);
});

test("is bounded by bytes, and always takes the first operation", () => {
  expect(
    selectIds([buildOperation("a", { byteCount: MAX_BATCH_PAYLOAD_BYTES + 1 }), buildOperation("b")]),
  ).toEqual(["a"]);
});

test("sends a dependent operation with the one that creates its dependency", () => {
  expect(selectIds([buildOperation("a"), buildOperation("b", { dependsOn: ["a"] })], ["a"])).toEqual([
    "a",
    "b",
  ]);
});

test("a rejected creation holds back only its dependents", () => {
  const operations = [
    buildOperation("a", REJECTED),
    buildOperation("b", { dependsOn: ["a"] }),
    buildOperation("c"),
  ];

  expect(selectIds(operations, ["a"])).toEqual(["c"]);
});

test("a rejected edit of a record that the server has holds back nothing", () => {
  expect(selectIds([buildOperation("a", REJECTED), buildOperation("b", { dependsOn: ["a"] })])).toEqual([
    "b",
  ]);
});

test("a later operation on a record does not overtake one that waits", () => {
  const operations = [buildOperation("b", { dependsOn: ["a"] }), buildOperation("b", { id: "b2" })];

  expect(selectIds(operations, ["a"])).toEqual([]);
});

import { groupBySection, moveItem } from "@/utils/checklists";

/** Each id starts with the name of its section. */
function buildItems(...ids: string[]): { id: string; section: string }[] {
  return ids.map((id) => ({ id, section: id.charAt(0) }));
}

test("an item added last is shown with its section", () => {
  expect(groupBySection(buildItems("a1", "b1", "a2")).flat()).toEqual(buildItems("a1", "a2", "b1"));
});

test("an item moves within its section", () => {
  expect(moveItem(buildItems("a1", "a2", "b1"), "a2", -1)).toEqual(buildItems("a2", "a1", "b1"));
});

test("an item at the edge of its section moves the section", () => {
  expect(moveItem(buildItems("a1", "a2", "b1"), "a2", 1)).toEqual(buildItems("b1", "a1", "a2"));
});

test("the first item does not move up", () => {
  expect(moveItem(buildItems("a1", "b1"), "a1", -1)).toEqual(buildItems("a1", "b1"));
});

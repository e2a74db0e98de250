import type { ClientSummary } from "@/sync/khataQueries";
import { searchClients, sortClients } from "@/utils/clientList";

function buildSummary(name: string, amount: number, phone: string | null = null): ClientSummary {
  const balances = amount === 0 ? [] : [{ currency: "PKR" as const, amount }];
  return { id: name, name, phone, isArchived: false, lastDate: null, balances };
}

const CLIENTS = [
  buildSummary("Ali", 0),
  buildSummary("علی", -500),
  buildSummary("Zara", 900, "+923012345678"),
];

test("sorts pending first, then advances, then settled clients", () => {
  expect(sortClients(CLIENTS, "balance").map(({ name }) => name)).toEqual(["Zara", "علی", "Ali"]);
});

test.each([
  ["zAR", "Zara"],
  ["0301 234", "Zara"],
  ["۰۳۰۱", "Zara"],
  ["علي", "علی"],
])("the search %s finds %s", (query, expectedName) => {
  expect(searchClients(CLIENTS, query).map(({ name }) => name)).toEqual([expectedName]);
});

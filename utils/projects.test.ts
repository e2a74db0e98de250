import { buildLedgerEntry } from "@/dev/testing/khata";
import { buildCrewMember, buildProject, buildProjectEvent, PROJECT_ID } from "@/dev/testing/projects";
import {
  compareByUpcomingDate,
  computeProgress,
  computeProjectMoney,
  listUnfilledRoles,
} from "@/utils/projects";

const NOW = Date.parse("2027-03-11T00:00:00Z");
const NO_COUNTS = { itemCount: 0, doneCount: 0, deliverableCount: 0, handedOverCount: 0 };
const CHARGE = buildLedgerEntry({ projectId: PROJECT_ID, amount: 100_000 });

test("progress is the mean of ended events, ticks and handovers", () => {
  const events = [buildProjectEvent({ endsAt: "2027-03-10T18:00:00Z" }), buildProjectEvent()];
  const counts = { itemCount: 10, doneCount: 7, deliverableCount: 4, handedOverCount: 0 };

  expect(computeProgress(events, counts, NOW)).toBe(40);
});

test("progress omits a kind that the project does not have", () => {
  expect(computeProgress([], { ...NO_COUNTS, itemCount: 2, doneCount: 2 }, NOW)).toBe(100);
});

test("an empty project has no progress", () => {
  expect(computeProgress([], NO_COUNTS, NOW)).toBe(0);
});

test("each crew member fills one opening of the same role", () => {
  const crew = [buildCrewMember({ role: "photographer" }), buildCrewMember({ role: "event_crew" })];

  const roles = listUnfilledRoles({ neededRoles: ["photographer", "photographer", "drone_operator"], crew });

  expect(roles).toEqual(["photographer", "drone_operator"]);
});

test("the margin is the charges less the crew's fees in the project's currency", () => {
  const crew = [buildCrewMember({ fee: 30_000 }), buildCrewMember({ fee: 500, currency: "AED" })];
  const project = buildProject({ events: [buildProjectEvent({ crew })] });

  expect(computeProjectMoney({ project, clientEntries: [CHARGE] })).toMatchObject({
    crewCost: 30_000,
    margin: 70_000,
  });
});

test("a payment without a project lowers what is pending", () => {
  const clientEntries = [CHARGE, buildLedgerEntry({ type: "received", amount: 40_000 })];

  expect(computeProjectMoney({ project: buildProject(), clientEntries })).toMatchObject({
    received: 40_000,
    pending: 60_000,
  });
});

test("the client's other charges are not pending in this project", () => {
  const clientEntries = [CHARGE, buildLedgerEntry({ amount: 40_000 })];

  expect(computeProjectMoney({ project: buildProject(), clientEntries }).pending).toBe(100_000);
});

test("upcoming dates sort soonest first, before past dates latest first", () => {
  const dates = ["2027-01-01", "2027-05-01", "2027-02-01", "2027-03-10"];

  dates.sort((first, second) => compareByUpcomingDate(first, second, "2027-03-10"));

  expect(dates).toEqual(["2027-03-10", "2027-05-01", "2027-02-01", "2027-01-01"]);
});

import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildAccount } from "@/dev/testing/accounts";
import { renderScreen } from "@/dev/testing/renderScreen";
import { TestApi } from "@/dev/testing/testApi";
import { applyMarks, type Availability, listMarkableDates } from "@/utils/availability";
import { formatDate } from "@/utils/dateFormat";
import { addMonths, getMonthStart, getToday } from "@/utils/dates";

const today = getToday("Asia/Karachi");
const firstDate = addMonths(getMonthStart(today), 1);

function createApi(initial: Partial<Availability> = {}): TestApi {
  let stored: Availability = { availableDates: [], busyDates: [], bookedDates: [], ...initial };
  return new TestApi()
    .handle("get", "/me/availability", () => stored)
    .handle("patch", "/me/availability", ({ body }) => {
      stored = applyMarks(stored, body);
    });
}

async function openNextMonth(api: TestApi): Promise<void> {
  await renderScreen("Availability", undefined, { api, account: buildAccount({ role: "freelancer" }) });
  await userEvent.press(await screen.findByRole("button", { name: "Next month" }));
}

function findFirstDay(state: string): ReturnType<typeof screen.findByRole> {
  return screen.findByRole("button", { name: `${formatDate(firstDate, "long")} · ${state}` });
}

test("shows quick taps at once and saves them in order", async () => {
  const api = createApi();
  const respond = api.delay("patch", "/me/availability");
  await openNextMonth(api);

  await userEvent.press(await findFirstDay("Not marked"));
  await userEvent.press(await findFirstDay("Available"));
  await findFirstDay("Busy");
  await act(async () => respond());

  await waitFor(() =>
    expect(api.getRequests("patch", "/me/availability").map(({ body }) => body.state)).toEqual([
      "available",
      "busy",
    ]),
  );
});

test("reverts a mark that could not be saved, and says so", async () => {
  await openNextMonth(createApi().disconnect("patch", "/me/availability"));

  await userEvent.press(await findFirstDay("Not marked"));

  expect(await screen.findByText(/Can’t reach Lamha/)).toBeOnTheScreen();
  expect(await findFirstDay("Not marked")).toBeOnTheScreen();
});

test("marks a whole month except its booked days", async () => {
  const api = createApi({ bookedDates: [firstDate] });
  await openNextMonth(api);

  await userEvent.press(screen.getByRole("button", { name: "Available all month" }));

  await screen.findByText(/days updated/);
  expect(api.getRequests("patch", "/me/availability")[0].body.dates).toEqual(
    listMarkableDates(firstDate, today).slice(1),
  );
});

test("undo restores the marks that a bulk action replaced", async () => {
  await openNextMonth(createApi({ busyDates: [firstDate] }));
  await userEvent.press(screen.getByRole("button", { name: "Available all month" }));

  await userEvent.press(await screen.findByRole("button", { name: "Undo" }));

  expect(await findFirstDay("Busy")).toBeOnTheScreen();
});

import { screen, userEvent, waitFor } from "@testing-library/react-native";

import type { HireRequest } from "@/api/hireRequests";
import { buildAccount } from "@/dev/testing/accounts";
import { renderScreen } from "@/dev/testing/renderScreen";
import { TestApi } from "@/dev/testing/testApi";

const account = buildAccount({ role: "freelancer" });
const summary = { logoId: null, cityId: "pk-lahore", isIdVerified: false, hasStudioBadge: false };
const event = { name: "Mehndi", date: "2099-04-05", startTime: "18:00", endTime: "22:00", venue: "" };
const request: HireRequest = {
  id: "request",
  sender: { ...summary, id: "studio", name: "Noor Films", role: "studio" },
  recipient: { ...summary, id: account.id, name: account.name, role: "freelancer" },
  event,
  timeZone: "Asia/Karachi",
  projectEventId: null,
  role: "photographer",
  fee: 18_000,
  currency: "PKR",
  message: "",
  status: "sent",
  bookingId: null,
  createdAt: "2027-03-01T06:00:00Z",
};

test("names the clashing booking and then accepts anyway", async () => {
  const details = { clashes: [{ type: "own", title: "Hira & Omar", event }] };
  const api = new TestApi()
    .handle("get", "/hire-requests/{id}", () => request)
    .fail("post", "/hire-requests/{id}/accept", 409, { code: "booking_clash", details });
  await renderScreen("HireRequest", { hireRequestId: request.id }, { api, account });

  await userEvent.press(await screen.findByRole("button", { name: "Accept" }));
  await screen.findByText(/Hira & Omar/);
  await userEvent.press(screen.getByRole("button", { name: "Save anyway" }));

  await waitFor(() =>
    expect(api.getRequests("post", "/hire-requests/{id}/accept").map(({ body }) => body.saveAnyway)).toEqual([
      false,
      true,
    ]),
  );
});

test("offers no answer to an expired request", async () => {
  const api = new TestApi().handle("get", "/hire-requests/{id}", () => ({ ...request, status: "expired" }));
  await renderScreen("HireRequest", { hireRequestId: request.id }, { api, account });

  await screen.findByText("Expired");

  expect(screen.queryByRole("button", { name: "Accept" })).toBeNull();
});

import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { renderScreen } from "@/dev/testing/renderScreen";
import { TestApi } from "@/dev/testing/testApi";
import { createTestServices, type TestServices } from "@/dev/testing/testServices";
import type { PermissionStatus } from "@/services/types";

async function renderSearch(permission: PermissionStatus): Promise<{ api: TestApi; services: TestServices }> {
  const api = new TestApi().handle("get", "/crew", () => ({ items: [], nextCursor: null }));
  const services = createTestServices(api);
  services.location.getPermission.mockResolvedValue(permission);
  services.location.getPosition.mockResolvedValue(
    permission === "denied" ? "denied" : { lat: 31.5234, lng: 74.3467 },
  );
  return renderScreen("Hire", undefined, { api, services });
}

function getLastQuery(api: TestApi): Record<string, string> | undefined {
  return api.getRequests("get", "/crew").at(-1)?.query;
}

test("searches around the rounded position when location is allowed", async () => {
  const { api } = await renderSearch("granted");

  await waitFor(() =>
    expect(getLastQuery(api)).toMatchObject({ lat: "31.52", lng: "74.35", radiusKm: "25" }),
  );
});

test("explains before the system asks for location", async () => {
  const { services } = await renderSearch("undetermined");

  await userEvent.press(await screen.findByRole("button", { name: "Show nearest to me" }));

  expect(await screen.findByText("Use your location?")).toBeOnTheScreen();
  expect(services.location.getPosition).not.toHaveBeenCalled();
});

test("keeps the exact city match when location is denied", async () => {
  const { api } = await renderSearch("denied");

  await userEvent.press(await screen.findByRole("button", { name: "Lahore" }));
  await userEvent.press(await screen.findByRole("radio", { name: "10 km" }));

  expect(await screen.findByText("Location access is off")).toBeOnTheScreen();
  expect(getLastQuery(api)).toEqual({ cityId: "pk-lahore", isSaved: "false" });
});

test("says that nobody is free when Free Crew finds no one", async () => {
  await renderSearch("denied");

  await userEvent.press(await screen.findByRole("switch"));

  expect(await screen.findByText("Nobody is free that day")).toBeOnTheScreen();
});

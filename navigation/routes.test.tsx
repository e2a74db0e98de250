import { screen } from "@testing-library/react-native";

import { renderScreen } from "@/dev/testing/renderScreen";
import { createSyncedServices } from "@/dev/testing/syncedServices";
import { featureScreens } from "@/navigation/routes";

const MISSING_ID = "00000000-0000-4000-8000-00000000dead";
const RECORD_NAMES =
  "agreement booking checklist client clientBooking event gear hireRequest item job listing post project quotation seller target thread ticket user";

// Every required parameter of any route. The server and the cache have none of these records.
const params = {
  ...Object.fromEntries(RECORD_NAMES.split(" ").map((name) => [`${name}Id`, MISSING_ID])),
  event: { date: "2030-03-10" },
  type: "charge",
  targetType: "profile",
};
const kindsByRoute = { ChangeContact: "phone", VerificationForm: "identity" };

test.each(["Home", "Hire", "Chat", "Market", "Business", ...Object.keys(featureScreens)])(
  "%s renders when its records are missing",
  async (route) => {
    await renderScreen(
      route,
      { ...params, kind: kindsByRoute[route] },
      { services: await createSyncedServices({}) },
    );

    await screen.findAllByRole("button");
    expect(screen.queryByText("Your saved records are safe.")).toBeNull();
  },
);

import { screen } from "@testing-library/react-native";
import { i18n } from "@/locales/i18n";
import { renderScreen } from "./renderScreen";

test("opens a tab for the default account", async () => {
  await renderScreen("Business");

  expect(await screen.findByRole("tab", { name: "Business", selected: true })).toBeVisible();
});

test("opens a route with its params when nobody is signed in", async () => {
  await renderScreen(
    "VerifyCode",
    { identifier: "sana@example.com", country: "PK", resendAfterSeconds: 30 },
    { account: null },
  );

  expect(await screen.findByText(/sana@example.com/)).toBeVisible();
});

test("renders in the given language", async () => {
  await renderScreen("Home", undefined, { language: "ur" });

  expect(await screen.findByRole("tab", { name: i18n.t("common.tabs.Home", { lng: "ur" }) })).toBeVisible();
});

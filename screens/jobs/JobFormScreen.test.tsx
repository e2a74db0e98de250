import { screen, userEvent } from "@testing-library/react-native";

import { renderScreen } from "@/dev/testing/renderScreen";
import { TestApi } from "@/dev/testing/testApi";
import { i18n } from "@/locales/i18n";

const prefill = {
  title: "Hira & Omar",
  role: "photographer",
  event: { name: "Mehndi", date: "2099-03-10" },
} as const;

async function publishJob(api: TestApi, pay: string): Promise<void> {
  await renderScreen("JobForm", { prefill }, { api });
  await userEvent.paste(await screen.findByLabelText("Pay per person, per event"), pay);
  await userEvent.press(screen.getByRole("button", { name: "Publish job" }));
}

test("refuses a pay that is not an amount", async () => {
  await publishJob(new TestApi(), "plenty");

  expect(await screen.findByText(i18n.t("common.errors.invalid_amount"))).toBeVisible();
});

test("shows the server's error beside the event's date", async () => {
  const fields = [{ field: "events.0.event.date", code: "job_event_ended" }];

  await publishJob(new TestApi().fail("put", "/jobs/{id}", 422, { fields }), "15k");

  // Once under the field, and once above the submit button.
  expect(await screen.findAllByText(i18n.t("jobs.errors.job_event_ended"))).toHaveLength(2);
});

test("keeps what was typed when the server is unavailable", async () => {
  await publishJob(new TestApi().fail("put", "/jobs/{id}", 503), "15k");

  expect(await screen.findByText(i18n.t("common.errors.internal"))).toBeVisible();
  expect(screen.getByLabelText("Pay per person, per event")).toHaveDisplayValue("15k");
});

import { screen, userEvent } from "@testing-library/react-native";

import { renderScreen } from "@/dev/testing/renderScreen";
import { TestApi } from "@/dev/testing/testApi";

async function publishPresets(previewUrl: string, price: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText("Title"), "Mehndi presets");
  await userEvent.press(screen.getByRole("radio", { name: "Presets" }));
  await userEvent.paste(screen.getByLabelText("Preview link"), previewUrl);
  await userEvent.paste(screen.getByLabelText("Price"), price);
  await userEvent.press(screen.getByRole("button", { name: "Publish" }));
}

test("refuses a preview link that is not https", async () => {
  await renderScreen("ListingForm", { kind: "digital" });

  await publishPresets("http://example.com", "2500");

  expect(await screen.findByText("Use a website link that starts with https://")).toBeVisible();
});

test("refuses a negative price", async () => {
  await renderScreen("ListingForm", { kind: "digital" });

  await publishPresets("https://example.com", "-5");

  expect(await screen.findByText("Enter a whole amount, like 15000, 15k or 1.5 lakh.")).toBeVisible();
});

test("keeps the input when the server is unavailable", async () => {
  const api = new TestApi().fail("put", "/listings/{id}", 503);
  await renderScreen("ListingForm", { kind: "digital" }, { api });

  await publishPresets("https://example.com", "2500");

  expect(await screen.findByText(/Lamha is having trouble/)).toBeVisible();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Mehndi presets");
});

import { screen, userEvent } from "@testing-library/react-native";

import { renderScreen } from "@/dev/testing/renderScreen";
import { TestApi } from "@/dev/testing/testApi";

async function submitPhoneNumber(api: TestApi) {
  await renderScreen("SignIn", undefined, { account: null, api });
  await userEvent.paste(await screen.findByLabelText("Phone number"), "0301 2345678");
  await userEvent.press(screen.getByRole("button", { name: "Send code" }));
}

test("asks for the code after sending it", async () => {
  const response = { identifier: "+923012345678", resendAfterSeconds: 30 };
  await submitPhoneNumber(new TestApi().handle("post", "/auth/request", () => response));

  expect(await screen.findByText(/\+923012345678/)).toBeVisible();
});

test("shows a retry message when the server is unreachable", async () => {
  await submitPhoneNumber(new TestApi().disconnect("post", "/auth/request"));

  expect(await screen.findByText("Can’t reach Lamha. Check your connection and try again.")).toBeVisible();
});

test("keeps the number after the server refuses it", async () => {
  const fields = [{ field: "identifier", code: "invalid" }];
  await submitPhoneNumber(new TestApi().fail("post", "/auth/request", 422, { fields }));

  await screen.findByText("This doesn’t look right. Please check it.");
  expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("0301 2345678");
});

test("offers only e-mail when the server cannot send SMS", async () => {
  const api = new TestApi().handle("get", "/auth/methods", () => ({ isSmsAvailable: false }));
  await renderScreen("SignIn", undefined, { account: null, api });

  await screen.findByLabelText("E-mail address");
  expect(screen.queryByRole("button", { name: "Use phone number instead" })).toBeNull();
});

test("turns the layout right to left when Urdu is chosen", async () => {
  const { services } = await renderScreen("SignIn", undefined, { account: null });

  await userEvent.press(await screen.findByRole("radio", { name: "اردو" }));

  await screen.findByRole("button", { name: "کوڈ بھیجیں" });
  expect(services.system.applyLayoutDirection).toHaveBeenLastCalledWith("rtl");
});

import { screen, userEvent } from "@testing-library/react-native";

import { renderScreen } from "@/dev/testing/renderScreen";
import { TestApi } from "@/dev/testing/testApi";

const params = { identifier: "+918123456789", country: "IN", resendAfterSeconds: 0 } as const;

async function enterRefusedCode(code: string) {
  const api = new TestApi().fail("post", "/auth/verify", 422, { code: "wrong_or_expired_code" });
  await renderScreen("VerifyCode", params, { account: null, api });
  await userEvent.paste(await screen.findByLabelText("6-digit code"), code);
  return api;
}

test("shows that a refused code is wrong or expired", async () => {
  await enterRefusedCode("123456");

  expect(await screen.findByText("Wrong or expired code.")).toBeVisible();
});

test("sends a code typed in Devanagari as ASCII digits", async () => {
  const api = await enterRefusedCode("१२३४५६");

  await screen.findByText("Wrong or expired code.");
  expect(api.getRequests("post", "/auth/verify").map(({ body }) => body.code)).toEqual(["123456"]);
});

test("requests a new code for the same number", async () => {
  const api = new TestApi().handle("post", "/auth/request", ({ body }) => ({
    identifier: body.identifier,
    resendAfterSeconds: 30,
  }));
  await renderScreen("VerifyCode", params, { account: null, api });

  await userEvent.press(await screen.findByRole("button", { name: "Send a new code" }));

  await screen.findByText("A new code is on its way.");
  expect(api.getRequests("post", "/auth/request")[0].body.identifier).toBe(params.identifier);
});

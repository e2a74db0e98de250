import { screen, userEvent } from "@testing-library/react-native";

import { buildAccount } from "@/dev/testing/accounts";
import { renderScreen } from "@/dev/testing/renderScreen";
import { TestApi } from "@/dev/testing/testApi";

test("shows a refused IBAN beside its field, and keeps it", async () => {
  const api = new TestApi().fail("put", "/me/payment-details", 422, {
    fields: [{ field: "iban", code: "invalid" }],
  });
  await renderScreen("PaymentDetails", undefined, { api });

  await userEvent.paste(await screen.findByLabelText("IBAN"), "PK00SCBL01");
  await userEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findAllByText("This doesn’t look right. Please check it.")).not.toHaveLength(0);
  expect(screen.getByLabelText("IBAN")).toHaveDisplayValue("PK00 SCBL 01");
});

test("asks for a UPI ID instead of an IBAN in India", async () => {
  await renderScreen("PaymentDetails", undefined, { account: buildAccount({ country: "IN" }) });

  expect(await screen.findByLabelText("UPI ID")).toBeVisible();
  expect(screen.queryByLabelText("IBAN")).toBeNull();
});

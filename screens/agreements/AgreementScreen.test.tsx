import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildAgreement } from "@/dev/testing/agreements";
import { renderScreen } from "@/dev/testing/renderScreen";
import { TestApi } from "@/dev/testing/testApi";
import { TEST_SIGNATURE } from "@/dev/testing/TestSignaturePad";

const PARAMS = { agreementId: "agreement-1" };

function createApi(overrides: Parameters<typeof buildAgreement>[0] = {}): TestApi {
  return new TestApi().handle("get", "/agreements/{id}", () => buildAgreement(overrides));
}

test("offers no link while a placeholder is unfilled", async () => {
  const api = createApi({ body: "The fee is {{fee}}.", unfilledPlaceholders: ["fee"] });

  await renderScreen("Agreement", PARAMS, { api });

  expect(await screen.findByText("The fee is [Fee].")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Share link" })).toBeNull();
});

test("offers no link for an imported copy", async () => {
  await renderScreen("Agreement", PARAMS, { api: createApi({ status: "sent", isImported: true }) });

  expect(await screen.findByRole("button", { name: "Share PDF" })).toBeVisible();
  expect(screen.queryByRole("button", { name: "Share link" })).toBeNull();
});

test("refuses an empty signature", async () => {
  await renderScreen("AgreementSigning", PARAMS, { api: createApi() });

  await userEvent.press(await screen.findByRole("button", { name: "Agree and sign" }));

  expect(await screen.findByText("Draw your signature in the box.")).toBeVisible();
});

test("sends the signature with the version that was read", async () => {
  const api = createApi().handle("post", "/agreements/{id}/signature", () => buildAgreement());
  await renderScreen("AgreementSigning", PARAMS, { api });

  await userEvent.press(await screen.findByTestId("signature-pad"));
  await userEvent.press(screen.getByRole("button", { name: "Agree and sign" }));

  await waitFor(() =>
    expect(api.getRequests("post", "/agreements/{id}/signature")[0]?.body).toEqual({
      signerName: "Omar Siddiqui",
      signature: TEST_SIGNATURE,
      updatedAt: buildAgreement().updatedAt,
    }),
  );
});

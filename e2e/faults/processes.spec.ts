import { expect } from "@playwright/test";
import { createAccount, createApiClient, readData } from "@/e2e/support/api";
import { test } from "./fixtures";

test("an acknowledged write survives a killed server", async ({ startProcess }) => {
  const firstServer = await startProcess();
  const { api, token } = await createAccount({ role: "studio" }, firstServer.url);
  await api.PATCH("/me/preferences", { body: { language: "hi" } });

  await firstServer.stop("SIGKILL");
  const secondServer = await startProcess();

  const account = await readData(createApiClient(token, secondServer.url).GET("/me"));
  expect(account.language).toBe("hi");
});

test("signing out on one process revokes the token on another", async ({ startProcess }) => {
  const firstServer = await startProcess();
  const secondServer = await startProcess();
  const { api, token } = await createAccount({ role: "studio" }, firstServer.url);
  const secondApi = createApiClient(token, secondServer.url);
  await secondApi.GET("/me");

  await api.POST("/auth/sign-out");

  await expect(secondApi.GET("/me")).rejects.toThrow("returned 401");
});

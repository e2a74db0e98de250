export {
  createAccount,
  createAccountWithoutProfile,
  createApiClient,
  readData,
  readSentCode,
  signInDemoAccount,
} from "./api";
export type { ApiClient, DemoKey, TestAccount } from "./api";
export { getSharedItems, openRoute } from "./app";
export { expect, test } from "./fixtures";
export type { Phone } from "./phone";
export { getApiUrl } from "./urls";

import createClient, { type Client } from "openapi-fetch";
import type { paths } from "@/api/schema";
import type { Session } from "@/stores/auth";
import { getApiUrl } from "./urls";

export type ApiClient = Client<paths>;
export type DemoKey = "lahore-studio" | "lahore-freelancer" | "jaipur-studio" | "jaipur-freelancer";

export interface TestAccount extends Session {
  api: ApiClient;
}

export interface NewAccount {
  role: "studio" | "freelancer";
  name?: string;
  cityId?: string;
  roles?: Session["user"]["roles"];
}

async function fetchOrThrow(request: Request): Promise<Response> {
  const response = await fetch(request);
  if (response.ok) return response;
  throw new Error(`${request.method} ${request.url} returned ${response.status}: ${await response.text()}`);
}

/** Returns a typed client whose requests reject on a status other than 2xx. */
export function createApiClient(token?: string, baseUrl: string = getApiUrl()): ApiClient {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return createClient<paths>({ baseUrl, headers, fetch: fetchOrThrow });
}

/** Unwraps the body of a response from `ApiClient`. */
export async function readData<Data>(result: Promise<{ data?: Data }>): Promise<Data> {
  return (await result).data as Data;
}

async function requestSession(
  path: string,
  body: object,
  baseUrl: string = getApiUrl(),
): Promise<TestAccount> {
  const init = {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  };
  const response = await fetchOrThrow(new Request(baseUrl + path, init));
  const { token, user }: Session = await response.json();
  return { token, user, api: createApiClient(token, baseUrl) };
}

/** Creates a user with a complete profile and no records, in Lahore by default. */
export function createAccount(account: NewAccount, baseUrl?: string): Promise<TestAccount> {
  const name = account.role === "studio" ? "Gulmohar Films" : "Sana Qureshi";
  return requestSession("/dev/accounts", { name, cityId: "pk-lahore", ...account }, baseUrl);
}

/** Every test shares the demo accounts, so a test that writes uses `createAccount` instead. */
export function signInDemoAccount(key: DemoKey, baseUrl?: string): Promise<TestAccount> {
  return requestSession("/dev/sign-in", { key }, baseUrl);
}

/** Returns the latest code sent to a phone number or e-mail address. */
export async function readSentCode(identifier: string, baseUrl: string = getApiUrl()): Promise<string> {
  const url = `${baseUrl}/dev/codes?${new URLSearchParams({ identifier })}`;
  const { code }: { code: string } = await (await fetchOrThrow(new Request(url))).json();
  return code;
}

/** Signs in with a new e-mail address, as a user who has not yet chosen a role. */
export async function createAccountWithoutProfile(baseUrl?: string): Promise<TestAccount> {
  const identifier = `${crypto.randomUUID()}@example.com`;
  await createApiClient(undefined, baseUrl).POST("/auth/request", {
    body: { identifier, country: "PK", language: "en" },
  });
  const code = await readSentCode(identifier, baseUrl);
  return requestSession("/auth/verify", { identifier, code, language: "en" }, baseUrl);
}

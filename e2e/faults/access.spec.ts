import { isDeepStrictEqual } from "node:util";
import { expect } from "@playwright/test";
import type { Client } from "pg";
import { createAccount, createAccountWithoutProfile } from "@/e2e/support/api";
import { ACCESS_RULES, type CallerKind, type Outcome } from "./accessRules";
import { createMissingRecords, loadRecord, loadValidValues } from "./lib/demoRecords";
import { test } from "./lib/fixtures";
import { OPERATIONS } from "./lib/operations";
import { sendRequest } from "./lib/requests";

const EMPTY_PAGE = JSON.stringify({ items: [], nextCursor: null });

async function createToken(kind: CallerKind, baseUrl: string, database: Client): Promise<string | undefined> {
  if (kind === "anonymous") return undefined;
  if (kind === "client") return (await createAccountWithoutProfile(baseUrl)).token;
  const { token, user } = await createAccount({ role: "studio" }, baseUrl);
  if (kind === "suspended")
    await database.query("UPDATE users SET suspended_at = now() WHERE id = $1", [user.id]);
  return token;
}

function matchesOutcome(
  expected: Outcome,
  status: number,
  text: string,
  isRecordUnchanged: boolean,
): boolean {
  switch (expected) {
    case "allowed":
      // A 409 or 422 comes from a business rule, after the access check has passed.
      return status < 300 || status === 409 || status === 422;
    case "ignored":
      return (status === 204 || text === EMPTY_PAGE) && isRecordUnchanged;
    case "invalid":
      return status === 422 && isRecordUnchanged;
    case "denied":
      return (status === 403 || status === 404) && isRecordUnchanged;
    case "unauthenticated":
      return status === 401 && isRecordUnchanged;
  }
}

test("every operation has an access rule", () => {
  expect(Object.keys(ACCESS_RULES).sort()).toEqual(OPERATIONS.map(({ name }) => name).sort());
});

for (const kind of ["anonymous", "otherStudio", "client", "suspended"] as const) {
  test(`every operation follows its rule for the caller ${kind}`, async ({ startProcess, database }) => {
    const { url } = await startProcess();
    await createMissingRecords(database, url);
    const violations: string[] = [];

    for (const operation of OPERATIONS) {
      const expected = ACCESS_RULES[operation.name]?.[kind];
      if (!expected) continue;
      await database.query("DELETE FROM rate_limits");
      // A new account each time, because an operation can end the session or change the role.
      const caller = { baseUrl: url, token: await createToken(kind, url, database) };
      const record = await loadRecord(database, operation);

      const { status, text } = await sendRequest(
        caller,
        operation,
        await loadValidValues(database, operation),
      );

      const isRecordUnchanged = isDeepStrictEqual(await loadRecord(database, operation), record);
      if (!matchesOutcome(expected, status, text, isRecordUnchanged))
        violations.push(`${operation.name}: expected ${expected}, got ${status} ${text.slice(0, 200)}`);
    }

    expect(violations).toEqual([]);
  });
}

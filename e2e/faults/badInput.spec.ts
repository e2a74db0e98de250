import fs from "node:fs";
import { expect } from "@playwright/test";
import fc from "fast-check";
import type { Client } from "pg";
import { createAccount, signInDemoAccount } from "@/e2e/support/api";
import { type Field, listBadValues, listFields, OVERLONG_ARRAY_LENGTH } from "./lib/badValues";
import { createMissingRecords, loadValidValues, OWNER } from "./lib/demoRecords";
import { test } from "./lib/fixtures";
import { buildObjectSchema, type Operation, OPERATIONS, resolveSchema, type Schema } from "./lib/operations";
import { buildValue, type Caller, type FieldValues, sendRequest } from "./lib/requests";

const SEED = Number(process.env.FAULTS_SEED ?? 1);
const COMBINATIONS_PER_OPERATION = 10;
/** Past every change, so that a push does not also pull the demo data. */
const LATEST_CURSOR = 1_000_000;

/** openapi.json types a sync payload apart from its request, so each entity becomes an operation here. */
function listSyncOperations(): Operation[] {
  const payloads = resolveSchema({ $ref: "SyncPayloads" }).properties ?? {};
  const uuid = { type: "string", format: "uuid" };
  return Object.entries(payloads).map(([entity, payload]) => {
    const updatedAt = { type: "string", format: "date-time" };
    const envelope = {
      id: uuid,
      recordId: uuid,
      entity: { enum: [entity] },
      op: { enum: ["upsert"] },
      updatedAt,
    };
    const operations = { type: "array", items: buildObjectSchema({ ...envelope, payload }) };
    const body = buildObjectSchema({ cursor: { enum: [LATEST_CURSOR] }, operations });
    const input = buildObjectSchema({ path: buildObjectSchema({}), query: buildObjectSchema({}), body });
    return {
      name: `POST /sync (${entity})`,
      method: "POST",
      route: "/sync",
      contentType: "application/json",
      input,
    };
  });
}

/** Sends variations of one valid request, and collects those that the server fails on. */
class OperationProbe {
  readonly failures: string[] = [];

  constructor(
    private readonly database: Client,
    private readonly caller: Caller,
    private readonly operation: Operation,
    private readonly validValues: FieldValues,
  ) {}

  /** Returns the body of the response. A handler that panics closes the connection without one. */
  async send(values: FieldValues): Promise<string> {
    await this.database.query("DELETE FROM rate_limits");
    const { status, text } = await sendRequest(this.caller, this.operation, {
      ...this.validValues,
      ...values,
    }).catch((error: Error) => ({ status: undefined, text: String(error.cause ?? error) }));
    if (status === undefined || status >= 500)
      this.failures.push(`${status ?? text} for ${JSON.stringify(values).slice(0, 200)}`);
    return text;
  }

  /** Sends each bad value, and then values at and past each limit that a refusal named. */
  async sendBadValues(field: Field): Promise<void> {
    const overlongArrays = field.schema.items ? [this.buildValueOfSize(field, OVERLONG_ARRAY_LENGTH)] : [];
    const sizes = new Set<number>();
    for (const value of [...listBadValues(field), ...overlongArrays]) {
      const limit = /"limit":(-?\d+)/.exec(await this.send({ [field.path]: value }))?.[1];
      if (limit) [-1, 0, 1].forEach((offset) => sizes.add(Number(limit) + offset));
    }
    for (const size of sizes) await this.send({ [field.path]: this.buildValueOfSize(field, size) });
  }

  /** The size is a number's value, or the length of a text or an array. */
  private buildValueOfSize({ path, schema }: Field, size: number): unknown {
    const length = Math.max(size, 0);
    if (schema.type === "string") return "👰".repeat(length);
    if (!schema.items) return size;
    const buildItem = (): unknown =>
      buildValue(schema.items as Schema, this.validValues, [...path.split("."), "0"]);
    return Array.from({ length }, buildItem);
  }
}

async function sampleCombinations(fields: Field[]): Promise<FieldValues[]> {
  if (fields.length < 2) return [];
  const entries = fields.map((field) =>
    fc.tuple(fc.constant(field.path), fc.constantFrom(...listBadValues(field))),
  );
  const combination = fc.array(fc.oneof(...entries), { minLength: 2, maxLength: 3 }).map(Object.fromEntries);
  return fc.sample(combination, { seed: SEED, numRuns: COMBINATIONS_PER_OPERATION });
}

test("no operation answers bad input with a server error", async ({ startProcess, database }, testInfo) => {
  const { url } = await startProcess();
  await createMissingRecords(database, url);
  const operations = [...OPERATIONS, ...listSyncOperations()];
  // Edits run before the actions, such as a cancellation, after which a record refuses edits.
  operations.sort((a, b) => Number(a.method === "POST") - Number(b.method === "POST"));
  // Loaded first, because an accepted request can move a record out of the state that its query selects.
  const validValues = new Map<Operation, FieldValues>();
  for (const operation of operations) validValues.set(operation, await loadValidValues(database, operation));
  const owner = await signInDemoAccount(OWNER, url);
  const applicant = await createAccount({ role: "freelancer" }, url);

  for (const operation of operations) {
    const { token } = operation.name === "POST /jobs/{id}/applications" ? applicant : owner;
    const probe = new OperationProbe(
      database,
      { baseUrl: url, token },
      operation,
      validValues.get(operation) ?? {},
    );
    const fields = listFields(operation.input);
    for (const field of fields) await probe.sendBadValues(field);
    for (const values of await sampleCombinations(fields)) await probe.send(values);

    expect.soft(probe.failures, operation.name).toEqual([]);
  }
  expect(fs.readFileSync(testInfo.outputPath("server.log"), "utf8")).not.toContain("panicked");
});

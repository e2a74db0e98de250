import fs from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "@/scripts/lib/paths";
import { type Operation, resolveSchema, type Schema } from "./operations";

/** Values by field path, such as `body.events.0.date`, or by bare field name, such as `cityId`. */
export type FieldValues = Record<string, unknown>;

interface RequestInput {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
}

export const IMAGE = new Blob([
  fs.readFileSync(path.join(ROOT_DIRECTORY, "server/dev/pictures/logo-03.jpg")),
]);
const MULTIPART = "multipart/form-data";
const FUTURE_OFFSET_MS = 200 * 24 * 3_600_000;

function buildScalar(schema: Schema): unknown {
  const futureTime = new Date(Date.now() + FUTURE_OFFSET_MS).toISOString();
  if (schema.enum) return schema.enum[0];
  if (schema.format === "uuid") return crypto.randomUUID();
  if (schema.format === "date") return futureTime.slice(0, 10);
  if (schema.format === "date-time") return futureTime;
  if (schema.format === "binary") return IMAGE;
  if (schema.type === "boolean") return true;
  return schema.type === "string" ? "Mehndi" : 1;
}

function hasDescendantValue(values: FieldValues, fieldPath: string[]): boolean {
  return Object.keys(values).some((key) => key.startsWith(`${fieldPath.join(".")}.`));
}

/** Builds a value that fits `schema`, apart from `values`. An optional field needs a path in `values`. */
export function buildValue(unresolvedSchema: Schema, values: FieldValues, fieldPath: string[] = []): unknown {
  const key = [fieldPath.join("."), fieldPath.at(-1) ?? ""].find((candidate) => candidate in values);
  if (key !== undefined && !hasDescendantValue(values, fieldPath)) return values[key];

  const schema = resolveSchema(unresolvedSchema);
  if (schema.items) return [buildValue(schema.items, values, [...fieldPath, "0"])];
  if (schema.type !== "object") return buildScalar(schema);

  const entries = Object.entries(schema.properties ?? {}).flatMap(([name, property]) => {
    const childPath = [...fieldPath, name];
    const hasValue = childPath.join(".") in values || hasDescendantValue(values, childPath);
    return hasValue || schema.required?.includes(name)
      ? [[name, buildValue(property, values, childPath)]]
      : [];
  });
  return Object.fromEntries(entries);
}

function encodeBody(body: unknown, contentType?: string): RequestInit["body"] {
  if (body === undefined || body instanceof Blob) return body;
  if (contentType !== MULTIPART) return JSON.stringify(body);
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {}))
    form.set(name, value instanceof Blob ? value : String(value));
  return form;
}

function encodeUrl(route: string, input: RequestInput): string {
  const encodeParameter = (_: string, name: string): string =>
    encodeURIComponent(String(input.path[name]).toWellFormed());
  const query = Object.entries(input.query).map(([name, value]) => [name, String(value)]);
  return `${route.replace(/\{(\w+)\}/g, encodeParameter)}?${new URLSearchParams(query)}`;
}

export interface Caller {
  baseUrl: string;
  token?: string;
}

export async function sendRequest(
  { baseUrl, token }: Caller,
  { method, route, contentType, input: schema }: Operation,
  values: FieldValues,
): Promise<{ status: number; text: string }> {
  const input = buildValue(schema, values) as RequestInput;
  // One buffer, because a streamed body fails to send when the server refuses it before its last chunk.
  const encoded = new Response(encodeBody(input.body, contentType));
  const body = contentType && (await encoded.arrayBuffer());
  const headers = new Headers(contentType === MULTIPART ? encoded.headers : {});
  if (contentType && contentType !== MULTIPART) headers.set("Content-Type", contentType);
  if (token) headers.set("Authorization", `Bearer ${token}`);
  const send = (): Promise<Response> => fetch(baseUrl + encodeUrl(route, input), { method, headers, body });
  // A refusal that leaves the body unread closes the connection, which can break this request or the next.
  const response = await send().catch(send).catch(send);
  return { status: response.status, text: await response.text() };
}

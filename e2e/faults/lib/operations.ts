import fs from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "@/scripts/lib/paths";

export interface Schema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  oneOf?: Schema[];
  allOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

interface Parameter {
  name: string;
  in: string;
  required?: boolean;
  schema: Schema;
}

interface OperationObject {
  parameters?: Parameter[];
  requestBody?: { content: Record<string, { schema?: Schema }> };
}

export interface Operation {
  /** For example `PUT /jobs/{id}`. */
  name: string;
  method: string;
  route: string;
  contentType?: string;
  /** An object with the properties `path`, `query` and, if the operation has one, `body`. */
  input: Schema;
}

const description: {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, Schema> };
} = JSON.parse(fs.readFileSync(path.join(ROOT_DIRECTORY, "server/openapi.json"), "utf8"));

/** Follows references, merges `allOf`, and takes the first variant of `oneOf` that is not null. */
export function resolveSchema(schema: Schema): Schema {
  if (schema.$ref) return resolveSchema(description.components.schemas[path.basename(schema.$ref)] ?? {});
  if (schema.oneOf) return resolveSchema(schema.oneOf.find(({ type }) => type !== "null") ?? {});
  if (!schema.allOf) return { ...schema, type: [schema.type].flat()[0] };
  const parts = schema.allOf.map(resolveSchema);
  return buildObjectSchema(
    Object.assign({}, ...parts.map((part) => part.properties)),
    parts.flatMap((part) => part.required ?? []),
  );
}

export function buildObjectSchema(
  properties: Record<string, Schema>,
  required: string[] = Object.keys(properties),
): Schema {
  return { type: "object", properties, required };
}

function buildParameterSchema(parameters: Parameter[], location: string): Schema {
  const matches = parameters.filter((parameter) => parameter.in === location);
  return buildObjectSchema(
    Object.fromEntries(matches.map(({ name, schema }) => [name, schema])),
    matches.filter(({ required }) => required).map(({ name }) => name),
  );
}

function buildOperation(method: string, route: string, definition: OperationObject): Operation {
  const { parameters = [], requestBody } = definition;
  const [contentType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const input = buildObjectSchema({
    path: buildParameterSchema(parameters, "path"),
    query: buildParameterSchema(parameters, "query"),
    ...(content && { body: content.schema ?? { type: "string", format: "binary" } }),
  });
  return { name: `${method} ${route}`, method, route, contentType, input };
}

/** Every operation of server/openapi.json. */
export const OPERATIONS: Operation[] = Object.entries(description.paths).flatMap(([route, methods]) =>
  Object.entries(methods).map(([method, definition]) =>
    buildOperation(method.toUpperCase(), route, definition),
  ),
);

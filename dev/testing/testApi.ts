import type { Client, ClientPathsWithMethod, MethodResponse } from "openapi-fetch";
import type { FieldError } from "@/api/errors";
import type { paths } from "@/api/schema";

type Method = "get" | "post" | "put" | "patch" | "delete";
type Path<M extends Method> = ClientPathsWithMethod<Client<paths>, M> & keyof paths;
type JsonBody<Operation> = Operation extends { requestBody?: { content: { "application/json": infer Body } } }
  ? Body
  : undefined;
type ResponseBody<M extends Method, P extends Path<M>> = [MethodResponse<Client<paths>, M, P>] extends [never]
  ? void
  : MethodResponse<Client<paths>, M, P>;

export interface TestRequest<Body = unknown> {
  params: Record<string, string>;
  query: Record<string, string>;
  body: Body;
}

type Responder = (request: TestRequest) => Promise<Response>;

interface Route {
  method: Method;
  path: string;
  respond: Responder;
  requests: TestRequest[];
  gate?: Promise<void>;
}

const ERROR_CODES_BY_STATUS: Record<number, string> = { 404: "not_found", 422: "invalid_input" };

function createJsonResponse(status: number, body: unknown): Response {
  return new Response(JSON.stringify(body), { status, headers: { "Content-Type": "application/json" } });
}

function createErrorResponse(status: number, error?: object): Response {
  const code = ERROR_CODES_BY_STATUS[status] ?? "internal";
  return createJsonResponse(status, { code, message: `Status ${status} from TestApi`, ...error });
}

function matchPath(template: string, pathname: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`).exec(pathname);
  return match && { ...match.groups };
}

/** An in-memory API. A later registration for a route replaces the earlier one, and other routes answer 404. */
export class TestApi {
  private readonly routes: Route[] = [];

  /** Answers the route with the handler's result as JSON, or with 204 when it returns nothing. */
  handle<M extends Method, P extends Path<M>>(
    method: M,
    path: P,
    handler: (
      request: TestRequest<JsonBody<paths[P][M]>>,
    ) => ResponseBody<M, P> | Promise<ResponseBody<M, P>>,
  ): this {
    this.getRoute(method, path).respond = async (request) => {
      const body = await handler(request as TestRequest<JsonBody<paths[P][M]>>);
      return body === undefined ? new Response(null, { status: 204 }) : createJsonResponse(200, body);
    };
    return this;
  }

  /** Answers the route with `status`, such as 503, or 422 with `fields`. */
  fail<M extends Method>(
    method: M,
    path: Path<M>,
    status: number,
    error?: { code?: string; fields?: FieldError[]; details?: unknown },
  ): this {
    this.getRoute(method, path).respond = async () => createErrorResponse(status, error);
    return this;
  }

  /** Fails the route's requests without a response, as a lost connection does. */
  disconnect<M extends Method>(method: M, path: Path<M>): this {
    this.getRoute(method, path).respond = () => Promise.reject(new TypeError("Network request failed"));
    return this;
  }

  /** Holds the route's responses until the returned function is called. */
  delay<M extends Method>(method: M, path: Path<M>): () => void {
    const { promise, resolve } = Promise.withResolvers<void>();
    this.getRoute(method, path).gate = promise;
    return resolve;
  }

  /** Returns the requests that a registered route has received, oldest first. */
  getRequests<M extends Method, P extends Path<M>>(method: M, path: P): TestRequest<JsonBody<paths[P][M]>>[] {
    return this.getRoute(method, path).requests as TestRequest<JsonBody<paths[P][M]>>[];
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    const { pathname, searchParams } = new URL(request.url);
    const matches = this.routes.filter(
      ({ method, path }) => method === request.method.toLowerCase() && matchPath(path, pathname),
    );
    // As on the server, /jobs/mine takes precedence over /jobs/{id}.
    const route = matches.find(({ path }) => path === pathname) ?? matches[0];
    if (!route) return createErrorResponse(404);

    const text = await request.text();
    const testRequest = {
      params: matchPath(route.path, pathname) ?? {},
      query: Object.fromEntries(searchParams),
      body: text ? JSON.parse(text) : undefined,
    };
    route.requests.push(testRequest);
    await route.gate;
    return route.respond(testRequest);
  };

  private getRoute(method: Method, path: string): Route {
    const existingRoute = this.routes.find((route) => route.method === method && route.path === path);
    if (existingRoute) return existingRoute;
    const route: Route = { method, path, respond: async () => createErrorResponse(404), requests: [] };
    this.routes.push(route);
    return route;
  }
}

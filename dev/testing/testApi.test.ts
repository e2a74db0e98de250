import { buildAccount } from "./accounts";
import { TestApi } from "./testApi";

function send(api: TestApi, method: string, path: string, body?: object) {
  return api.fetch(new Request(`http://api.test${path}`, { method, body: JSON.stringify(body) }));
}

test("records the path parameters, query and body of a request", async () => {
  const api = new TestApi().fail("put", "/me/packages/{id}", 503);

  await send(api, "PUT", "/me/packages/7?lang=ur", { title: "Full day" });

  expect(api.getRequests("put", "/me/packages/{id}")).toEqual([
    { params: { id: "7" }, query: { lang: "ur" }, body: { title: "Full day" } },
  ]);
});

test("answers 404 for a route without a handler", async () => {
  expect((await send(new TestApi(), "GET", "/me")).status).toBe(404);
});

test("a delayed route answers with the handler that it has on release", async () => {
  const api = new TestApi().fail("get", "/me", 503);
  const release = api.delay("get", "/me");
  const response = send(api, "GET", "/me");
  await new Promise(setImmediate);

  api.handle("get", "/me", () => buildAccount());
  release();

  expect((await response).status).toBe(200);
});

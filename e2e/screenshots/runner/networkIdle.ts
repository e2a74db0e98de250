import type { Page, Request } from "@playwright/test";

/** Returns a function that gives the milliseconds since `page` last had a request in flight. */
export function trackNetworkIdleTime(page: Page): () => number {
  const pendingRequests = new Set<Request>();
  let lastActivityTime = Date.now();

  function finishRequest(request: Request): void {
    pendingRequests.delete(request);
    lastActivityTime = Date.now();
  }
  page.on("request", (request) => pendingRequests.add(request));
  page.on("requestfinished", finishRequest).on("requestfailed", finishRequest);

  return () => (pendingRequests.size > 0 ? 0 : Date.now() - lastActivityTime);
}

import { syncNow } from "@/sync/session";

/** Awaits an online write to synced data, then the pull that brings its result into the cache. */
export async function writeThenPull(request: Promise<unknown>): Promise<void> {
  await request;
  await syncNow();
}

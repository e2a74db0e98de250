import path from "node:path";
import type { FullConfig } from "@playwright/test";
import { buildDevServer } from "@/scripts/lib/serverBuild";
import { createScratchStorage, startServer } from "@/scripts/lib/serverProcess";
import { buildWebPreview, serveWebPreview } from "@/scripts/lib/webPreview";

/** Starts the dev server on a scratch database and serves the exported app. Returns the teardown. */
export default async function startServers(config: FullConfig): Promise<() => Promise<void>> {
  const [executable, previewDirectory] = await Promise.all([buildDevServer(), buildWebPreview()]);
  const logPath = path.join(config.projects[0]?.outputDir ?? "test-results", "server.log");
  const storage = await createScratchStorage();
  const server = await startServer(executable, storage.env, logPath).catch(async (error: unknown) => {
    await storage.remove();
    throw error;
  });
  const preview = await serveWebPreview(previewDirectory);

  process.env.LAMHA_API_URL = server.url;
  process.env.LAMHA_APP_URL = preview.url;

  return async () => {
    preview.stop();
    await server.stop();
    await storage.remove();
  };
}

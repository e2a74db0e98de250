import { test as baseTest } from "@playwright/test";
import { buildDevServer } from "@/scripts/lib/serverBuild";
import { createScratchStorage, type RunningServer, startServer } from "@/scripts/lib/serverProcess";

interface Fixtures {
  /** Starts a dev server. All servers of a test share one database and one media directory. */
  startProcess: (env?: object) => Promise<RunningServer>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern
  startProcess: async ({}, provide, testInfo) => {
    const executable = await buildDevServer();
    const storage = await createScratchStorage();
    const servers: RunningServer[] = [];
    await provide(async (env) => {
      const server = await startServer(
        executable,
        { ...storage.env, ...env },
        testInfo.outputPath("server.log"),
      );
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
    await storage.remove();
  },
});

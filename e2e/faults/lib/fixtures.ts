import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { test as baseTest } from "@playwright/test";
import { Client } from "pg";
import { buildDevServer } from "@/scripts/lib/serverBuild";
import { type RunningServer, startServer } from "@/scripts/lib/serverProcess";
import { startObjectStore } from "./objectStore";
import { PostgresCluster } from "./postgresCluster";

const TEMPLATE_DATABASE = "demo";
const BUILD_TIMEOUT_MS = 900_000;

interface WorkerFixtures {
  executable: string;
  cluster: PostgresCluster;
  /** Seeds the template database once. The tests share its media directory, because file names are unique. */
  mediaDirectory: string;
}

interface TestFixtures {
  /** This test's own copy of the demo data. */
  databaseUrl: string;
  database: Client;
  /** Pass it to `startProcess` to store media in an S3-compatible bucket. */
  bucketEnv: Record<string, string>;
  /** Starts a dev server. All servers of a test share one database and one media directory. */
  startProcess: (env?: Record<string, string>) => Promise<RunningServer>;
}

/* eslint-disable no-empty-pattern -- Playwright requires the destructuring pattern */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  executable: [
    async ({}, provide) => provide(await buildDevServer()),
    { scope: "worker", timeout: BUILD_TIMEOUT_MS },
  ],
  cluster: [
    async ({}, provide) => {
      const cluster = await PostgresCluster.create();
      await provide(cluster);
      await cluster.remove();
    },
    { scope: "worker" },
  ],
  mediaDirectory: [
    async ({ executable, cluster }, provide, { project }) => {
      const directory = fs.mkdtempSync(path.join(os.tmpdir(), "lamha-media-"));
      const env = { DATABASE_URL: cluster.buildUrl(TEMPLATE_DATABASE), MEDIA_DIRECTORY: directory };
      const server = await startServer(executable, env, path.join(project.outputDir, "seed.log"));
      await server.stop();
      await provide(directory);
      fs.rmSync(directory, { recursive: true });
    },
    { scope: "worker", auto: true },
  ],
  databaseUrl: async ({ cluster }, provide) => {
    const name = `test_${crypto.randomUUID().replaceAll("-", "")}`;
    await cluster.copyDatabase(TEMPLATE_DATABASE, name);
    await provide(cluster.buildUrl(name));
  },
  database: async ({ databaseUrl }, provide) => {
    const client = new Client(databaseUrl);
    await client.connect();
    await provide(client);
    await client.end();
  },
  bucketEnv: async ({}, provide, testInfo) => {
    const store = await startObjectStore(testInfo.outputPath("seaweedfs.log"));
    await provide(store.env);
    await store.remove();
  },
  startProcess: async ({ executable, databaseUrl, mediaDirectory }, provide, testInfo) => {
    const storageEnv = { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory };
    const servers: RunningServer[] = [];
    await provide(async (env) => {
      const server = await startServer(
        executable,
        { ...storageEnv, ...env },
        testInfo.outputPath("server.log"),
      );
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },
});

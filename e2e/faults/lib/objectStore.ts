import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { expect } from "@playwright/test";
import { findFreePort } from "@/scripts/lib/serverProcess";

const BUCKET_NAME = "media";
const STARTUP_TIMEOUT_MS = 120_000;
const CREDENTIALS = { AWS_ACCESS_KEY_ID: "test", AWS_SECRET_ACCESS_KEY: "test-secret" };
const PORT_OPTIONS = ["master", "volume", "filer", "s3"].flatMap((name) => [
  `${name}.port`,
  `${name}.port.grpc`,
]);

export interface ObjectStore {
  /** The environment variables that point a server at the bucket. */
  env: Record<string, string>;
  remove: () => Promise<void>;
}

/** `masterAddress` is `HOST:PORT.GRPC_PORT`. */
async function createBucket(masterAddress: string): Promise<void> {
  const shell = promisify(execFile)("weed", ["shell", `-master=${masterAddress}`], {
    timeout: STARTUP_TIMEOUT_MS,
  });
  shell.child.stdin?.end(`s3.bucket.create -name ${BUCKET_NAME}\n`);
  await shell;
}

/** Starts SeaweedFS on loopback with one empty bucket. */
export async function startObjectStore(logPath: string): Promise<ObjectStore> {
  const ports = await Promise.all(PORT_OPTIONS.map(findFreePort));
  const getPort = (option: string): number | undefined => ports[PORT_OPTIONS.indexOf(option)];
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "lamha-seaweedfs-"));
  fs.mkdirSync(path.dirname(logPath), { recursive: true });
  const log = fs.openSync(logPath, "a");
  const options = [
    ...PORT_OPTIONS.map((option, index) => `-${option}=${ports[index]}`),
    ...["-s3", "-s3.port.iceberg=0", "-ip=127.0.0.1", "-dir=.", "-master.peers=none"],
    ...["-master.telemetry=false", "-master.volumeSizeLimitMB=64", "-volume.minFreeSpace=0"],
  ];
  const child = spawn("weed", ["server", ...options], {
    cwd: directory,
    env: { ...process.env, ...CREDENTIALS },
    stdio: ["ignore", log, log],
  });
  fs.closeSync(log);
  await once(child, "spawn").catch((cause: unknown) => {
    throw new Error("Cannot run weed. Install SeaweedFS and add it to PATH.", { cause });
  });
  const exit = once(child, "exit");

  async function remove(): Promise<void> {
    child.kill("SIGKILL");
    await exit;
    fs.rmSync(directory, { recursive: true });
  }

  const endpoint = `http://127.0.0.1:${getPort("s3.port")}`;
  try {
    await expect(() => fetch(endpoint)).toPass({ intervals: [200], timeout: STARTUP_TIMEOUT_MS });
    await createBucket(`127.0.0.1:${getPort("master.port")}.${getPort("master.port.grpc")}`);
  } catch (error) {
    await remove();
    throw error;
  }
  return {
    env: { ...CREDENTIALS, AWS_ENDPOINT: endpoint, AWS_ALLOW_HTTP: "true", MEDIA_BUCKET: BUCKET_NAME },
    remove,
  };
}

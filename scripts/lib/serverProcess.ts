import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { createScratchDatabase } from "./database";
import { ROOT_DIRECTORY } from "./paths";

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 100;

export interface RunningServer {
  url: string;
  pid: number;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

export interface ScratchStorage {
  /** The environment variables that point a server at this database and media directory. */
  env: { DATABASE_URL: string; MEDIA_DIRECTORY: string };
  remove: () => Promise<void>;
}

export async function createScratchStorage(): Promise<ScratchStorage> {
  const database = await createScratchDatabase();
  const mediaDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "lamha-media-"));
  return {
    env: { DATABASE_URL: database.url, MEDIA_DIRECTORY: mediaDirectory },
    remove: async () => {
      fs.rmSync(mediaDirectory, { recursive: true });
      await database.drop();
    },
  };
}

export async function findFreePort(): Promise<number> {
  const listener = net.createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as net.AddressInfo;
  await once(listener.close(), "close");
  return port;
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Resolves when the server at `url` answers its health route, and rejects if `child` exits first. */
export async function waitUntilHealthy(url: string, child: ChildProcess): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    await sleep(POLL_INTERVAL_MS);
    if (hasExited(child)) throw new Error(`The server exited on start-up with code ${child.exitCode}.`);
    const response = await fetch(`${url}/health`).catch(() => undefined);
    if (response?.ok) return;
  }
  throw new Error(`The server at ${url} was not healthy within ${STARTUP_TIMEOUT_MS} ms.`);
}

/** Starts `executable` on `env.PORT` or a free loopback port, with its output appended to `logPath`. */
export async function startServer(
  executable: string,
  env: Record<string, string>,
  logPath: string,
): Promise<RunningServer> {
  const port = env.PORT ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  fs.mkdirSync(path.dirname(logPath), { recursive: true });
  const log = fs.openSync(logPath, "a");
  const child = spawn(executable, [], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, HOST: "127.0.0.1", PORT: String(port), PUBLIC_URL: url, ...env },
    stdio: ["ignore", log, log],
  });
  fs.closeSync(log);
  await once(child, "spawn");

  async function stop(signal: NodeJS.Signals = "SIGKILL"): Promise<void> {
    if (hasExited(child)) return;
    child.kill(signal);
    await once(child, "exit");
  }

  try {
    await waitUntilHealthy(url, child);
  } catch (error) {
    await stop();
    throw new Error(`${(error as Error).message}\n${fs.readFileSync(logPath, "utf8").slice(-2000)}`);
  }
  return { url, pid: child.pid as number, stop };
}

// Starts the dev server, then Expo with this script's arguments, and stops both when either exits.
import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import os from "node:os";
import { ensureDatabase } from "./lib/database";
import { EXPO_CLI_PATH, ROOT_DIRECTORY } from "./lib/paths";
import { runScript } from "./lib/processes";
import { buildDevServer } from "./lib/serverBuild";
import { waitUntilHealthy } from "./lib/serverProcess";

/** Returns this computer's IPv4 address, preferring the range of home routers to those of VPNs and containers. */
function findLanAddress(): string {
  const addresses = Object.values(os.networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter((entry) => entry.family === "IPv4" && !entry.internal)
    .map((entry) => entry.address);
  return addresses.find((address) => address.startsWith("192.168.")) ?? addresses[0] ?? "localhost";
}

runScript(async () => {
  const port = process.env.PORT ?? "4000";
  const publicUrl = process.env.PUBLIC_URL ?? `http://${findLanAddress()}:${port}`;
  const databaseUrl = await ensureDatabase("lamha_dev");

  console.log("Building the server. The first build takes a few minutes.");
  const server = spawn(await buildDevServer(), [], {
    cwd: ROOT_DIRECTORY,
    env: { HOST: "0.0.0.0", ...process.env, DATABASE_URL: databaseUrl, PORT: port, PUBLIC_URL: publicUrl },
    stdio: ["ignore", "inherit", "inherit"],
  });
  const children: ChildProcess[] = [server];
  const stopChildren = (): void => children.forEach((child) => child.kill());
  process.on("SIGINT", stopChildren).on("SIGTERM", stopChildren);

  try {
    await waitUntilHealthy(`http://127.0.0.1:${port}`, server);
    console.log(`The server is at ${publicUrl}.`);
    children.push(
      spawn(process.execPath, [EXPO_CLI_PATH, "start", "dev", ...process.argv.slice(2)], {
        cwd: ROOT_DIRECTORY,
        env: { ...process.env, EXPO_PUBLIC_API_PORT: port },
        stdio: "inherit",
      }),
    );
    const [exitCode] = await Promise.race(children.map((child) => once(child, "exit")));
    process.exitCode = exitCode ?? 0;
  } finally {
    stopChildren();
  }
});

import fs from "node:fs";
import { buildIfChanged } from "./buildCache";
import { MANIFEST_ARGUMENTS } from "./paths";
import { captureOutput } from "./processes";

/** Runs `cargo build` for one executable target, and returns the executable's path. */
async function buildExecutable(targetArguments: string[]): Promise<string> {
  const output = await captureOutput("cargo", [
    "build",
    ...MANIFEST_ARGUMENTS,
    ...targetArguments,
    "--message-format=json-render-diagnostics",
  ]);
  const messages = output
    .trim()
    .split("\n")
    .map((line): { executable?: string | null } => JSON.parse(line));
  const executable = messages.findLast((message) => message.executable)?.executable;
  if (!executable) throw new Error(`cargo build ${targetArguments.join(" ")} produced no executable`);
  return executable;
}

/** Returns the path of a copy of the dev server, so that an unchanged server never waits for cargo's lock. */
export function buildDevServer(): Promise<string> {
  return buildIfChanged({
    name: "dev-server",
    inputs: ["server/*", "server/.sqlx/*", "server/!(target|tests)/**", "assets/**", "constants/*.json"],
    excludedInputs: /openapi\.json$/,
    build: async (outputPath) => fs.copyFileSync(await buildExecutable(["--example", "dev"]), outputPath),
  });
}

export function buildReleaseServer(): Promise<string> {
  return buildExecutable(["--release", "--bin", "lamha-server"]);
}

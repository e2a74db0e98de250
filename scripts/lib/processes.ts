import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { ROOT_DIRECTORY } from "./paths";

async function execute(
  command: string,
  args: string[],
  stdout: "inherit" | "pipe",
  env?: object,
): Promise<string> {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ["ignore", stdout, "inherit"],
  });
  const [output, [exitCode]] = await Promise.all([
    child.stdout ? text(child.stdout) : "",
    once(child, "close"),
  ]);
  if (exitCode !== 0) throw new Error(`${command} ${args[0]} failed with exit code ${exitCode}`);
  return output;
}

/** Runs a command in the repository root, with `env` added to the environment. Rejects when it fails. */
export async function runCommand(command: string, args: string[], env?: object): Promise<void> {
  await execute(command, args, "inherit", env);
}

/** Like `runCommand`, but returns the standard output instead of printing it. */
export function captureOutput(command: string, args: string[], env?: object): Promise<string> {
  return execute(command, args, "pipe", env);
}

/** Runs a script's entry function, and reports a failure as one line without a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}

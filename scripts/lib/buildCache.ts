import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from "./paths";

interface CachedBuild {
  /** The name of the output file or directory under .cache/. */
  name: string;
  /** Glob patterns, relative to the repository root, of every file that the build reads. */
  inputs: string[];
  excludedInputs: RegExp;
  build: (outputPath: string) => Promise<void>;
}

function hashInputs({ inputs, excludedInputs }: CachedBuild): string {
  const hash = createHash("sha256");
  for (const input of fs.globSync(inputs, { cwd: ROOT_DIRECTORY }).sort()) {
    const inputPath = path.join(ROOT_DIRECTORY, input);
    if (excludedInputs.test(input) || !fs.statSync(inputPath).isFile()) continue;
    hash.update(input).update(fs.readFileSync(inputPath));
  }
  return hash.digest("hex");
}

/** Returns the path of the build's output, and builds it first if an input changed since the last build. */
export async function buildIfChanged(cachedBuild: CachedBuild): Promise<string> {
  const outputPath = path.join(CACHE_DIRECTORY, cachedBuild.name);
  const hashPath = `${outputPath}.sha256`;
  const inputHash = hashInputs(cachedBuild);
  if (fs.existsSync(hashPath) && fs.readFileSync(hashPath, "utf8") === inputHash) return outputPath;

  // A concurrent run may be using the previous output, so it is replaced only by a complete one.
  const temporaryPath = `${outputPath}.${process.pid}`;
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  await cachedBuild.build(temporaryPath);
  fs.rmSync(outputPath, { recursive: true, force: true });
  fs.renameSync(temporaryPath, outputPath);
  fs.writeFileSync(hashPath, inputHash);
  return outputPath;
}

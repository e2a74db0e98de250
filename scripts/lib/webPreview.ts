import { once } from "node:events";
import http from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";
import { buildIfChanged } from "./buildCache";
import { EXPO_CLI_PATH } from "./paths";
import { captureOutput } from "./processes";

/** Exports dev/ for the browser, unminified so that stack traces are readable, and returns the directory. */
export function buildWebPreview(): Promise<string> {
  return buildIfChanged({
    name: "web-preview",
    inputs: [
      "{App.tsx,app.json,metro.config.js,package-lock.json}",
      "{api,assets,components,constants,hooks,locales,navigation,screens,services,stores,sync,utils}/**",
      "dev/*",
      "dev/!(node_modules|testing)/**",
    ],
    excludedInputs: /\.test\.tsx?$/,
    build: async (outputPath) => {
      const options = ["--platform", "web", "--no-minify", "--output-dir", outputPath];
      await captureOutput(process.execPath, [EXPO_CLI_PATH, "export", ...options, "dev"]);
    },
  });
}

/** Serves `directory` as a single-page app on a free loopback port. */
export async function serveWebPreview(directory: string): Promise<{ url: string; stop: () => void }> {
  const server = http.createServer(sirv(directory, { single: true, dev: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, ".cache");
export const MANIFEST_ARGUMENTS = ["--manifest-path", "server/Cargo.toml"];
export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");

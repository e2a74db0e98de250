const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The Rust target directory alone holds more files than the app and its packages.
const UNBUNDLED_DIRECTORIES = ["server", ".cache", "screenshots", "test-results"];
const escapePattern = (text) => text.replace(/[^\w]/g, "\\$&");

config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...UNBUNDLED_DIRECTORIES.map(
    (name) => new RegExp(`^${escapePattern(path.join(__dirname, name, path.sep))}`),
  ),
];

module.exports = config;

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

// A layer imports values from itself and from the layers after it. Types may flow either way.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components", "hooks"],
  ["api", "sync", "stores"],
  ["services", "utils", "constants", "locales"],
];
const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];

function restrictImports(files, upperDirectories) {
  const matchDirectories = (directories) => `^(@/|\\./|(\\.\\./)+)(${directories.join("|")})/`;
  const patterns = [
    {
      regex: matchDirectories(["dev", "e2e", "benchmark", "scripts"]),
      message: "Product code must not import development tooling.",
    },
  ];
  if (upperDirectories.length > 0) {
    patterns.push({
      regex: matchDirectories(upperDirectories),
      allowTypeImports: true,
      message: `This layer must not import values from ${upperDirectories.join(", ")}.`,
    });
  }
  return { files, ignores: TEST_FILES, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(["**/.expo", "**/dist", ".cache", "server", "android", "ios", "api/schema.ts"]),
  expoConfig,
  prettierConfig,
  {
    // These rules parse every imported package to check what tsc already checks.
    rules: {
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    // require() loads each screen and language on first use, and is how Metro names a font file.
    files: ["navigation/**", "locales/i18n.ts", "constants/fonts.ts"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  restrictImports(["index.ts", "App.tsx"], []),
  LAYERS.map((directories, index) =>
    restrictImports(
      directories.map((directory) => `${directory}/**/*.{ts,tsx}`),
      LAYERS.slice(0, index).flat(),
    ),
  ),
]);

const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// Without it, Expo replaces fetch with a native implementation whose mock returns no body.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const ESM_PACKAGES = ["@shopify/flash-list"];

function defineProject(displayName, platform, testMatch, setupFiles) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: "react-native-reanimated/jest/resolver",
    modulePathIgnorePatterns: ["<rootDir>/(server|\\.cache|e2e)/"],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
    ),
    setupFilesAfterEnv: setupFiles,
  };
}

const RENDER_SETUP_FILES = ["<rootDir>/dev/testing/setup.ts"];

module.exports = {
  // Transforming React Native for the first screen test takes over a minute on an empty cache.
  testTimeout: 240_000,
  projects: [
    defineProject("unit", "ios", ["**/*.test.ts"], []),
    defineProject("ios", "ios", ["**/*.test.tsx"], RENDER_SETUP_FILES),
    defineProject("android", "android", ["**/*.test.tsx"], RENDER_SETUP_FILES),
  ],
};

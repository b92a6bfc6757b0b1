/** Packages that ship untranspiled code. */
const TRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@sentry",
  "@shopify/flash-list",
  "gifted-charts-core",
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"],
    testMatch,
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/nativeMocks.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@test/(.*)$": "<rootDir>/test/$1",
      // Only the Node build of axios can reach the mock API over loopback.
      "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`],
  };
}

// Screens run under both presets. Logic without UI (`.test.ts`) is the same on both and runs once.
module.exports = {
  testTimeout: 120_000,
  projects: [createProject("ios", ["**/*.test.ts?(x)"]), createProject("android", ["**/*.test.tsx"])],
};

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const boundaries = require("eslint-plugin-boundaries");
const typescript = require("typescript-eslint");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx", "test/**", "e2e/**"];

function allowImports(fromType, toTypes) {
  return { from: { element: { type: fromType } }, allow: { to: { element: { types: { anyOf: toTypes } } } } };
}

module.exports = defineConfig(
  globalIgnores(["server", "**/dist", "**/.expo", "expo-env.d.ts", "src/services/api/generated"]),
  expoConfig,
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname } },
    rules: {
      ...typescript.configs.recommendedTypeCheckedOnly.at(-1).rules,
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      // react-query binds the methods that it documents for passing around.
      "@typescript-eslint/unbound-method": "off",
    },
  },
  {
    // Imports run one way: route, shell, feature, shared and services, utils. Only tests import from dev/.
    files: ["app/**", "src/**"],
    ignores: TEST_FILES,
    plugins: { boundaries },
    settings: {
      "boundaries/elements": [
        { type: "route", pattern: "app" },
        { type: "shell", pattern: "src/shell" },
        { type: "feature", pattern: "src/features/*" },
        { type: "shared", pattern: "src/shared" },
        { type: "services", pattern: "src/services" },
        { type: "i18n", pattern: "src/i18n" },
        { type: "utils", pattern: "src/utils" },
        { type: "tooling", pattern: ["dev", "test", "e2e", "server"] },
      ],
    },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "boundaries/dependencies": [
        "error",
        {
          default: "disallow",
          policies: [
            allowImports("route", ["shell", "feature"]),
            allowImports("shell", ["feature", "shared", "services", "i18n", "utils"]),
            allowImports("feature", ["shared", "services", "utils"]),
            allowImports("shared", ["services", "utils"]),
            allowImports("services", ["shared", "utils"]),
          ],
        },
      ],
      "no-restricted-imports": [
        "error",
        {
          name: "@expo/vector-icons",
          message: "Use the Icon component. The package's root bundles every icon font.",
        },
        {
          name: "date-fns",
          message: "Import each function from its subpath. Metro bundles the whole root module.",
        },
      ],
    },
  },
);

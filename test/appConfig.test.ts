import type { ExpoConfig } from "expo/config";

const RELEASE_SETTINGS = {
  NODE_ENV: "production",
  API_URL: "https://api.example.com",
  OIDC_ISSUER: "https://id.example.com",
  OIDC_CLIENT_ID: "app",
} as const;

function loadConfig(environment: NodeJS.ProcessEnv) {
  const replacement = jest.replaceProperty(process, "env", environment);
  try {
    jest.resetModules();
    return jest.requireActual<{ default: ExpoConfig }>("../app.config").default;
  } finally {
    replacement.restore();
  }
}

test("a release accepts https addresses", () => {
  expect(() => loadConfig(RELEASE_SETTINGS)).not.toThrow();
});

test.each(["API_URL", "OIDC_ISSUER", "OIDC_CLIENT_ID"])("a release requires %s", (name) => {
  expect(() => loadConfig({ ...RELEASE_SETTINGS, [name]: "" })).toThrow(`${name} is not set`);
});

test.each(["", "development"])("a release rejects an http API address with APP_ENV=%j", (appEnvironment) => {
  const environment = { ...RELEASE_SETTINGS, API_URL: "http://localhost:4000", APP_ENV: appEnvironment };

  expect(() => loadConfig(environment)).toThrow("API_URL must start with https://");
});

test("layouts stay left to right in a right-to-left system language", () => {
  expect(loadConfig(RELEASE_SETTINGS).plugins).toContainEqual(["expo-localization", { supportsRTL: false }]);
});

describe("the upload to Sentry", () => {
  test("is off without SENTRY_PROJECT", () => {
    expect(loadConfig(RELEASE_SETTINGS).plugins?.flat()).not.toContain("@sentry/react-native/expo");
  });

  test("goes to SENTRY_PROJECT of SENTRY_ORG", () => {
    const { plugins } = loadConfig({ ...RELEASE_SETTINGS, SENTRY_ORG: "team", SENTRY_PROJECT: "app" });

    expect(plugins).toContainEqual(["@sentry/react-native/expo", { organization: "team", project: "app" }]);
  });

  test("requires SENTRY_ORG", () => {
    expect(() => loadConfig({ ...RELEASE_SETTINGS, SENTRY_PROJECT: "app" })).toThrow("SENTRY_ORG is not set");
  });
});

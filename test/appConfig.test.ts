const RELEASE_SETTINGS = {
  NODE_ENV: "production",
  API_URL: "https://api.example.com",
  OIDC_ISSUER: "https://id.example.com",
  OIDC_CLIENT_ID: "app",
} as const;

function loadConfig(environment: NodeJS.ProcessEnv) {
  const replacement = jest.replaceProperty(process, "env", environment);
  try {
    jest.isolateModules(() => jest.requireActual("../app.config"));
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

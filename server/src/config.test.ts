import { expect, test } from "vitest";
import { parseConfig, serverConfigSchema } from "./config.ts";

const VALID_ENVIRONMENT = {
  DATABASE_URL: "postgres://localhost/repmark",
  OIDC_ISSUER: "https://issuer.test",
  OIDC_CLIENT_ID: "repmark-app",
  ACCESS_TOKEN_SECRET: "s".repeat(32),
};

function parseEnvironment(overrides: NodeJS.ProcessEnv) {
  return parseConfig(serverConfigSchema, { ...VALID_ENVIRONMENT, ...overrides });
}

test.each([undefined, ""])("applies the defaults to optional variables that are %j", (value) => {
  const config = parseEnvironment({ PORT: value, TRUST_PROXY: value, OIDC_CLIENT_SECRET: value });

  expect(config).toEqual({ ...VALID_ENVIRONMENT, PORT: 4000, TRUST_PROXY: 0 });
});

test.each(Object.keys(VALID_ENVIRONMENT))("names %s when it is not set", (name) => {
  expect(() => parseEnvironment({ [name]: undefined })).toThrow(`${name}: is not set`);
});

test.each([
  ["DATABASE_URL", "mysql://localhost/repmark"],
  ["PORT", "http"],
  ["PORT", "65536"],
  ["OIDC_ISSUER", "issuer.test"],
  ["OIDC_ISSUER", "http://issuer.test"],
  ["ACCESS_TOKEN_SECRET", "s".repeat(31)],
  ["TRUST_PROXY", "true"],
])("names %s, and not its value, when it is %j", (name, value) => {
  expect(() => parseEnvironment({ [name]: value })).toThrow(`${name}: `);
  expect(() => parseEnvironment({ [name]: value })).not.toThrow(value);
});

test("names every invalid variable in one error", () => {
  expect(() => parseEnvironment({ DATABASE_URL: undefined, PORT: "x" })).toThrow(/DATABASE_URL.*PORT/);
});

test("accepts an http issuer on a loopback address", () => {
  expect(parseEnvironment({ OIDC_ISSUER: "http://localhost:4001" }).OIDC_ISSUER).toBe(
    "http://localhost:4001",
  );
});

import { z } from "zod";
import { parseConfig, type ServerConfig } from "../src/config.ts";

const devEnvironmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .default("postgres://repmark:repmark@localhost:5432/repmark"),
  /** The host name under which the app reaches this computer. */
  DEV_HOST: z.string().default("localhost"),
  PORT: z.coerce.number().int().default(4000),
});

const { DATABASE_URL, DEV_HOST, PORT } = parseConfig(devEnvironmentSchema, process.env);

export const identityProviderPort = PORT + 1;

/** Built without the production schema, which rejects an `http` issuer on a LAN address. */
export const devConfig: ServerConfig = {
  DATABASE_URL,
  PORT,
  OIDC_ISSUER: `http://${DEV_HOST}:${identityProviderPort}`,
  OIDC_CLIENT_ID: "repmark-app",
  ACCESS_TOKEN_SECRET: "development-only-access-token-secret",
  TRUST_PROXY: 0,
};

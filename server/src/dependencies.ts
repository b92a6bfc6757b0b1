import type { CryptoKey } from "jose";
import type { Logger } from "pino";
import type { Database } from "./db/connection.ts";
import type { IdentityProvider } from "./modules/auth/identityProvider.ts";

/** Everything that a route handler needs from outside the process. */
export interface Dependencies {
  db: Database;
  logger: Logger;
  identityProvider: IdentityProvider;
  accessTokenKey: CryptoKey;
}

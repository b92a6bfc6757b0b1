import * as openid from "openid-client";
import type { ServerConfig } from "../../config.ts";
import { ApiError } from "../../http/errors.ts";
import type { SignInInput } from "./schemas.ts";

const PROVIDER_TIMEOUT_S = 10;

export interface Identity {
  issuer: string;
  subject: string;
}

export interface IdentityProvider {
  exchangeCode: (input: SignInInput) => Promise<Identity>;
}

export function createIdentityProvider(config: ServerConfig): IdentityProvider {
  const issuerUrl = new URL(config.OIDC_ISSUER);
  let discoveredClient: openid.Configuration | undefined;

  // Discovery waits for the first sign-in, so that existing sessions work while the provider is down.
  async function discoverClient(): Promise<openid.Configuration> {
    discoveredClient ??= await openid.discovery(
      issuerUrl,
      config.OIDC_CLIENT_ID,
      config.OIDC_CLIENT_SECRET,
      undefined,
      {
        timeout: PROVIDER_TIMEOUT_S,
        execute: issuerUrl.protocol === "http:" ? [openid.allowInsecureRequests] : [],
      },
    );
    return discoveredClient;
  }

  async function exchangeCode({ code, codeVerifier, redirectUri }: SignInInput): Promise<Identity> {
    const client = await discoverClient();
    const callbackUrl = new URL(redirectUri);
    callbackUrl.search = new URLSearchParams({ code, iss: client.serverMetadata().issuer }).toString();

    const tokens = await openid
      .authorizationCodeGrant(client, callbackUrl, { pkceCodeVerifier: codeVerifier, idTokenExpected: true })
      .catch((error: unknown) => {
        throw error instanceof openid.ResponseBodyError
          ? new ApiError("sign_in_failed", `The identity provider rejected the code: ${error.error}.`)
          : error;
      });
    const claims = tokens.claims();
    if (!claims) {
      throw new ApiError("sign_in_failed", "The identity provider returned no ID token.");
    }
    return { issuer: claims.iss, subject: claims.sub };
  }

  return { exchangeCode };
}

import { type CryptoKey, errors, jwtVerify, type JWTPayload, SignJWT } from "jose";
import { z } from "zod";
import { ApiError } from "../../http/errors.ts";
import type { Caller } from "../../http/route.ts";

const ALGORITHM = "HS256";
const LIFETIME = "15m";

const claimsSchema = z.object({ sub: z.uuid(), sid: z.uuid() });

/** Given the raw secret, jose would import it again for each token. */
export function importAccessTokenKey(secret: string): Promise<CryptoKey> {
  const algorithm = { name: "HMAC", hash: "SHA-256" };
  return crypto.subtle.importKey("raw", Buffer.from(secret), algorithm, false, ["sign", "verify"]);
}

export function signAccessToken(key: CryptoKey, { userId, sessionId }: Caller): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setIssuedAt()
    .setExpirationTime(LIFETIME)
    .sign(key);
}

function parseCaller(payload: JWTPayload): Caller {
  const { sub, sid } = claimsSchema.parse(payload);
  return { userId: sub, sessionId: sid };
}

/** An expired token still identifies its caller, because jose verifies the signature before the expiry. */
export async function verifyAccessToken(
  key: CryptoKey,
  token: string,
): Promise<{ caller: Caller; isExpired: boolean }> {
  try {
    const { payload } = await jwtVerify(token, key, { algorithms: [ALGORITHM] });
    return { caller: parseCaller(payload), isExpired: false };
  } catch (error) {
    if (error instanceof errors.JWTExpired) {
      return { caller: parseCaller(error.payload), isExpired: true };
    }
    throw new ApiError("invalid_token", "The Authorization header must hold a valid Bearer access token.");
  }
}

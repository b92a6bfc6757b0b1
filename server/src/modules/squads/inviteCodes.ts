import { randomInt } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { squads } from "../../db/schema/squads.ts";

/** Omits 0, O, 1 and I, which are easily misread. */
export const INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const CODE_LENGTH = 8;

/** The documented example of a code that matches no squad. */
const RESERVED_CODE = "ZZZZZZZZ";

function drawCharacter(): string {
  return INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
}

export async function generateInviteCode(db: Queryable): Promise<string> {
  const code = Array.from({ length: CODE_LENGTH }, drawCharacter).join("");
  const isUnavailable = code === RESERVED_CODE || (await db.$count(squads, eq(squads.inviteCode, code))) > 0;
  return isUnavailable ? generateInviteCode(db) : code;
}

/** Converts typed or pasted text to the stored form: upper-case letters and digits only. */
export function normalizeInviteCode(text: string): string {
  return text
    .normalize("NFKC")
    .replaceAll(/[^\p{Letter}\p{Number}]/gu, "")
    .toUpperCase();
}

import { randomUUID } from "expo-crypto";

/** The fields that make a row new. The server keeps the id, which is what makes a replayed create harmless. */
export function createRowIdentity(): { id: string; createdAt: string } {
  return { id: randomUUID(), createdAt: new Date().toISOString() };
}

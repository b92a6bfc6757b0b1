import { randomUUID } from "node:crypto";
import { createSquad, joinSquad } from "@/services/api/generated";
import type { TestUser } from "./users";

export async function addSquad(owner: TestUser, members: TestUser[] = [], name = "6 AM crew") {
  const { data: squad } = await createSquad({ client: owner.client, body: { id: randomUUID(), name } });
  for (const { client } of members) {
    await joinSquad({ client, body: { inviteCode: squad.inviteCode ?? "" } });
  }
  return squad;
}

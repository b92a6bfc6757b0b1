import { inspect } from "node:util";
import { describe, expect, test } from "vitest";
import { startTestIdentityProvider } from "../testIdentityProvider.ts";
import { startTestServer } from "../testServer.ts";
import { recordRowChanges } from "./database.ts";
import { createFixture } from "./fixture.ts";
import { applyMutation, listMutations, type Mutation } from "./mutations.ts";
import { sendRequest } from "./operations.ts";
import { VALID_REQUESTS } from "./validRequests.ts";

const provider = await startTestIdentityProvider();
const server = await startTestServer({ OIDC_ISSUER: provider.issuer });
const takeChangedTables = await recordRowChanges(server.db);

const requestsWithInput = VALID_REQUESTS.filter(({ operation }) => operation.fieldPaths.length > 0);

describe("bad input causes no server error, and a rejected request changes no row", () => {
  test.each(requestsWithInput)("$title", async ({ operation, buildInput }) => {
    let fixture = await createFixture(server);
    await takeChangedTables();

    async function sendMutation(mutation: Mutation) {
      return sendRequest(
        fixture.owner.api,
        operation,
        applyMutation(await buildInput(fixture, provider), mutation),
      );
    }

    for (const mutation of listMutations(operation, await buildInput(fixture, provider))) {
      let response = await sendMutation(mutation);
      if (response.status === 429) {
        // Rate limits count by user, so a new user lets the request reach its handler.
        fixture = await createFixture(server);
        await takeChangedTables();
        response = await sendMutation(mutation);
      }
      const changedTables = await takeChangedTables();

      const description = inspect(mutation, { depth: 4, maxStringLength: 60, breakLength: Infinity });
      expect.soft(response.status, description).toSatisfy((status: number) => status < 500 && status !== 429);
      expect.soft(response.ok ? [] : changedTables, description).toEqual([]);
    }
  });
});

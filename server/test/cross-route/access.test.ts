import { beforeEach, describe, expect, test } from "vitest";
import { routes } from "../../src/routes.ts";
import { startTestIdentityProvider } from "../testIdentityProvider.ts";
import { startTestServer, type TestUser } from "../testServer.ts";
import { recordRowChanges } from "./database.ts";
import { BIRTH_YEAR, createFixture, PRIVATE_TEXT } from "./fixture.ts";
import { OPERATIONS, sendRequest } from "./operations.ts";
import {
  AUTHENTICATED_REQUESTS,
  CREATE_REQUESTS,
  OWNED_ROW_REQUESTS,
  VALID_REQUESTS,
} from "./validRequests.ts";

const provider = await startTestIdentityProvider();
const server = await startTestServer({ OIDC_ISSUER: provider.issuer });
const takeChangedTables = await recordRowChanges(server.db);

/** Shared by the tests that expect no change to its rows. */
const fixture = await createFixture(server);
const otherUser = await server.createUser();

beforeEach(async () => {
  await takeChangedTables();
});

function getOperationIds(operations: { operationId: string }[]) {
  return new Set(operations.map((operation) => operation.operationId));
}

describe("coverage", () => {
  test("openapi.json has every route", () => {
    expect(getOperationIds(OPERATIONS)).toEqual(getOperationIds(routes));
  });

  test("every operation has a valid request", () => {
    expect(getOperationIds(VALID_REQUESTS.map(({ operation }) => operation))).toEqual(
      getOperationIds(OPERATIONS),
    );
  });

  test("every operation with {id} in its path has a request for an owned row", () => {
    const coveredIds = getOperationIds(OWNED_ROW_REQUESTS.map(({ operation }) => operation));

    const uncoveredOperations = OPERATIONS.filter(
      ({ operationId, path }) => path.includes("{id}") && !coveredIds.has(operationId),
    );

    expect(uncoveredOperations).toEqual([]);
  });
});

describe("the owner", () => {
  test.each(VALID_REQUESTS)("succeeds with $title", async ({ operation, buildInput }) => {
    const ownFixture = await createFixture(server);

    const response = await sendRequest(
      ownFixture.owner.api,
      operation,
      await buildInput(ownFixture, provider),
    );

    expect(response.ok, response.text).toBe(true);
  });
});

describe("a request without a token", () => {
  test.each(AUTHENTICATED_REQUESTS)("gets 401 from $title", async ({ operation, buildInput }) => {
    const response = await sendRequest(server.anonymousApi, operation, await buildInput(fixture, provider));

    expect(response).toMatchObject({ status: 401, body: { code: "invalid_token" } });
  });
});

describe("another user", () => {
  test.each(OWNED_ROW_REQUESTS)(
    "gets 404 from $title and changes no row",
    async ({ operation, buildInput }) => {
      const response = await sendRequest(otherUser.api, operation, await buildInput(fixture, provider));

      expect(response).toMatchObject({ status: 404, body: { code: "not_found" } });
      expect(await takeChangedTables()).toEqual([]);
    },
  );

  test.each(OPERATIONS.filter(({ path }) => path.includes("{workoutId}")))(
    "gets 404 from $operationId for a private workout",
    async (operation) => {
      await sendRequest(otherUser.api, operation, {
        params: { workoutId: fixture.privateWorkout.id },
      }).expect(404);
    },
  );

  test.each(CREATE_REQUESTS)(
    "gets 409 from $title with the owner's id and changes no row",
    async ({ operation, buildInput }) => {
      const ownFixture = await createFixture(server);
      const input = await buildInput(ownFixture, provider);
      await sendRequest(ownFixture.owner.api, operation, input).expect(201);
      await takeChangedTables();

      await sendRequest(otherUser.api, operation, input).expect(409);

      expect(await takeChangedTables()).toEqual([]);
    },
  );
});

describe("notes, private workouts, birth year, food and measures", () => {
  const privateValues = [
    PRIVATE_TEXT,
    `"birthYear":${BIRTH_YEAR}`,
    fixture.privateWorkout.id,
    fixture.privateResult.id,
    fixture.privateFood.id,
    fixture.foodEntry.id,
    fixture.measure.id,
  ];

  /** Sends every GET request, and returns the private values that appear in a successful response. */
  async function listVisiblePrivateValues(user: TestUser) {
    let responseText = "";
    for (const { operation, buildInput } of VALID_REQUESTS.filter(
      (request) => request.operation.method === "get",
    )) {
      const response = await sendRequest(user.api, operation, await buildInput(fixture, provider));
      responseText += response.ok ? response.text : "";
    }
    return privateValues.filter((value) => responseText.includes(value));
  }

  test("reach their owner", async () => {
    expect(await listVisiblePrivateValues(fixture.owner)).toEqual(privateValues);
  });

  test("do not reach a member of the owner's squad", async () => {
    expect(await listVisiblePrivateValues(fixture.member)).toEqual([]);
  });

  test("do not reach a user outside the squad", async () => {
    expect(await listVisiblePrivateValues(otherUser)).toEqual([]);
  });
});

import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { buildResultInput } from "../../../test/builders.ts";
import { getItems } from "../../../test/requests.ts";
import { startTestServer, type TestUser } from "../../../test/testServer.ts";
import { insertWorkout } from "../../../test/workouts.ts";

const RESULT_COUNT = 5;
const FASTEST_RANKED_TIME_S = 100;

const server = await startTestServer();

// Few distinct values, so that ties and requests for the same result are frequent.
const fieldsArbitrary = fc
  .tuple(
    fc.oneof(
      fc.constantFrom(99, 100, 262, 300).map((timeS) => ({ timeS, reps: null, isCapped: false })),
      fc.constantFrom(77, 78).map((reps) => ({ timeS: null, reps, isCapped: true })),
    ),
    fc.record({ rx: fc.boolean(), performedOn: fc.constantFrom("2026-06-01", "2026-06-02") }),
  )
  .map(([score, details]) => ({ ...score, ...details }));

const operationArbitrary = fc.record({
  kind: fc.constantFrom("add", "add", "edit", "delete"),
  resultIndex: fc.nat(RESULT_COUNT - 1),
  fields: fieldsArbitrary,
});

/** The operations of one batch are sent concurrently. */
const batchesArbitrary = fc.array(fc.array(operationArbitrary, { minLength: 1, maxLength: 4 }), {
  minLength: 3,
  maxLength: 8,
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Result = Operation["fields"] & { id: string; createdAt: string; isPr: boolean };

function sendOperation(user: TestUser, workoutId: string, id: string, { kind, fields }: Operation) {
  switch (kind) {
    case "add":
      return user.api.post("/results").send(buildResultInput(workoutId, { id, ...fields }));
    case "edit":
      return user.api.patch(`/results/${id}`).send(fields);
    case "delete":
      return user.api.delete(`/results/${id}`);
  }
}

/** States the result order without `scoreNorm`, so that it checks the server independently. */
function compareResults(first: Result, second: Result) {
  return (
    Number(second.rx) - Number(first.rx) ||
    Number(first.isCapped) - Number(second.isCapped) ||
    Number(first.timeS) - Number(second.timeS) ||
    Number(second.reps) - Number(first.reps) ||
    first.performedOn.localeCompare(second.performedOn) ||
    first.createdAt.localeCompare(second.createdAt) ||
    first.id.localeCompare(second.id)
  );
}

function getExpectedRecords(results: Result[]) {
  const rankedResults = results.filter(({ timeS }) => timeS === null || timeS >= FASTEST_RANKED_TIME_S);
  return rankedResults.sort(compareResults).slice(0, 1);
}

test("leaves exactly the best result as the PR after random, partly concurrent writes", async () => {
  const { id: workoutId } = await insertWorkout(server, {
    timeCapS: 720,
    maxRankedScoreNorm: -FASTEST_RANKED_TIME_S,
  });

  const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
    const user = await server.createUser();
    const idPrefix = randomUUID().slice(0, -1);
    for (const batch of batches) {
      const responses = await Promise.all(
        batch.map((operation) =>
          sendOperation(user, workoutId, `${idPrefix}${operation.resultIndex}`, operation),
        ),
      );
      const results: Result[] = await getItems(user, "/results");

      expect(responses.filter(({ ok, notFound }) => !ok && !notFound).map(({ body }) => body)).toEqual([]);
      expect(results.filter(({ isPr }) => isPr)).toEqual(getExpectedRecords(results));
    }
  });

  await fc.assert(property, { seed: 20_270_110, numRuns: 40 });
}, 300_000);

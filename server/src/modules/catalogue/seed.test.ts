import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { createResult } from "../../../test/requests.ts";
import { startTestServer } from "../../../test/testServer.ts";
import { workouts } from "../../db/schema/workouts.ts";
import { getBenchmarkId } from "./benchmarks.ts";
import { seedCatalogue } from "./seed.ts";

const server = await startTestServer();
const user = await server.createUser();
const franId = getBenchmarkId("Fran");

async function getBody(path: string) {
  return (await user.api.get(path).expect(200)).body;
}

async function overwriteFran() {
  await server.db
    .update(workouts)
    .set({ name: "Outdated name", timeCapS: 600, prescription: null })
    .where(eq(workouts.id, franId));
}

test.each(["/benchmarks", "/movements"])("leaves %s unchanged when run again", async (path) => {
  const expectedBody = await getBody(path);

  await seedCatalogue(server.db);

  expect(await getBody(path)).toEqual(expectedBody);
});

test("updates a benchmark that differs from its seed file", async () => {
  const expectedBody = await getBody(`/workouts/${franId}`);
  await overwriteFran();

  await seedCatalogue(server.db);

  expect(await getBody(`/workouts/${franId}`)).toEqual(expectedBody);
});

test("keeps the results of a benchmark that it updates", async () => {
  const result = await createResult(user, franId, { timeS: 262 });
  await overwriteFran();

  await seedCatalogue(server.db);

  expect((await getBody(`/workouts/${franId}/results`)).items).toMatchObject([{ id: result.id, isPr: true }]);
});

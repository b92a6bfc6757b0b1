import { expect, test } from "vitest";
import { buildProfileInput } from "../../../test/builders.ts";
import { getJson, saveProfile } from "../../../test/requests.ts";
import { startTestServer } from "../../../test/testServer.ts";
import { getCurrentYear } from "./schemas.ts";

const server = await startTestServer();

test.each([
  { displayName: "Jo" },
  { displayName: "x".repeat(30) },
  { displayName: "Zoë O’Neil 💪" },
  { birthYear: getCurrentYear() - 14 },
  { birthYear: getCurrentYear() - 110 },
  { kcalTarget: 2400, proteinGTarget: 160, carbsGTarget: 0, fatGTarget: null },
])("saves a profile with %j", async (fields) => {
  const user = await server.createUser(fields);

  const { body } = await user.api.get("/me").expect(200);

  expect(body.profile).toMatchObject(fields);
});

test.each([
  ["displayName", " J "],
  ["displayName", "x".repeat(31)],
  ["sex", undefined],
  ["birthYear", getCurrentYear() - 13],
  ["birthYear", getCurrentYear() - 111],
  ["birthYear", "1992"],
  ["units", "stone"],
  ["kcalTarget", 0],
  ["proteinGTarget", -1],
  ["fatGTarget", 2001],
])("rejects %s %j and saves nothing", async (field, value) => {
  const user = await server.createUserWithoutProfile();

  const { body } = await user.api
    .put("/me")
    .send({ ...buildProfileInput(), [field]: value })
    .expect(422);

  expect(Object.keys(body.fieldErrors)).toEqual([field]);
  await user.api.get("/me").expect(200, { userId: user.userId, profile: null });
});

test("clears the targets that a later save omits", async () => {
  const user = await server.createUser({ kcalTarget: 2400, proteinGTarget: 160 });

  await saveProfile(user, { kcalTarget: 2200 });

  expect((await getJson(user, "/me")).profile).toMatchObject({ kcalTarget: 2200, proteinGTarget: null });
});

test("does not let a user set their fitness level", async () => {
  const user = await server.createUserWithoutProfile();

  const { body } = await user.api
    .put("/me")
    .send({ ...buildProfileInput(), fitnessLevel: 99 })
    .expect(200);

  expect(body.profile.fitnessLevel).toBeNull();
});

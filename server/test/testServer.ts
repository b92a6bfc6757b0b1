import { randomUUID } from "node:crypto";
import { pino } from "pino";
import supertest from "supertest";
import { afterAll, inject } from "vitest";
import { devConfig } from "../dev/config.ts";
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from "../dev/databases.ts";
import type { ServerConfig } from "../src/config.ts";
import { createSession } from "../src/modules/auth/sessions.ts";
import type { ProfileInput } from "../src/modules/profiles/schemas.ts";
import { startServer } from "../src/server.ts";
import { buildProfileInput } from "./builders.ts";

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer["createUser"]>>;

/** Starts the real server on a fresh, seeded database for the duration of the test file. */
export async function startTestServer(configOverrides: Partial<ServerConfig> = {}) {
  const templateUrl = inject("templateDatabaseUrl");
  const databaseUrl = replaceDatabaseName(templateUrl, `repmark_test_${randomUUID().replaceAll("-", "")}`);
  await createDatabaseIfMissing(databaseUrl, getDatabaseName(templateUrl));
  const config = { ...devConfig, DATABASE_URL: databaseUrl, PORT: 0, ...configOverrides };
  const { httpServer, dependencies, stop } = await startServer(config, pino({ level: "error" }));
  afterAll(async () => {
    await stop();
    await dropDatabase(databaseUrl);
  });

  function createClient(accessToken: string) {
    return supertest.agent(httpServer).auth(accessToken, { type: "bearer" });
  }

  async function createUserWithoutProfile() {
    const session = await createSession(dependencies, {
      issuer: "https://issuer.test",
      subject: randomUUID(),
    });
    return { ...session, api: createClient(session.accessToken) };
  }

  async function createUser(profile: Partial<ProfileInput> = {}) {
    const user = await createUserWithoutProfile();
    await user.api.put("/me").send(buildProfileInput(profile)).expect(200);
    return user;
  }

  function createUsers(userCount: number) {
    return Promise.all(Array.from({ length: userCount }, () => createUser()));
  }

  return {
    db: dependencies.db,
    databaseUrl,
    anonymousApi: supertest(httpServer),
    createClient,
    createUser,
    createUsers,
    createUserWithoutProfile,
  };
}

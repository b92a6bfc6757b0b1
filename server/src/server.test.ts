import { once } from "node:events";
import { Agent } from "node:http";
import type { AddressInfo } from "node:net";
import { sql } from "drizzle-orm";
import { pino } from "pino";
import supertest from "supertest";
import { describe, expect, onTestFinished, test } from "vitest";
import { devConfig } from "../dev/config.ts";
import { replaceDatabaseName } from "../dev/databases.ts";
import { buildResultInput, buildWorkoutInput } from "../test/builders.ts";
import { sendDuringTransaction } from "../test/locks.ts";
import { createWorkout } from "../test/requests.ts";
import { startTestServer } from "../test/testServer.ts";
import type { Queryable } from "./db/connection.ts";
import { lockProfile } from "./modules/profiles/queries.ts";
import { startServer } from "./server.ts";

const APPLICATION_NAME = "instance_under_test";

const server = await startTestServer();
const user = await server.createUser();
const workout = await createWorkout(user);

/** Starts a second instance, which a test can stop or disconnect while `server` observes it. */
async function startInstance(databaseUrl = server.databaseUrl) {
  const url = new URL(databaseUrl);
  url.searchParams.set("application_name", APPLICATION_NAME);
  const logLines: string[] = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const instance = await startServer({ ...devConfig, DATABASE_URL: url.href, PORT: 0 }, logger);
  onTestFinished(instance.stop);
  const { port } = instance.httpServer.address() as AddressInfo;
  const api = supertest.agent(`http://localhost:${port}`).auth(user.accessToken, { type: "bearer" });
  return { ...instance, api, logLines };
}

function lockUserProfile(tx: Queryable) {
  return lockProfile(tx, user.userId);
}

function terminateInstanceConnections() {
  return server.db.execute(sql`
    select pg_terminate_backend(pid, 30000) from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME}`);
}

describe("health", () => {
  test("is ok while the database responds", async () => {
    await server.anonymousApi.get("/health").expect(200, { status: "ok" });
  });

  test("is 503 without the database", async () => {
    const { api } = await startInstance(replaceDatabaseName(server.databaseUrl, "repmark_test_missing"));

    const { body } = await api.get("/health").expect(503);

    expect(body.code).toBe("unavailable");
  });
});

describe("lost database connections", () => {
  test("are replaced when they were idle", async () => {
    const { api, dependencies } = await startInstance();
    await api.get("/me").expect(200);

    await terminateInstanceConnections();

    await expect.poll(() => dependencies.db.$client.totalCount).toBe(0);
    await api.get("/me").expect(200);
  });

  test("fail the write in progress, which a replay then creates", async () => {
    const { api } = await startInstance();
    const input = buildResultInput(workout.id, { timeS: 262 });

    const request = api.post("/results").send(input);
    const { body } = await sendDuringTransaction(
      server.db,
      lockUserProfile,
      request,
      terminateInstanceConnections,
    );

    expect(body).toEqual({ code: "internal_error", message: "The request failed unexpectedly." });
    await api.post("/results").send(input).expect(201);
  });

  test("leave the pool when they fail at the start of a transaction", async () => {
    const { db } = (await startInstance()).dependencies;
    db.$client.once("acquire", (client) => void client.end());

    await expect(db.transaction(lockUserProfile)).rejects.toThrow("begin");

    expect(db.$client.totalCount).toBe(0);
  });
});

describe("stopping", () => {
  test("finishes a request in progress", async () => {
    const { api, stop } = await startInstance();
    const request = api.post("/results").send(buildResultInput(workout.id, { timeS: 262 }));

    const response = await sendDuringTransaction(server.db, lockUserProfile, request, () => void stop());

    expect(response.status).toBe(201);
  });

  test("closes a keep-alive connection after its request in progress", async () => {
    const { api, httpServer, stop } = await startInstance();
    httpServer.keepAliveTimeout = 3_600_000;
    const closeEvent = once(httpServer, "close");
    const request = api
      .post("/results")
      .agent(new Agent({ keepAlive: true }))
      .send(buildResultInput(workout.id, { timeS: 262 }));

    await sendDuringTransaction(server.db, lockUserProfile, request, () => void stop());

    await expect(closeEvent).resolves.toEqual([]);
  });

  test("closes the database pool once when it is requested twice", async () => {
    const { dependencies, stop } = await startInstance();

    await Promise.all([stop(), stop()]);

    expect(dependencies.db.$client.ended).toBe(true);
  });
});

describe("logs", () => {
  test("contain a request's path and status, without its search text", async () => {
    const { api, logLines, stop } = await startInstance();

    await api.get("/workouts").query({ q: "confidential" }).expect(200);
    await stop();

    expect(logLines.join("")).toMatch(/"path":"\/workouts".*"statusCode":200/);
    expect(logLines.join("")).not.toContain("confidential");
  });

  test("contain no token", async () => {
    const { api, logLines, stop } = await startInstance();

    const { body: session } = await api
      .post("/auth/refresh")
      .send({ refreshToken: user.refreshToken })
      .expect(200);
    await stop();

    const log = logLines.join("");
    const tokens = [user.accessToken, user.refreshToken, session.accessToken, session.refreshToken];
    expect(log).toContain("/auth/refresh");
    expect(tokens.filter((token) => log.includes(token))).toEqual([]);
  });

  test("contain the cause of a failed statement, without the user's data", async () => {
    const { api, logLines } = await startInstance();
    await server.db.execute(
      sql`alter table workouts add constraint failing_check check (scoring <> 'load') not valid`,
    );
    onTestFinished(async () => {
      await server.db.execute(sql`alter table workouts drop constraint failing_check`);
    });

    await api
      .post("/workouts")
      .send(buildWorkoutInput({ name: "confidential", scoring: "load" }))
      .expect(500);

    expect(logLines.join("")).toContain("failing_check");
    expect(logLines.join("")).not.toContain("confidential");
  });
});

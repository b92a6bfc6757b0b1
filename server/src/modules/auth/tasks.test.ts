import { addDays } from "date-fns";
import { eq } from "drizzle-orm";
import { expect, test, vi } from "vitest";
import { startTestServer } from "../../../test/testServer.ts";
import { sessions } from "../../db/schema/auth.ts";
import { runTask } from "../../maintenance/runTask.ts";
import { deleteExpiredSessionsTask } from "./tasks.ts";

const server = await startTestServer();

test.each([
  [89, 1],
  [91, 0],
])("after %i unused days a user has %i sessions", async (dayCount, expectedSessionCount) => {
  const { userId } = await server.createUser();
  vi.setSystemTime(addDays(new Date(), dayCount));

  await runTask(server.db, deleteExpiredSessionsTask);

  expect(await server.db.$count(sessions, eq(sessions.userId, userId))).toBe(expectedSessionCount);
});

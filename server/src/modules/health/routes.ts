import { sql } from "drizzle-orm";
import { z } from "zod";
import { ApiError } from "../../http/errors.ts";
import { defineRoute } from "../../http/route.ts";

export const healthRoutes = [
  defineRoute({
    operationId: "getHealth",
    summary: "Check that the server and its database respond",
    method: "get",
    path: "/health",
    access: "public",
    responses: { 200: z.object({ status: z.literal("ok") }) },
    async handle(_request, { db }) {
      await db.execute(sql`select 1`).catch(() => {
        throw new ApiError("unavailable", "The database is unreachable.");
      });
      return { status: 200, body: { status: "ok" as const } };
    },
  }),
];

import express from "express";
import { pinoHttp } from "pino-http";
import supertest from "supertest";
import { expect, test } from "vitest";
import { handleError } from "./errorHandler.ts";

test("reports another service's 4xx response as a server failure", async () => {
  const app = express()
    .use(pinoHttp({ level: "silent" }))
    .get("/", () => {
      throw Object.assign(new Error("The client secret was rejected."), { status: 401 });
    })
    .use(handleError);

  const response = await supertest(app).get("/").expect(500);

  expect(response.body.code).toBe("internal_error");
});

import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { setTimeout as delay } from "node:timers/promises";
import cors from "cors";
import express, { type Request, type RequestHandler, type Router } from "express";
import { type Fault, faultSchema, takeFault } from "./faults";
import { SAMPLE_USER_ID } from "./fixtures/profiles";
import { type Handlers, MockError, type OperationId } from "./handler";
import { handlers } from "./handlers";
import { type Operation, operations } from "./operations";
import { MockStore } from "./store";

interface RecordedRequest {
  operationId: OperationId;
  userId: string;
  query: unknown;
  body: unknown;
}

interface MockState {
  store: MockStore;
  faults: Fault[];
  /** Handlers that replace the default ones. A handler may return a promise to hold its response back. */
  stubs: Handlers;
  requests: RecordedRequest[];
}

export interface MockApi extends MockState {
  url: string;
  reset: () => void;
  close: () => Promise<void>;
}

function createState(): MockState {
  return { store: new MockStore(), faults: [], stubs: {}, requests: [] };
}

function readToken(request: Request): { userId: string; generation: number } {
  const [userId = "", generation] = (request.headers.authorization ?? "").replace("Bearer ", "").split(".");
  return { userId, generation: Number(generation) };
}

function runHandler(
  { store, stubs }: MockState,
  operation: Operation,
  request: Request,
  fault: Fault | undefined,
): unknown {
  const { userId, generation } = readToken(request);
  if (fault?.status) {
    throw new MockError(fault.status, fault.code ?? "internal_error", { fieldErrors: fault.fieldErrors });
  }
  if (!operation.isPublic && generation !== store.tokenGeneration) {
    throw new MockError(401, "invalid_token");
  }
  const handler = (stubs[operation.operationId] ?? handlers[operation.operationId]) as (
    mockRequest: object,
  ) => unknown;
  return handler({
    store,
    userId,
    path: request.params,
    query: request.query,
    body: request.body as unknown,
  });
}

function createRouteHandler(state: MockState, operation: Operation): RequestHandler {
  return async (request, response) => {
    const { operationId } = operation;
    const body = request.body as { id?: string } | undefined;
    state.requests.push({
      operationId,
      userId: readToken(request).userId,
      query: { ...request.query },
      body,
    });
    const fault = takeFault(state.faults, operationId, request.params.id ?? body?.id);
    if (fault?.delayMs) {
      await delay(fault.delayMs, undefined, { ref: false });
    }
    let responseBody: unknown;
    try {
      responseBody =
        fault?.drop === "request" ? undefined : await runHandler(state, operation, request, fault);
    } catch (error) {
      const { status, code, message, details } =
        error instanceof MockError ? error : new MockError(500, "internal_error", { message: String(error) });
      response.status(status);
      responseBody = { code, message, ...details };
    }
    if (fault?.drop) {
      request.socket.destroy();
    } else {
      response.json(responseBody);
    }
  };
}

function createControlRouter(state: MockState): Router {
  return express
    .Router()
    .get("/sign-in-method", (_request, response) => {
      response.json({ signInInput: { code: SAMPLE_USER_ID, codeVerifier: "unused", redirectUri: "unused" } });
    })
    .put("/faults", (request, response) => {
      const { data, error } = faultSchema.array().safeParse(request.body);
      state.faults = data ?? state.faults;
      response.status(error ? 422 : 200).json(error?.issues ?? data);
    });
}

/** Serves every operation of openapi.json from memory. Port 0 picks a free port. */
export async function startMockApi(port = 0): Promise<MockApi> {
  const state = createState();
  const app = express()
    .set("etag", false)
    .use(cors(), express.json())
    .use("/dev", createControlRouter(state));
  for (const operation of operations) {
    app[operation.method](operation.path, createRouteHandler(state, operation));
  }
  const server = app.listen(port, "127.0.0.1");
  await once(server, "listening");

  return Object.assign(state, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    reset: () => void Object.assign(state, createState()),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  });
}

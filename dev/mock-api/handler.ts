import type { ErrorCode } from "@/services/api/generated";
import type * as sdk from "@/services/api/generated/sdk.gen";
import type { MockStore } from "./store";

export type OperationId = keyof typeof sdk;

type RequestOf<Id extends OperationId> = NonNullable<Parameters<(typeof sdk)[Id]>[0]>;
type ResponseOf<Id extends OperationId> = Extract<
  Awaited<ReturnType<(typeof sdk)[Id]>>,
  { status: number }
>["data"];

export interface MockRequest<Id extends OperationId> {
  userId: string;
  store: MockStore;
  path: NonNullable<RequestOf<Id>["path"]>;
  /** As in a URL, every value is text. */
  query: { [Name in keyof NonNullable<RequestOf<Id>["query"]>]?: string };
  body: RequestOf<Id>["body"];
}

export type Handler<Id extends OperationId> = (
  request: MockRequest<Id>,
) => ResponseOf<Id> | Promise<ResponseOf<Id>>;

export type Handlers = { [Id in OperationId]?: Handler<Id> };

export class MockError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: object = {},
  ) {
    super(`The mock API answered ${status} ${code}.`);
  }
}

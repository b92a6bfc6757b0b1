import { z } from "zod";
import { zErrorCode } from "@/services/api/generated/zod.gen";

/** How to treat matching requests. A fault without `operationId` and `rowId` matches every request. */
export const faultSchema = z.strictObject({
  operationId: z.string().optional(),
  /** Matches the id in the request's path or body. */
  rowId: z.string().optional(),
  /** How many requests to affect. Without it, the fault lasts until it is cleared. */
  count: z.int().min(1).optional(),
  delayMs: z.int().min(0).optional(),
  /** Answers with this status instead of handling the request. */
  status: z.int().min(400).max(599).optional(),
  code: zErrorCode.optional(),
  fieldErrors: z.record(z.string(), z.array(z.string())).optional(),
  /** Closes the connection before the request is handled, or after it was handled but before the response. */
  drop: z.enum(["request", "response"]).optional(),
});

export type Fault = z.output<typeof faultSchema>;

/** Returns the first matching fault, and counts the request against it. */
export function takeFault(faults: Fault[], operationId: string, rowId: unknown): Fault | undefined {
  const fault = faults.find(
    (candidate) =>
      candidate.count !== 0 &&
      (candidate.operationId ?? operationId) === operationId &&
      (candidate.rowId ?? rowId) === rowId,
  );
  if (fault?.count !== undefined) {
    fault.count -= 1;
  }
  return fault;
}

import { and, eq } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { getOnlyRow } from "../../db/rows.ts";
import { type BodyMeasureRow, bodyMeasures } from "../../db/schema/measures.ts";
import { createIdConflictError, createNotFoundError, createValidationError } from "../../http/errors.ts";
import { lockProfile } from "../profiles/queries.ts";
import { findOwnMeasure } from "./queries.ts";
import { type MeasureChanges, type MeasureInput, measureMetricSchema } from "./schemas.ts";

function assertHasValue(measure: MeasureChanges): void {
  const metrics = measureMetricSchema.options;
  if (!metrics.some((metric) => typeof measure[metric] === "number")) {
    throw createValidationError({ body: [`Requires at least one of ${metrics.join(", ")}`] });
  }
}

export function createMeasure(
  db: Queryable,
  userId: string,
  input: MeasureInput,
): Promise<{ measure: BodyMeasureRow; isCreated: boolean }> {
  assertHasValue(input);
  return db.transaction(async (tx) => {
    await lockProfile(tx, userId);
    const [createdMeasure] = await tx
      .insert(bodyMeasures)
      .values({ ...input, userId })
      .onConflictDoNothing()
      .returning();
    const measure = createdMeasure ?? (await findOwnMeasure(tx, userId, input.id));
    if (!measure) {
      throw createIdConflictError(input.id);
    }
    return { measure, isCreated: createdMeasure !== undefined };
  });
}

export function updateMeasure(
  db: Queryable,
  userId: string,
  measureId: string,
  changes: MeasureChanges,
): Promise<BodyMeasureRow> {
  return db.transaction(async (tx) => {
    await lockProfile(tx, userId);
    const measure = await findOwnMeasure(tx, userId, measureId);
    if (!measure) {
      throw createNotFoundError("measure", measureId);
    }
    const changedMeasure = { ...measure, ...changes };
    assertHasValue(changedMeasure);
    return tx
      .update(bodyMeasures)
      .set(changedMeasure)
      .where(eq(bodyMeasures.id, measureId))
      .returning()
      .then(getOnlyRow);
  });
}

export function deleteMeasure(db: Queryable, userId: string, measureId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockProfile(tx, userId);
    const { rowCount } = await tx
      .delete(bodyMeasures)
      .where(and(eq(bodyMeasures.id, measureId), eq(bodyMeasures.userId, userId)));
    if (rowCount === 0) {
      throw createNotFoundError("measure", measureId);
    }
  });
}

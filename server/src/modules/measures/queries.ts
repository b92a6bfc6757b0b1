import { and, desc, eq, gte, isNotNull, sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { type BodyMeasureRow, bodyMeasures } from "../../db/schema/measures.ts";
import { createPage, datedSortKeySchema, decodeCursor, type Page } from "../../http/pagination.ts";
import { samplePoints } from "./sampling.ts";
import type { MeasureListQuery, MeasureSeries, MeasureSeriesQuery } from "./schemas.ts";

const PAGE_SIZE = 50;

export async function findOwnMeasure(
  db: Queryable,
  userId: string,
  measureId: string,
): Promise<BodyMeasureRow | undefined> {
  const [measure] = await db
    .select()
    .from(bodyMeasures)
    .where(and(eq(bodyMeasures.id, measureId), eq(bodyMeasures.userId, userId)));
  return measure;
}

export async function listOwnMeasures(
  db: Queryable,
  userId: string,
  { from, cursor }: MeasureListQuery,
): Promise<Page<BodyMeasureRow>> {
  const sortKey = decodeCursor(datedSortKeySchema, cursor);
  const rows = await db
    .select()
    .from(bodyMeasures)
    .where(
      and(
        eq(bodyMeasures.userId, userId),
        from === undefined ? undefined : gte(bodyMeasures.measuredOn, from),
        sortKey &&
          sql`(${bodyMeasures.measuredOn}, ${bodyMeasures.createdAt}, ${bodyMeasures.id}) < ${sortKey}`,
      ),
    )
    .orderBy(desc(bodyMeasures.measuredOn), desc(bodyMeasures.createdAt), desc(bodyMeasures.id))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, PAGE_SIZE, (measure) => [measure.measuredOn, measure.createdAt, measure.id]);
}

export async function getMeasureSeries(
  db: Queryable,
  userId: string,
  { metric, from }: MeasureSeriesQuery,
): Promise<MeasureSeries> {
  const dailyPoints = await db
    .selectDistinctOn([bodyMeasures.measuredOn], {
      id: bodyMeasures.id,
      measuredOn: bodyMeasures.measuredOn,
      value: sql`${bodyMeasures[metric]}`.mapWith(Number),
    })
    .from(bodyMeasures)
    .where(and(eq(bodyMeasures.userId, userId), isNotNull(bodyMeasures[metric])))
    .orderBy(bodyMeasures.measuredOn, desc(bodyMeasures.createdAt), desc(bodyMeasures.id));
  return {
    points: samplePoints(dailyPoints.filter((point) => from === undefined || point.measuredOn >= from)),
    latestPoint: dailyPoints.at(-1) ?? null,
  };
}

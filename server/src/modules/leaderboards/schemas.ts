import { z } from "zod";
import { booleanQuerySchema } from "../../http/fields.ts";
import { cursorQuerySchema } from "../../http/pagination.ts";
import { sexSchema } from "../profiles/schemas.ts";
import { scoreSchema } from "../results/schemas.ts";

export const workoutParamsSchema = z.object({ workoutId: z.uuid() });

const ageBracketSchema = z
  .enum(["14-17", "18-34", "35-39", "40-44", "45-49", "50-54", "55-59", "60-64", "65-plus"])
  .meta({ id: "AgeBracket" });

export const leaderboardFilterSchema = z.object({
  sex: sexSchema.optional(),
  age: ageBracketSchema.optional(),
  rx: booleanQuerySchema.optional().meta({ description: "`true` leaves out scaled results." }),
  scope: z.enum(["world", "squad"]).meta({ id: "LeaderboardScope" }).optional(),
  squadId: z.uuid().optional().meta({ description: "Required when `scope` is `squad`." }),
});

export const leaderboardQuerySchema = leaderboardFilterSchema.extend(cursorQuerySchema.shape);

const rowFields = {
  userId: z.uuid(),
  displayName: z.string(),
  ...scoreSchema.shape,
  rx: z.boolean(),
  performedOn: z.iso.date(),
};

const currentUserRowSchema = z
  .object({ rank: z.int().nullable(), ...rowFields })
  .meta({ id: "CurrentUserRow", description: "`rank` is null when the filter leaves the caller out." });

export const leaderboardSchema = z
  .object({
    items: z.array(z.object({ rank: z.int(), ...rowFields }).meta({ id: "LeaderboardRow" })),
    currentUserRow: z.union([currentUserRowSchema, z.null()]),
    userCount: z.int(),
    nextCursor: z.string().nullable(),
  })
  .meta({
    id: "Leaderboard",
    description:
      "`currentUserRow` is null without a ranked result. Later pages repeat the `userCount` and the caller's rank of the first.",
  });

const bucketSchema = z
  .object({ rx: z.boolean(), worstScore: scoreSchema, bestScore: scoreSchema, userCount: z.int() })
  .meta({
    id: "DistributionBucket",
    description:
      "The bounds are inclusive, in whole seconds, rounds, reps or kilograms. Outliers count in the nearest bucket.",
  });

export const distributionSchema = z
  .object({
    buckets: z.array(bucketSchema).meta({
      description:
        "About 18, from worst to best. Scaled, capped and failed scores have buckets of their own.",
    }),
    currentUserBucketIndex: z
      .int()
      .nullable()
      .meta({ description: "Null unless the caller is on the leaderboard." }),
    beatenPercent: z.number().nullable().meta({
      description:
        "The share of the leaderboard's other users whom the caller beats; null if there are none.",
    }),
  })
  .meta({ id: "Distribution" });

export const standingSchema = z
  .object({
    sex: sexSchema,
    rank: z.int().nullable().meta({ description: "Null without a ranked result." }),
    userCount: z.int(),
    percentile: z.number().nullable(),
    missingUserCount: z.int().meta({ description: "How many more users a percentile needs; 0 with enough." }),
  })
  .meta({ id: "Standing", description: "The caller's best result among all users of the same sex." });

export type AgeBracket = z.output<typeof ageBracketSchema>;
export type LeaderboardFilter = z.output<typeof leaderboardFilterSchema>;
export type Leaderboard = z.output<typeof leaderboardSchema>;
export type DistributionBucket = z.output<typeof bucketSchema>;
export type Distribution = z.output<typeof distributionSchema>;
export type Standing = z.output<typeof standingSchema>;

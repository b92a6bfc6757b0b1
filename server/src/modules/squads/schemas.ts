import { z } from "zod";
import { createTextSchema, idParamsSchema, timestampSchema } from "../../http/fields.ts";
import { scoreSchema } from "../results/schemas.ts";
import { workoutSchema } from "../workouts/schemas.ts";

/** Includes the owner. */
export const MAX_MEMBER_COUNT = 50;

const squadRoleSchema = z.enum(["owner", "member"]).meta({ id: "SquadRole" });

export const squadChangesSchema = z.object({ name: createTextSchema(2, 40) }).meta({ id: "SquadChanges" });

export const squadInputSchema = z
  .object({ id: z.uuid(), ...squadChangesSchema.shape })
  .meta({ id: "SquadInput" });

export const squadJoinInputSchema = z
  .object({ inviteCode: z.string().max(500).meta({ description: "Case, spaces and dashes are ignored." }) })
  .meta({ id: "SquadJoinInput" });

export const squadTransferInputSchema = z
  .object({ userId: z.uuid().meta({ description: "The member who becomes the owner." }) })
  .meta({ id: "SquadTransferInput" });

export const squadMemberParamsSchema = idParamsSchema.extend({ userId: z.uuid() });

const squadActivitySchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    displayName: z.string(),
    workout: z
      .object(
        workoutSchema.pick({ id: true, name: true, scoring: true, repUnit: true, timeCapS: true }).shape,
      )
      .meta({ id: "SquadActivityWorkout" }),
    performedOn: z.iso.date(),
    ...scoreSchema.shape,
    rx: z.boolean(),
    isPr: z.boolean(),
  })
  .meta({ id: "SquadActivity", description: "A member's result on a public workout." });

export const squadFeedItemSchema = z
  .object({
    ...squadActivitySchema.shape,
    squadRank: z.int().nullable().meta({
      description:
        "The rank of the member's best result on the squad's unfiltered leaderboard; null without a ranked result.",
    }),
  })
  .meta({ id: "SquadFeedItem" });

const squadSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    role: squadRoleSchema,
    memberCount: z.int(),
    latestActivity: z
      .union([squadActivitySchema, z.null()])
      .meta({ description: "The first item of the feed; null while the feed is empty." }),
  })
  .meta({ id: "SquadSummary" });

export const squadListSchema = z.object({ items: z.array(squadSummarySchema) }).meta({ id: "SquadList" });

const squadMemberSchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string(),
    role: squadRoleSchema,
    fitnessLevel: z.int().nullable(),
    joinedAt: timestampSchema,
  })
  .meta({ id: "SquadMember" });

export const squadSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    role: squadRoleSchema,
    inviteCode: z.string().nullable().meta({ description: "Null unless the caller is the owner." }),
    members: z
      .array(squadMemberSchema)
      .max(MAX_MEMBER_COUNT)
      .meta({ description: "Highest fitness level first." }),
    createdAt: timestampSchema,
  })
  .meta({ id: "Squad" });

export type Squad = z.output<typeof squadSchema>;
export type SquadActivity = z.output<typeof squadActivitySchema>;
export type SquadFeedItem = z.output<typeof squadFeedItemSchema>;
export type SquadInput = z.output<typeof squadInputSchema>;
export type SquadRole = z.output<typeof squadRoleSchema>;
export type SquadSummary = z.output<typeof squadSummarySchema>;

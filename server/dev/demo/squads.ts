import { differenceInCalendarDays, parseISO, subDays, subMinutes } from "date-fns";
import type { Queryable } from "../../src/db/connection.ts";
import { results } from "../../src/db/schema/results.ts";
import { squadMembers, squads } from "../../src/db/schema/squads.ts";
import { generateInviteCode } from "../../src/modules/squads/inviteCodes.ts";
import type { ModelledUser } from "./modelledUsers.ts";
import { createDemoId, type Random } from "./random.ts";
import { buildResult, type ModelledWorkout, modelScore, needsScaling, type NewResult } from "./scoreModel.ts";

/** Somewhat longer than the feed. */
const ACTIVE_DAY_COUNT = 40;
const SQUAD_AGE_DAYS = 300;

interface SquadPlan {
  name: string;
  isOwnedByDemo: boolean;
  /** The generated users, without the demo user. */
  generatedUserCount: number;
  /** The probability that a member also did a workout of the demo user. */
  participationProbability: number;
  /** How many days before the demo user a member may have done that workout. */
  maxDayOffset: number;
}

const SQUAD_PLANS: SquadPlan[] = [
  {
    name: "6 AM crew",
    isOwnedByDemo: true,
    generatedUserCount: 11,
    participationProbability: 0.4,
    maxDayOffset: 0,
  },
  {
    name: "Garage gym club",
    isOwnedByDemo: false,
    generatedUserCount: 6,
    participationProbability: 0.5,
    maxDayOffset: 3,
  },
];

interface DemoData {
  demoUserId: string;
  demoResults: NewResult[];
  generatedUsers: ModelledUser[];
  models: ModelledWorkout[];
}

/** The member repeats some of the demo user's recent workouts, so that the squad's leaderboards have several rows. */
function generateMemberResults(
  random: Random,
  user: ModelledUser,
  plan: SquadPlan,
  { demoResults, models }: DemoData,
): NewResult[] {
  const now = new Date();
  return demoResults.flatMap((demoResult) => {
    const model = models.find(({ workout }) => workout.id === demoResult.workoutId);
    const daysAgo =
      differenceInCalendarDays(now, parseISO(demoResult.performedOn)) +
      random.drawInteger(0, plan.maxDayOffset);
    if (!model || daysAgo > ACTIVE_DAY_COUNT || !random.drawBoolean(plan.participationProbability)) {
      return [];
    }
    const score = modelScore(user, model, 0.3 * random.drawNormal());
    return {
      ...buildResult(user, model.workout, daysAgo, {
        ...score,
        rx: !needsScaling(user, model.workout),
      }),
      // The user may already have a community result on this workout and date.
      id: createDemoId(`${user.id} ${demoResult.id}`),
      createdAt: subMinutes(subDays(now, daysAgo), random.drawInteger(1, 120)),
    };
  });
}

export async function insertSquads(tx: Queryable, random: Random, data: DemoData): Promise<void> {
  const remainingUsers = [...data.generatedUsers];
  for (const plan of SQUAD_PLANS) {
    const generatedUsers = remainingUsers.splice(0, plan.generatedUserCount);
    const squadId = createDemoId(plan.name);
    const ownerId = plan.isOwnedByDemo ? data.demoUserId : random.drawItem(generatedUsers).id;
    const createdAt = subDays(new Date(), SQUAD_AGE_DAYS);
    const members = [data.demoUserId, ...generatedUsers.map((user) => user.id)].map((userId) => ({
      squadId,
      userId,
      joinedAt:
        userId === ownerId
          ? createdAt
          : subDays(new Date(), random.drawInteger(ACTIVE_DAY_COUNT, SQUAD_AGE_DAYS)),
    }));
    await tx
      .insert(squads)
      .values({ id: squadId, name: plan.name, ownerId, inviteCode: await generateInviteCode(tx), createdAt });
    await tx.insert(squadMembers).values(members);
    await tx
      .insert(results)
      .values(generatedUsers.flatMap((user) => generateMemberResults(random, user, plan, data)));
  }
}

import { getCurrentYear } from "../../src/modules/profiles/schemas.ts";
import { MAX_MEMBER_COUNT } from "../../src/modules/squads/schemas.ts";
import type { Random } from "../demo/random.ts";
import { getHistoryDate, HISTORY_DAY_COUNT } from "./dates.ts";
import { getId, hashInteger } from "./ids.ts";
import type { Row } from "./jobs.ts";
import { type Sizes, TRACKING_USER_INTERVAL, LONGEST_HISTORY_USER_INDEX } from "./sizes.ts";
import { drawZipfIndex, getProperName } from "./words.ts";

/** No identity provider has this address, so no one can sign in as a generated user. */
export const GENERATED_ISSUER = "https://scale.invalid";

export function isFemale(userIndex: number): boolean {
  return hashInteger(userIndex) % 100 < 45;
}

export function generateUser(userIndex: number): Row {
  return { id: getId("user", userIndex), issuer: GENERATED_ISSUER, subject: String(userIndex) };
}

export function generateProfile(random: Random, userIndex: number): Row {
  const age = Math.round(34 * Math.exp(0.29 * random.drawNormal()));
  return {
    id: getId("user", userIndex),
    display_name: `${getProperName(random.drawInteger(0, 5000))} ${getProperName(userIndex)}`,
    sex: isFemale(userIndex) ? "female" : "male",
    birth_year: getCurrentYear() - Math.min(85, Math.max(14, age)),
    units: random.drawItem(["metric", "imperial"]),
  };
}

export function generateMeasures(random: Random, userIndex: number): Row[] {
  if (userIndex % TRACKING_USER_INTERVAL !== 0) {
    return [];
  }
  const hasLongestHistory = userIndex === LONGEST_HISTORY_USER_INDEX;
  const weightKg = random.drawInteger(55, 105);
  return Array.from(
    { length: hasLongestHistory ? HISTORY_DAY_COUNT : random.drawInteger(1, 80) },
    (_, index) => ({
      id: getId("measure", (userIndex / TRACKING_USER_INTERVAL) * HISTORY_DAY_COUNT + index),
      user_id: getId("user", userIndex),
      measured_on: getHistoryDate(hasLongestHistory ? index : index * 7),
      weight_kg: (weightKg + random.drawNormal()).toFixed(1),
      body_fat_pct: random.drawBoolean(0.3) ? random.drawInteger(10, 30) : null,
    }),
  );
}

/** Most squads are small, and one in twenty is full. */
export function generateSquad(
  random: Random,
  sizes: Sizes,
  squadIndex: number,
): { squad: Row; members: Row[] } {
  const id = getId("squad", squadIndex);
  const memberCount = random.drawBoolean(0.05) ? MAX_MEMBER_COUNT : 2 + drawZipfIndex(random, 40, 3);
  const ownerIndex = random.drawInteger(0, sizes.userCount - 1);
  const otherIndexes = Array.from({ length: memberCount - 1 }, () =>
    random.drawInteger(0, sizes.userCount - 1),
  );
  return {
    squad: {
      id,
      name: `${getProperName(squadIndex)} crew`,
      owner_id: getId("user", ownerIndex),
      invite_code: `S${String(squadIndex).padStart(7, "0")}`.replaceAll("0", "A").replaceAll("1", "B"),
    },
    members: [...new Set([ownerIndex, ...otherIndexes])].map((userIndex) => ({
      squad_id: id,
      user_id: getId("user", userIndex),
    })),
  };
}

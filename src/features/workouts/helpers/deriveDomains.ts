import type { Domain, Movement, Scoring } from "@/services/api/generated";
import { zDomain } from "@/services/api/generated/zod.gen";

/** A mixed workout that lasts longer than this tests endurance, whatever its movements. */
const ENDURANCE_THRESHOLD_S = 1200;

/** The movements' domains, most frequent first. Ties keep the order of `zDomain`. */
function rankDomains(movements: Movement[]): Domain[] {
  const countMovements = (domain: Domain): number =>
    movements.filter((movement) => movement.domain === domain).length;
  return zDomain.options
    .filter((domain) => countMovements(domain) > 0)
    .sort((first, second) => countMovements(second) - countMovements(first));
}

/** The domains that a workout most likely tests, at most two. */
export function deriveDomains(scoring: Scoring, movements: Movement[], durationS: number | null): Domain[] {
  const domains = rankDomains(movements);
  if (scoring === "load") {
    const liftingDomains = domains.filter((domain) => domain === "strength" || domain === "power");
    return liftingDomains.length > 0 ? liftingDomains : ["strength"];
  }
  if (movements.length <= 1 || domains.every((domain) => domain === "endurance")) {
    return domains;
  }
  const isLong = durationS !== null && durationS > ENDURANCE_THRESHOLD_S;
  const secondDomain = isLong ? "endurance" : domains.find((domain) => domain !== "conditioning");
  return secondDomain ? ["conditioning", secondDomain] : ["conditioning"];
}

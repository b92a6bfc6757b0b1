import { MIN_SCORED_DOMAIN_COUNT } from "./scores.ts";
import type { Domain, Fitness } from "./schemas.ts";

/** Two and two of four or five scored domains, one and one of three, and none of fewer. Ties keep the input order. */
export function getStrengthsAndWeaknesses(
  scores: { domain: Domain; score: number }[],
): Pick<Fitness, "strengths" | "weaknesses"> {
  const count = scores.length < MIN_SCORED_DOMAIN_COUNT ? 0 : Math.floor(scores.length / 2);
  const highestFirst = scores
    .toSorted((first, second) => second.score - first.score)
    .map(({ domain }) => domain);
  return { strengths: highestFirst.slice(0, count), weaknesses: highestFirst.toReversed().slice(0, count) };
}

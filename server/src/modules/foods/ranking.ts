import type { FoodSource } from "./schemas.ts";

/** One query word. It matches a word that equals one of `forms` or starts with `prefix`. */
export interface QueryTerm {
  prefix: string;
  forms: string[];
}

export type Candidate = {
  id: string;
  source: FoodSource;
  head: string;
  details: string;
  brand: string;
  prominence: number;
  userCount: number;
  isOwn: boolean;
};

export function rankCandidates(candidates: Candidate[], terms: QueryTerm[]): Candidate[] {
  function computeCost({ head }: Candidate): number {
    return head.split(" ").filter((word) => !terms.some((term) => term.forms.includes(word))).length;
  }
  return candidates.toSorted(
    (left, right) =>
      computeCost(left) - computeCost(right) ||
      left.details.length - right.details.length ||
      left.id.localeCompare(right.id),
  );
}

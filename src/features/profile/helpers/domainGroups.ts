import type { DomainFitness, Fitness } from "@/services/api/generated";
import type { ColorName } from "@/shared/theme/colors";

const GROUP_NAMES = ["strengths", "average", "weaknesses", "scored", "unscored"] as const;

/** `scored` replaces the first three while there are too few scores to compare. */
export type DomainGroupName = (typeof GROUP_NAMES)[number];

export const DOMAIN_GROUP_COLORS: Record<DomainGroupName, ColorName> = {
  strengths: "success",
  average: "onSurfaceVariant",
  weaknesses: "warning",
  scored: "onSurfaceVariant",
  unscored: "onSurfaceVariant",
};

export function getDomainGroupName(fitness: Fitness, { domain, score }: DomainFitness): DomainGroupName {
  if (score === null) {
    return "unscored";
  }
  if (fitness.strengths.length === 0) {
    return "scored";
  }
  if (fitness.strengths.includes(domain)) {
    return "strengths";
  }
  return fitness.weaknesses.includes(domain) ? "weaknesses" : "average";
}

/** The groups that have a domain, from the highest score to the lowest. */
export function groupDomains(fitness: Fitness): { name: DomainGroupName; domains: DomainFitness[] }[] {
  const sortedDomains = [...fitness.domains].sort((left, right) => (right.score ?? 0) - (left.score ?? 0));
  return GROUP_NAMES.map((name) => ({
    name,
    domains: sortedDomains.filter((domain) => getDomainGroupName(fitness, domain) === name),
  })).filter((group) => group.domains.length > 0);
}

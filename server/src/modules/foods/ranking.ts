import type { FoodSource } from "./schemas.ts";

/** One query word. It matches a word that starts with `prefix` or is in `spellings`. */
export interface QueryTerm {
  prefix: string;
  /** The singular and plural forms of the typed word, then those of each synonym and correction, likeliest first. */
  spellings: string[][];
}

/** A match, with its name and brand as normalized words. `head` is the name before its first comma. */
export type Candidate = {
  id: string;
  source: FoodSource;
  head: string;
  details: string;
  brand: string;
  kcal: string;
  prominence: number;
  userCount: number;
  isOwn: boolean;
};

/** A match's cost is the sum of these. The match with the lowest cost comes first. */
const COSTS = {
  source: { common: 0, restaurant: 3.5, grocery: 4 },
  /** The last word of an English name says what the food is: rice cake is no rice, but brown rice is. */
  unmatchedNoun: 2,
  unmatchedHeadWord: 1,
  unmatchedDetailWord: 0.5,
  unmatchedPlainWord: 0.05,
  unmatchedUnusualWord: 1.5,
  partialWordMatch: 1.5,
  lessLikelySpelling: 1.5,
  detailMatch: 0.5,
  brandMatch: 0.5,
  keywordMatch: 1.5,
  prominencePoint: -0.25,
  tenfoldUserCount: -0.75,
  /** USDA lists more variants of a staple: twelve of long-grain white rice, two of wild rice. */
  twofoldVariantCount: -0.3,
  ownFood: -5,
};

/** Words that describe a food in its usual state, or that carry no meaning alone. */
const PLAIN_WORDS = new Set(
  `a added all and average baked boiled boneless broiled brewed cooked enriched fat flesh fresh grilled
  heat iodized large lean lowfat meat medium milkfat natural nonfat of only or original plain raw
  regular ripe roasted salt skin skinless smooth steamed style the trim type unenriched vitamin water
  whole with without`.split(/\s+/),
);

/** Words that describe offal or a preserved, dietetic, substitute or unfinished form. A query without them rarely means that. */
const UNUSUAL_WORDS = new Set(
  `brain breaded candied canned concentrate condensed cured dehydrated diet dried dry evaporated flakes fortified free
  frozen heart imitation industrial instant kidneys low lungs meatless mix no pancreas pickled powder reduced spleen
  sprouted substitute suet sweetened thymus tongue tripe unprepared`.split(/\s+/),
);

function splitWords(text: string): string[] {
  return text === "" ? [] : text.split(" ");
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getMatchCost(term: QueryTerm, word: string): number {
  const spellingIndex = term.spellings.findIndex((forms) => forms.includes(word));
  if (spellingIndex >= 0) {
    return COSTS.lessLikelySpelling * spellingIndex;
  }
  return word.startsWith(term.prefix) ? COSTS.partialWordMatch : Infinity;
}

/** The cost of where and how well `term` matches. A term that no visible word matches has matched a keyword. */
function getTermCost(term: QueryTerm, fields: { words: string[]; cost: number }[]): number {
  const costs = fields.flatMap(({ words, cost }) => words.map((word) => cost + getMatchCost(term, word)));
  const lowestCost = Math.min(...costs);
  return lowestCost === Infinity ? COSTS.keywordMatch : lowestCost;
}

/** The cost of a word in the name that the query does not ask for. */
function getExtraWordCost(terms: QueryTerm[], word: string, defaultCost: number): number {
  if (terms.some((term) => getMatchCost(term, word) !== Infinity)) {
    return 0;
  }
  if (PLAIN_WORDS.has(word) || /^(\d.*|.)$/.test(word)) {
    return COSTS.unmatchedPlainWord;
  }
  return UNUSUAL_WORDS.has(word) ? Math.max(COSTS.unmatchedUnusualWord, defaultCost) : defaultCost;
}

function getVariantKey({ head, details }: Candidate): string {
  return `${head}|${splitWords(details)[0] ?? ""}`;
}

function countVariants(candidates: Candidate[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of candidates.filter(({ source }) => source === "common").map(getVariantKey)) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

function computeCost(candidate: Candidate, terms: QueryTerm[], variantCounts: Map<string, number>): number {
  const headWords = splitWords(candidate.head);
  const detailWords = splitWords(candidate.details);
  const fields = [
    { words: headWords, cost: 0 },
    { words: detailWords, cost: COSTS.detailMatch },
    { words: splitWords(candidate.brand), cost: COSTS.brandMatch },
  ];
  // Many variants of a food that the publisher does not mark as commonly eaten are no sign of a staple.
  const variantCount = candidate.prominence > 0 ? (variantCounts.get(getVariantKey(candidate)) ?? 1) : 1;
  return sumValues([
    ...terms.map((term) => getTermCost(term, fields)),
    ...headWords.map((word, index) =>
      getExtraWordCost(
        terms,
        word,
        index === headWords.length - 1 ? COSTS.unmatchedNoun : COSTS.unmatchedHeadWord,
      ),
    ),
    ...detailWords.map((word) => getExtraWordCost(terms, word, COSTS.unmatchedDetailWord)),
    COSTS.source[candidate.source],
    COSTS.prominencePoint * candidate.prominence,
    COSTS.tenfoldUserCount * Math.log10(candidate.userCount + 1),
    COSTS.twofoldVariantCount * Math.log2(variantCount),
    candidate.isOwn ? COSTS.ownFood : 0,
  ]);
}

/** Returns the ids of `candidates`, best first. Of foods with the same name, brand and kcal, only the best stays. */
export function rankCandidates(candidates: Candidate[], terms: QueryTerm[]): string[] {
  const variantCounts = countVariants(candidates);
  const rankedCandidates = candidates
    .map((candidate) => ({ ...candidate, cost: computeCost(candidate, terms, variantCounts) }))
    .sort((left, right) => left.cost - right.cost || (left.id < right.id ? -1 : 1));
  const idsByAppearance = new Map<string, string>();
  for (const { id, head, details, brand, kcal } of rankedCandidates) {
    const appearance = [head, details, brand, kcal].join("|");
    idsByAppearance.set(appearance, idsByAppearance.get(appearance) ?? id);
  }
  return [...idsByAppearance.values()];
}

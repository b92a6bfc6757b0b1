import { inArray } from "drizzle-orm";
import type { Queryable } from "../../../db/connection.ts";
import { movementSynonyms } from "../../../db/schema/workoutSearch.ts";
import { buildTsQuery, matchAny, quoteLexeme, type WordAlternatives } from "../../search/tsQuery.ts";
import { getWordForms } from "../../search/words.ts";
import type { WorkoutSearchQuery } from "./schemas.ts";

const MAX_SYNONYM_WORD_COUNT = 6;

interface WordOptions {
  isLastWordPrefix: boolean;
  alternatives: WordAlternatives;
}

type MovementSynonym = typeof movementSynonyms.$inferSelect;

/** Matches a lexeme that the SQL function `build_workout_search_vector` adds. */
export function matchAttribute(name: string, value: string | boolean): string {
  return quoteLexeme(`#${name}:${String(value)}`);
}

export function buildFilterTsQueries({ benchmark, type, movement, duration }: WorkoutSearchQuery): string[] {
  return Object.entries({ benchmark, scoring: type, movement, duration }).flatMap(([name, value]) =>
    value === undefined ? [] : [matchAttribute(name, value)],
  );
}

/** Returns the runs of consecutive words that start at the first word, longest first. */
function listLeadingPhrases(words: string[]): string[][] {
  const maxLength = Math.min(words.length, MAX_SYNONYM_WORD_COUNT);
  return Array.from({ length: maxLength }, (_, index) => words.slice(0, maxLength - index));
}

function getSynonymForms(phrase: string[], alternatives: WordAlternatives): string[] {
  const joinedPhrase = phrase.join("");
  return [joinedPhrase, ...(alternatives.get(joinedPhrase) ?? [])].flatMap(getWordForms);
}

/** Returns one tsquery for each word, or for each phrase that names a movement. */
function buildTerms(words: string[], synonyms: MovementSynonym[], options: WordOptions): string[] {
  if (words.length === 0) {
    return [];
  }
  function findSynonyms(phrase: string[]): MovementSynonym[] {
    const forms = getSynonymForms(phrase, options.alternatives);
    return synonyms.filter(({ synonym }) => forms.includes(synonym));
  }
  const phrase =
    listLeadingPhrases(words).find((candidate) => findSynonyms(candidate).length > 0) ?? words.slice(0, 1);
  const remainingWords = words.slice(phrase.length);
  const isLastWordPrefix = options.isLastWordPrefix && remainingWords.length === 0;
  const otherSpellings = findSynonyms(phrase).flatMap(({ synonym, nameWords }) => [[synonym], nameWords]);
  const tsQueries = [
    buildTsQuery(phrase, { ...options, isLastWordPrefix }),
    ...otherSpellings.map((spelling) => buildTsQuery(spelling, { isLastWordPrefix: false })),
  ];
  return [matchAny([...new Set(tsQueries)]), ...buildTerms(remainingWords, synonyms, options)];
}

/** Like `buildTsQuery`, but an alias or another spelling of a movement ("t2b", "pullups") also matches its name. */
export async function buildWordTsQueries(
  db: Queryable,
  words: string[],
  options: WordOptions,
): Promise<string[]> {
  const forms = words
    .flatMap((_, index) => listLeadingPhrases(words.slice(index)))
    .flatMap((phrase) => getSynonymForms(phrase, options.alternatives));
  const synonyms = await db.select().from(movementSynonyms).where(inArray(movementSynonyms.synonym, forms));
  return buildTerms(words, synonyms, options);
}

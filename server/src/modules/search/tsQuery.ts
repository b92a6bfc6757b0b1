import { getWordForms } from "./words.ts";

/** Other words that a query word may match, keyed by the query word. */
export type WordAlternatives = Map<string, string[]>;

/** Quotes `lexeme`, so that tsquery operators inside it stay text. */
export function quoteLexeme(lexeme: string): string {
  return `'${lexeme.replaceAll(/['\\]/g, "$&$&")}'`;
}

export function matchAll(tsQueries: string[]): string {
  return `(${tsQueries.join(" & ")})`;
}

export function matchAny(tsQueries: string[]): string {
  return `(${tsQueries.join(" | ")})`;
}

/**
 * Returns the text of a tsquery that requires each of `words`, in any order and in singular or plural.
 * `words` must not be empty. Use it as `vector @@ ${tsQuery}::tsquery`.
 */
export function buildTsQuery(
  words: string[],
  { isLastWordPrefix, alternatives }: { isLastWordPrefix: boolean; alternatives?: WordAlternatives },
): string {
  return matchAll(
    words.map((word, index) => {
      const forms = [word, ...(alternatives?.get(word) ?? [])].flatMap(getWordForms);
      const prefixes = isLastWordPrefix && index === words.length - 1 ? [`${quoteLexeme(word)}:*`] : [];
      return matchAny([...new Set(forms.map(quoteLexeme)), ...prefixes]);
    }),
  );
}

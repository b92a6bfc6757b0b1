import { sql } from "drizzle-orm";
import type { Queryable } from "../../db/connection.ts";
import { getOnlyRow } from "../../db/rows.ts";

/** Splits `text` with the SQL function that indexes use. Text without letters or digits has no words. */
export async function splitSearchWords(db: Queryable, text: string): Promise<string[]> {
  const { rows } = await db.execute<{ words: string[] }>(
    sql`select string_to_array(normalize_search_text(${text}), ' ') as words`,
  );
  return getOnlyRow(rows).words;
}

const INFLECTION_RULES: [pattern: RegExp, replacement: string][] = [
  [/([a-z][a-rt-z])s$/, "$1"],
  [/([a-z]{2}(?:s|x|ch|sh|o))es$/, "$1"],
  [/([a-z]{2})ies$/, "$1y"],
  [/([a-z][a-rt-z])$/, "$1s"],
  [/([a-z]{2}(?:ss|x|ch|sh|o))$/, "$1es"],
  [/([a-z][^aeiou])y$/, "$1ies"],
];

/** Returns `word` with its possible English singular and plural forms. A form that is no word matches nothing. */
export function getWordForms(word: string): string[] {
  const forms = INFLECTION_RULES.map(([pattern, replacement]) => word.replace(pattern, replacement));
  return [...new Set([word, ...forms])];
}

/** The words of `text`, without case, accents, apostrophes and punctuation. */
export function splitWords(text: string): string[] {
  return text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, "")
    .replace(/×/g, "x")
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

function removePluralSuffix(word: string): string {
  return word.replace(/(...)i?es$|(..)s$/, "$1$2");
}

/** Whether each word of `query` starts one of `words`, ignoring plurals. A query of only punctuation matches nothing. */
export function matchesWords(words: string[], query: string): boolean {
  const prefixes = splitWords(query).map(removePluralSuffix);
  return prefixes.length === 0
    ? query.trim() === ""
    : prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

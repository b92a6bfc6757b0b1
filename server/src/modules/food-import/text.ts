import { decodeHTMLStrict } from "entities";

const ACRONYMS = new Set(["ARA", "BBQ", "BLT", "DHA", "II", "KFC", "M&M", "US", "USA", "USDA", "V8", "XL"]);
const MINOR_WORDS = new Set(["AND", "FL", "FOR", "IN", "OF", "OR", "OZ", "THE", "WITH"]);

/** Decodes HTML entities, and reduces control characters and runs of white space to one space. */
export function cleanText(text: string): string {
  return decodeHTMLStrict(text)
    .replaceAll(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

export function truncateText(text: string, maxLength: number): string {
  // A cut through a surrogate pair would leave a code unit that PostgreSQL rejects.
  return text
    .slice(0, maxLength)
    .replace(/\p{Surrogate}$/u, "")
    .trimEnd();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function convertUppercaseWord(word: string, prefix: string, suffix: string): string {
  if (ACRONYMS.has(word)) {
    return prefix + word + suffix.toLowerCase();
  }
  const lowercaseWord = (word + suffix).toLowerCase();
  return prefix + (MINOR_WORDS.has(word) ? lowercaseWord : capitalizeText(lowercaseWord));
}

/** Gives words in capitals an initial capital only: "McDONALD'S BIG MAC" becomes "McDonald's Big Mac". */
export function convertUppercaseWords(text: string): string {
  const uppercaseWordPattern = /(?<![\p{L}\d'’])(Mc)?(\p{Lu}[\p{Lu}&]*)(['’]S)?(?![\p{L}\d])/gu;
  return capitalizeText(
    text.replaceAll(
      uppercaseWordPattern,
      (_match, prefix: string | undefined, word: string, suffix?: string) =>
        convertUppercaseWord(word, prefix ?? "", suffix ?? ""),
    ),
  );
}

/** Removes legal forms: "Bush Brothers & Company" becomes "Bush Brothers". */
export function cleanCompanyName(name: string): string {
  return name.replace(/(?:,? (?:and |& )?(?:co|company|corp|corporation|inc|limited|llc|ltd)\.?)+$/i, "");
}

/** Returns undefined for an empty cell, and NaN for anything else that is not one decimal number. */
export function parseNumber(cell: string | null | undefined): number | undefined {
  if (!cell) {
    return undefined;
  }
  return /^-?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(cell) ? Number(cell) : Number.NaN;
}

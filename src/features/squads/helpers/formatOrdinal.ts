import { t } from "i18next";

const CATEGORY_BY_LAST_DIGIT = ["other", "one", "two", "few"] as const;

/** "1st", "12th", "23rd". Hermes has no `Intl.PluralRules`, which i18next's own ordinals need. */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  const category = isTeen ? "other" : (CATEGORY_BY_LAST_DIGIT[value % 10] ?? "other");
  return t(`squads.ordinal.${category}`, { value });
}

import type { FoodRecord } from "../records.ts";

export interface UsdaPortion {
  /** Undefined when `unit` starts with the amount, as in the survey data. */
  amount: number | undefined;
  unit: string;
  grams: number;
}

const FRACTIONS_BY_DECIMAL: Partial<Record<string, string>> = {
  "0.13": "1/8",
  "0.17": "1/6",
  "0.25": "1/4",
  "0.33": "1/3",
  "0.50": "1/2",
  "0.67": "2/3",
  "0.75": "3/4",
};

/** Units of weight, which the app offers anyway, and yields or defaults that nobody eats as a serving. */
const UNUSABLE_LABEL_PATTERN = /^1 (oz|lb)$|^0 |yield\b|Quantity not specified|Guideline amount/;

function formatLabel({ amount, unit }: UsdaPortion): string {
  const amountText = amount === undefined ? "" : (FRACTIONS_BY_DECIMAL[amount.toFixed(2)] ?? String(amount));
  return `${amountText} ${unit}`
    .replaceAll(/ ?\([^)]*(?:"|NLEA|1 serving)[^)]*\)|NLEA | yields$|,? NFS/g, "")
    .replace(/ serving,? ([\d.].*)/, " serving ($1)")
    .replace(/\( (.*?) ?\)/, "($1)")
    .trim();
}

/** USDA often lists a cup first, although a food that comes in sizes is usually counted: 1 medium banana. */
export function convertPortions(portions: UsdaPortion[]): FoodRecord["servings"] {
  const servings = portions
    .map((portion) => ({ label: formatLabel(portion), size: portion.grams }))
    .filter(({ label }) => !UNUSABLE_LABEL_PATTERN.test(label));
  const usualServing = servings[0]?.label.includes("cup")
    ? servings.find(({ label }) => /^1 (\w+,? )?medium/.test(label) && !/slice|cup/.test(label))
    : undefined;
  return usualServing ? [usualServing, ...servings.filter((serving) => serving !== usualServing)] : servings;
}

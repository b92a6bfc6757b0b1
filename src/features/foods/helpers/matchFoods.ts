import type { Food } from "@/services/api/generated";

function splitWords(text: string): string[] {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase()
    .split(/[\s,()/-]+/)
    .filter((word) => word !== "");
}

/** The foods in which each word of `query` starts a word of the name or brand. Case, accents and plurals are ignored. */
export function matchFoods(foods: Food[], query: string): Food[] {
  const prefixes = splitWords(query).map((word) => word.replace(/(...)(ies|es|s)$/, "$1"));
  return foods.filter(({ name, brand }) => {
    const words = splitWords(`${name} ${brand ?? ""}`);
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
}

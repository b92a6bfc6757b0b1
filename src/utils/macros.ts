export const GRAM_MACRO_NAMES = ["proteinG", "carbsG", "fatG"] as const;
export const MACRO_NAMES = ["kcal", ...GRAM_MACRO_NAMES] as const;

export type MacroName = (typeof MACRO_NAMES)[number];
export type Macros = Record<MacroName, number>;

export function mapMacros<Value>(getValue: (name: MacroName) => Value): Record<MacroName, Value> {
  return {
    kcal: getValue("kcal"),
    proteinG: getValue("proteinG"),
    carbsG: getValue("carbsG"),
    fatG: getValue("fatG"),
  };
}

/** Adds values of one decimal as whole tenths, so that the sum has no binary rounding error. */
export function sumMacros(items: Macros[]): Macros {
  return mapMacros((name) => items.reduce((tenths, item) => tenths + Math.round(item[name] * 10), 0) / 10);
}

/** The energy of an amount of each macro, at 4, 4 and 9 kcal per gram. */
export function computeMacroKcal(proteinG: number, carbsG: number, fatG: number): number {
  return proteinG * 4 + carbsG * 4 + fatG * 9;
}

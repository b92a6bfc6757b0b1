/** The energy of an amount of each macro, at 4, 4 and 9 kcal per gram. */
export function computeMacroKcal(proteinG: number, carbsG: number, fatG: number): number {
  return proteinG * 4 + carbsG * 4 + fatG * 9;
}

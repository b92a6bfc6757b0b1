const NUMBER_FORMATS = [
  new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 }),
  new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 }),
  new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 }),
] as const;

/** For display, in the device's locale and without trailing zeros. */
export function formatNumber(value: number, maxDecimalCount: 0 | 1 | 2 = 0): string {
  // Hermes on iOS rounds half to even, which would format 194.5 as 194.
  return NUMBER_FORMATS[maxDecimalCount].format(roundDecimals(value, maxDecimalCount));
}

export function roundDecimals(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

/** For a form's initial value. The text always passes `parseDecimal`. */
export function formatNumberInput(value: number | null | undefined): string {
  return value === null || value === undefined ? "" : String(roundDecimals(value, 2));
}

/** Reads `82.5` and `82,5` alike. Three decimals are rejected, because `1,250` could also mean 1250. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return /^(\d+[.,]?\d{0,2}|[.,]\d{1,2})$/.test(trimmedText) ? Number(trimmedText.replace(",", ".")) : null;
}

/** Reads `2300`, `2,300`, `2.300` and `2 300` alike. */
export function parseInteger(text: string): number | null {
  const trimmedText = text.trim();
  return /^(\d+|[1-9]\d{0,2}([.,\s]\d{3})+)$/.test(trimmedText)
    ? Number(trimmedText.replace(/\D/g, ""))
    : null;
}

const GTIN_13_LENGTH = 13;

/** Restores the zeros that UPC-E omits. The last data digit tells where they belong. */
function expandUpcE(code: string): string {
  const data = code.slice(1, 7);
  const mode = Number(data.slice(5));
  const manufacturerLength = Math.min(Math.max(mode, 2), 5);
  const manufacturer = data.slice(0, manufacturerLength) + (mode <= 2 ? String(mode) : "");
  const product = mode >= 5 ? String(mode) : data.slice(manufacturerLength, 5);
  return `0${code.slice(0, 1)}${manufacturer.padEnd(5, "0")}${product.padStart(5, "0")}${code.slice(7)}`;
}

function hasValidCheckDigit(gtin13: string): boolean {
  const weightedDigits = Array.from(gtin13, (digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3));
  return weightedDigits.reduce((sum, value) => sum + value) % 10 === 0;
}

/**
 * Returns the GTIN-13 forms that the digits in `code` can mean, the most likely first.
 * An 8-digit code that starts with 0 or 1 has two, since it is either EAN-8 or UPC-E.
 */
export function listBarcodeForms(code: string): [string, ...string[]] {
  const paddedForm = code.replace(/^0+/, "").padStart(GTIN_13_LENGTH, "0");
  if (!/^0{5}[01]/.test(paddedForm)) {
    return [paddedForm];
  }
  const shortCode = paddedForm.slice(-8);
  const expandedForm = expandUpcE(shortCode);
  const isLikelyUpcE = shortCode.startsWith("0") && hasValidCheckDigit(expandedForm);
  return isLikelyUpcE ? [expandedForm, paddedForm] : [paddedForm, expandedForm];
}

/** Returns the form in which `code` is stored. */
export function normalizeBarcode(code: string): string {
  return listBarcodeForms(code)[0];
}

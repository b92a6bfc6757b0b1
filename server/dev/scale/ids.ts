const ID_KINDS = ["user", "workout", "result", "food", "foodEntry", "measure", "squad"] as const;

/** Maps 32-bit integers one to one onto values that look random. */
export function hashInteger(value: number): number {
  const product = Math.imul(value ^ (value >>> 15), 0x9e3779b1);
  return Math.imul(product ^ (product >>> 13), 0x7a3c9e4d) >>> 0;
}

/** Formatting 16 bits at a time is several times faster than 32, which V8 treats as a floating-point number. */
function formatHex(value: number): string {
  return value.toString(16).padStart(4, "0");
}

/** A row's id follows from its index, so that a reference needs no lookup. Ids spread over an index as random ones do. */
export function getId(kind: (typeof ID_KINDS)[number], index: number): string {
  const kindIndex = ID_KINDS.indexOf(kind);
  const hash = hashInteger(index + kindIndex * 0x1000_0000);
  const prefix = formatHex(hash >>> 16) + formatHex(hash & 0xffff);
  return `${prefix}-000${kindIndex}-4000-8000-${String(index).padStart(12, "0")}`;
}

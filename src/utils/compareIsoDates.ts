/** Orders two ISO dates, or two UTC timestamps, earliest first. `localeCompare` would call a native collator for each pair. */
export function compareIsoDates(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

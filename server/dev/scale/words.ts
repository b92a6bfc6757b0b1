import { capitalizeText } from "../../src/modules/food-import/text.ts";
import type { Random } from "../demo/random.ts";
import { hashInteger } from "./ids.ts";

const ONSETS = "b br c ch d dr f fl g gr h j k l m n p pr r s sh st t tr v w z".split(" ");
const VOWELS = "a e i o u a e o ai ea".split(" ");
const CODAS = "n r s l ck x ton ley son rd nt ra lo na ville berg".split(" ");

/** Returns an index below `count` with a probability proportional to 1 / (index + offset), as Zipf's law gives it. */
export function drawZipfIndex(random: Random, count: number, offset = 1): number {
  return Math.floor(offset * ((count + offset) / offset) ** random.drawFraction()) - offset;
}

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError(`Expected a non-empty list and a non-negative index, received index ${index}.`);
  }
  return item;
}

export function drawZipfItem<Item>(random: Random, items: readonly Item[], offset = 1): Item {
  return getItem(items, drawZipfIndex(random, items.length, offset));
}

/** A pronounceable proper name, such as "Brelaton". These stand for gyms, people and brands: the long tail of words. */
export function getProperName(index: number): string {
  let remainder = hashInteger(index + 1);
  const parts = [ONSETS, VOWELS, ONSETS, VOWELS, CODAS].map((choices) => {
    const part = getItem(choices, remainder);
    remainder = Math.floor(remainder / choices.length);
    return part;
  });
  return capitalizeText(parts.join(""));
}

import { format, subDays } from "date-fns";
import { randomLcg, randomNormal } from "d3-random";
import { v5 as createUuidV5 } from "uuid";

const ID_NAMESPACE = "7b0c1f6e-5d1a-4c59-9a57-3f0e8d2b6c41";

export interface Random {
  /** Returns a value from 0 up to, but not including, 1. */
  drawFraction: () => number;
  /** Returns true with the given probability. */
  drawBoolean: (probability: number) => boolean;
  /** Returns an integer from `min` to `max`, both included. */
  drawInteger: (min: number, max: number) => number;
  /** Returns a value of the standard normal distribution. */
  drawNormal: () => number;
  drawItem: <Item>(items: readonly Item[]) => Item;
}

/** The same `seed` always gives the same sequence. */
export function createRandom(seed: number): Random {
  const source = randomLcg(seed);

  function drawInteger(min: number, max: number): number {
    return min + Math.floor(source() * (max - min + 1));
  }

  return {
    drawFraction: source,
    drawBoolean: (probability) => source() < probability,
    drawInteger,
    drawNormal: randomNormal.source(source)(),
    drawItem(items) {
      const item = items[drawInteger(0, items.length - 1)];
      if (item === undefined) {
        throw new RangeError("Expected at least one item to draw from.");
      }
      return item;
    },
  };
}

/** The same `key` always gives the same id. */
export function createDemoId(key: string): string {
  return createUuidV5(key, ID_NAMESPACE);
}

/** A calendar date in this computer's time zone. */
export function getDateDaysAgo(dayCount: number): string {
  return format(subDays(new Date(), dayCount), "yyyy-MM-dd");
}

import { z } from "zod";
import type { Prescription } from "../workouts/schemas.ts";

const RX_SEPARATOR = " @ ";
const RX_PAIR_PATTERN = /(\d+)\/(\d+) (\w+)/g;

export const rxEquivalentsSchema = z.array(
  z.tuple([z.string(), z.string()]).transform(([imperial, metric]) => ({ imperial, metric })),
);

export type RxEquivalents = z.output<typeof rxEquivalentsSchema>;
type RxValue = RxEquivalents[number];

function getRxValue(quantity: string, equivalents: RxEquivalents): RxValue {
  const value = equivalents.find(({ imperial, metric }) => quantity === imperial || quantity === metric);
  if (!value) {
    throw new Error(`Rx value "${quantity}" is missing from rx-equivalents.yaml.`);
  }
  return value;
}

function formatRx(rxText: string, sex: "female" | "male", equivalents: RxEquivalents): RxValue {
  function replacePairs(unitSystem: keyof RxValue): string {
    return rxText.replace(RX_PAIR_PATTERN, (_pair, female: string, male: string, unit: string) => {
      return getRxValue(`${{ female, male }[sex]} ${unit}`, equivalents)[unitSystem];
    });
  }
  return { metric: replacePairs("metric"), imperial: replacePairs("imperial") };
}

/** Expands a line such as `Thrusters @ 65/95 lb` (female/male) into its text and its four Rx values. */
export function parsePrescriptionLine(
  line: string,
  equivalents: RxEquivalents,
): Prescription["lines"][number] {
  const [text = line, rxText] = line.split(RX_SEPARATOR);
  if (rxText === undefined) {
    return { text };
  }
  if (!rxText.match(RX_PAIR_PATTERN)) {
    throw new Error(`Line "${line}" needs a female/male pair such as "65/95 lb" after "@".`);
  }
  return {
    text,
    rx: { female: formatRx(rxText, "female", equivalents), male: formatRx(rxText, "male", equivalents) },
  };
}

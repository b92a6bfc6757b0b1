import { SAMPLE_MOVEMENTS } from "@test/builders";
import { deriveDomains } from "./deriveDomains";

test.each([
  ["load", ["Back squat"], null, ["strength"]],
  ["load", ["Thruster"], null, ["strength"]],
  ["time", ["Run"], 1500, ["endurance"]],
  ["time", ["Thruster", "Pull-up"], 600, ["conditioning", "gymnastics"]],
  ["rounds_reps", ["Thruster", "Pull-up"], 1800, ["conditioning", "endurance"]],
  ["time", [], 600, []],
] as const)(
  "derives the domains of a %s workout of %j over %s s",
  (scoring, names, durationS, expectedDomains) => {
    const movements = SAMPLE_MOVEMENTS.filter((movement) => names.some((name) => name === movement.name));

    expect(deriveDomains(scoring, movements, durationS)).toEqual(expectedDomains);
  },
);

import { buildFitness } from "@test/builders";
import type { Fitness } from "@/services/api/generated";
import { groupDomains } from "./domainGroups";

function listGroups(fitness: Fitness) {
  return groupDomains(fitness).map(({ name, domains }) => [name, ...domains.map(({ domain }) => domain)]);
}

test("orders five scores from strengths to weaknesses", () => {
  const fitness = buildFitness(
    { strength: 66, power: 84, endurance: 0, gymnastics: 54, conditioning: 76 },
    { strengths: ["power", "conditioning"], weaknesses: ["endurance", "gymnastics"] },
  );

  expect(listGroups(fitness)).toEqual([
    ["strengths", "power", "conditioning"],
    ["average", "strength"],
    ["weaknesses", "gymnastics", "endurance"],
  ]);
});

test("calls two scores neither strength nor weakness, and lists the unscored domains last", () => {
  expect(listGroups(buildFitness({ endurance: 40, conditioning: 76 }))).toEqual([
    ["scored", "conditioning", "endurance"],
    ["unscored", "strength", "power", "gymnastics"],
  ]);
});

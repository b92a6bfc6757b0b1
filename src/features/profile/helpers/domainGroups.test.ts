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

test("groups two scores as neither strengths nor weaknesses", () => {
  const groups = listGroups(buildFitness({ endurance: 40, conditioning: 76 }));

  expect(groups[0]).toEqual(["scored", "conditioning", "endurance"]);
});

test("lists the unscored domains last", () => {
  const groups = listGroups(buildFitness({ endurance: 40, conditioning: 76 }));

  expect(groups.at(-1)).toEqual(["unscored", "strength", "power", "gymnastics"]);
});

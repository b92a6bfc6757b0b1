import type { ProfileRow } from "../../src/db/schema/profiles.ts";
import type { Domain } from "../../src/modules/fitness/schemas.ts";
import { getCurrentYear } from "../../src/modules/profiles/schemas.ts";
import { createDemoId, type Random } from "./random.ts";

const USER_COUNT = 3000;

const NAME_ADJECTIVES =
  `Amber Bold Brave Brisk Calm Chalky Cobalt Copper Crimson Dawn Eager Fierce Flint Golden Granite
  Gritty Hardy Iron Jade Keen Lively Lucky Mighty Nimble Northern Polar Quick Quiet Rapid Rugged Rusty Silver Solar Steady
  Steel Stormy Sturdy Sunny Swift Tidal Tough Wild`.split(/\s+/);

const NAME_NOUNS =
  `Albatross Antelope Badger Bear Beaver Bison Bobcat Buffalo Camel Caribou Cheetah Cobra Condor Cougar
  Coyote Crane Dingo Dolphin Eagle Elk Falcon Ferret Finch Fox Gazelle Gecko Gibbon Gorilla Hare Hawk Heron Hornet Husky Ibex
  Impala Jackal Jaguar Kestrel Koala Lemur Leopard Lion Llama Lynx Magpie Mamba Marlin Marten Moose Mustang Narwhal Ocelot Orca
  Osprey Otter Owl Ox Panda Panther Puffin Puma Ram Raven Rhino Salmon Seal Stag Tiger Viper Walrus Wolf Wombat Yak
  Zebra`.split(/\s+/);

/** For each domain, the distance from the average user of the same sex in standard deviations. */
export type Abilities = Record<Domain, number>;

export interface ModelledUser extends Pick<ProfileRow, "id" | "displayName" | "sex" | "birthYear" | "units"> {
  abilities: Abilities;
}

function drawAge(random: Random): number {
  const age = Math.round(34 * Math.exp(0.29 * random.drawNormal()));
  return Math.min(76, Math.max(15, age));
}

/** One general factor correlates all domains. Strength and power share a second one, which costs endurance. */
function drawAbilities(random: Random, age: number): Abilities {
  const generalFactor = 0.8 * random.drawNormal() + 0.25 - 0.03 * Math.abs(age - 27);
  const strengthFactor = 0.35 * random.drawNormal();
  const drawAround = (mean: number): number => mean + 0.4 * random.drawNormal();
  return {
    strength: drawAround(generalFactor + strengthFactor),
    power: drawAround(generalFactor + strengthFactor),
    endurance: drawAround(generalFactor - strengthFactor),
    gymnastics: drawAround(generalFactor),
    conditioning: drawAround(generalFactor),
  };
}

/** Display names such as "Swift Otter" are unique, and plainly belong to no person. */
export function generateUsers(random: Random): ModelledUser[] {
  const displayNames = new Set<string>();
  while (displayNames.size < USER_COUNT) {
    displayNames.add(`${random.drawItem(NAME_ADJECTIVES)} ${random.drawItem(NAME_NOUNS)}`);
  }
  return [...displayNames].map((displayName) => {
    const age = drawAge(random);
    return {
      id: createDemoId(displayName),
      displayName,
      sex: random.drawItem(["female", "male"] as const),
      birthYear: getCurrentYear() - age,
      units: random.drawItem(["imperial", "imperial", "metric"] as const),
      abilities: drawAbilities(random, age),
    };
  });
}

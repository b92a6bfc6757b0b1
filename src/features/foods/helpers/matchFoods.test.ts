import { buildFood } from "@test/builders";
import { matchFoods } from "./matchFoods";

const FOODS = [
  buildFood({ name: "Egg, whole, raw" }),
  buildFood({ name: "Crème fraîche" }),
  buildFood({ name: "Big Mac", brand: "McDonald's" }),
  buildFood({ name: "Goat cheese" }),
];

test.each([
  ["EGGS", ["Egg, whole, raw"]],
  ["whole egg", ["Egg, whole, raw"]],
  ["creme fraiche", ["Crème fraîche"]],
  ["mcdonalds", ["Big Mac"]],
  ["oat", []],
])("%j matches %j", (query, expectedNames) => {
  expect(matchFoods(FOODS, query).map((food) => food.name)).toEqual(expectedNames);
});

import { expect, test } from "vitest";
import { parseRecord } from "../records.ts";
import type { UsdaPortion } from "./portions.ts";
import { convertSrFood } from "./srFood.ts";

function convertRow(overrides: object, portions: UsdaPortion[] = []) {
  const row = { ndb_no: "1", fdgrp_cd: "0100", long_desc: "Test", comname: "", manufacname: "", survey: "" };
  return parseRecord(
    convertSrFood({ ...row, ...overrides }, { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 }, portions),
  );
}

test.each([
  ["Chicken, broilers or fryers, breast, meat only, raw", "Chicken breast, meat only, raw"],
  ["Cheese, cheddar", "Cheddar cheese"],
  ["Cheese, low fat, cheddar", "Cheese, low fat, cheddar"],
  ["Beef, ground, raw", "Ground beef, raw"],
  ['Beef, flank, steak, separable lean only, trimmed to 0" fat', 'Beef flank steak, lean only, 0" trim'],
  ["Nuts, almonds", "Almonds"],
  ["Pork, cured, bacon, raw", "Bacon, raw"],
  ["Apples, raw (Includes foods for USDA's Food Distribution Program)", "Apples, raw"],
  [
    "Chickpeas (garbanzo beans, bengal gram), mature seeds, raw",
    "Chickpeas (garbanzo beans, bengal gram), raw",
  ],
  ["Pork, BBQ, cooked", "Pork, BBQ, cooked"],
])("names the common food %s as %s", (description, name) => {
  expect(convertRow({ long_desc: description })).toMatchObject({ name, brand: null, source: "common" });
});

test.each([
  ["McDONALD'S, BIG MAC", "2100", "", "Big Mac", "McDonald's", "restaurant"],
  ['PIZZA HUT 12" Cheese Pizza', "2100", "", '12" Cheese Pizza', "Pizza Hut", "restaurant"],
  ["Fast foods, coleslaw", "2100", "", "Coleslaw", null, "restaurant"],
  ["Cereals ready-to-eat, GENERAL MILLS, CHEERIOS", "0800", "", "Cheerios", "General Mills", "grocery"],
  ["Candies, MOUNDS Candy Bar", "1900", "Hershey Food Corp.", "Mounds Candy Bar", "Hershey Food", "grocery"],
])("finds the brand and source of %s", (description, groupCode, manufacturer, name, brand, source) => {
  const food = convertRow({ long_desc: description, fdgrp_cd: groupCode, manufacname: manufacturer });

  expect(food).toMatchObject({ name, brand, source });
});

test.each([
  ["lists a medium piece before a cup", ["cup, mashed", "medium"], ["1 medium", "1 cup, mashed"]],
  ["removes dimensions from a portion", ['medium (7" long)'], ["1 medium"]],
  ["omits a portion of one ounce", ["oz", "slice"], ["1 slice"]],
])("%s", (_title, units, expectedLabels) => {
  const portions = units.map((unit) => ({ amount: 1, unit, grams: 100 }));

  expect(convertRow({}, portions)).toMatchObject({ servings: expectedLabels.map((label) => ({ label })) });
});

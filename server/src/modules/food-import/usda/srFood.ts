import type { FoodSource, Macros } from "../../foods/schemas.ts";
import type { FoodRecord } from "../records.ts";
import { parseDescription } from "./names.ts";
import { convertPortions, type UsdaPortion } from "./portions.ts";

export const SR_DESCRIPTION_COLUMNS = [
  "ndb_no",
  "fdgrp_cd",
  "long_desc",
  "comname",
  "manufacname",
  "survey",
] as const;

type SrDescription = Record<(typeof SR_DESCRIPTION_COLUMNS)[number], string>;

/** Fast Foods, and Restaurant Foods. */
const RESTAURANT_GROUP_CODES = new Set(["2100", "3600"]);

/** Baby Foods, and American Indian/Alaska Native Foods. */
const SPECIALIZED_GROUP_CODES = new Set(["0300", "3500"]);

/** Commodity and meat cut codes, which the column of common names also holds. */
const PRODUCT_CODE_PATTERN = /includes? USDA commodity.*|(URMIS|IMPS|NFSMI Recipe No\.) ?#? ?[\w-]*/gi;

function getSource(row: SrDescription, isBranded: boolean): FoodSource {
  if (RESTAURANT_GROUP_CODES.has(row.fdgrp_cd) && !row.long_desc.includes("frozen")) {
    return "restaurant";
  }
  return isBranded ? "grocery" : "common";
}

/** USDA's dietary surveys use the foods that people report, and it measures more portions of a common food. */
function computeProminence(row: SrDescription, servingCount: number): number {
  if (SPECIALIZED_GROUP_CODES.has(row.fdgrp_cd)) {
    return -6;
  }
  return (row.survey === "Y" ? 3 : 0) + Math.min(Math.floor(servingCount / 2), 2);
}

/** Converts a food of any Standard Reference release. All releases share USDA's food numbers. */
export function convertSrFood(
  row: SrDescription,
  macros: Partial<Macros>,
  portions: UsdaPortion[],
): FoodRecord {
  const { name, brand, isBranded } = parseDescription(row.long_desc, row.manufacname);
  const servings = convertPortions(portions);
  const [originalHead = ""] = row.long_desc.split(",");
  return {
    publisher: "usda",
    identifier: { extCode: row.ndb_no },
    source: getSource(row, isBranded),
    name,
    brand,
    keywords: `${originalHead} ${row.comname.replaceAll(PRODUCT_CODE_PATTERN, "")}`,
    prominence: computeProminence(row, servings.length),
    basis: "100g",
    macros,
    servings,
  };
}

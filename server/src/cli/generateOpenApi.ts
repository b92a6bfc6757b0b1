import { writeFile } from "node:fs/promises";
import { createOpenApiDocument } from "../http/openApi.ts";
import { servingCountSchema } from "../modules/food-entries/portion.ts";
import { kcalPer100Schema, macroPer100Schema } from "../modules/foods/schemas.ts";
import { ageSchema } from "../modules/profiles/schemas.ts";
import { extraRepCountSchema, setCountSchema } from "../modules/results/schemas.ts";
import { routes } from "../routes.ts";

/** Limits that the server applies outside a request schema. Publishing them lets the app's forms apply them too. */
const limitSchemas = [
  kcalPer100Schema,
  macroPer100Schema,
  servingCountSchema,
  ageSchema,
  extraRepCountSchema,
  setCountSchema,
];

const document = createOpenApiDocument(routes, limitSchemas);
await writeFile(new URL("../../openapi.json", import.meta.url), `${JSON.stringify(document, null, 2)}\n`);

import { writeFile } from "node:fs/promises";
import { createOpenApiDocument } from "../http/openApi.ts";
import { ageSchema } from "../modules/profiles/schemas.ts";
import { extraRepCountSchema } from "../modules/results/schemas.ts";
import { routes } from "../routes.ts";

/** Limits that the server applies outside a request schema. Publishing them lets the app's forms apply them too. */
const limitSchemas = [ageSchema, extraRepCountSchema];

const document = createOpenApiDocument(routes, limitSchemas);
await writeFile(new URL("../../openapi.json", import.meta.url), `${JSON.stringify(document, null, 2)}\n`);

import { z } from "zod";
import { domainSchema } from "../workouts/schemas.ts";

export const movementSchema = z
  .object({
    name: z.string(),
    aliases: z.array(z.string()),
    domain: domainSchema,
    isBarbellLift: z.boolean(),
  })
  .meta({ id: "Movement" });

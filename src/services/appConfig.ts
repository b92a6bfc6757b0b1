import Constants from "expo-constants";
import { z } from "zod";

/** The `extra` section of app.config.ts. */
export const appConfig = z
  .object({
    apiUrl: z.url(),
    oidcIssuer: z.url(),
    oidcClientId: z.string(),
    sentryDsn: z.string().optional(),
  })
  .parse(Constants.expoConfig?.extra);

import { z } from "zod";

export const signInInputSchema = z
  .object({
    code: z.string().min(1).max(4096),
    codeVerifier: z.string().min(43).max(128),
    redirectUri: z.url().max(2048),
  })
  .meta({ id: "SignInInput" });

export const refreshInputSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const sessionSchema = z
  .object({ userId: z.uuid(), accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: "Session" });

export type SignInInput = z.output<typeof signInInputSchema>;
export type Session = z.output<typeof sessionSchema>;

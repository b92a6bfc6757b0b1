import { z } from "zod";

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

function isSecureIssuer(issuer: string): boolean {
  const { protocol, hostname } = new URL(issuer);
  return protocol === "https:" || LOOPBACK_HOSTNAMES.includes(hostname);
}

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  OIDC_ISSUER: z
    .url({ protocol: /^https?$/, abort: true })
    .refine(isSecureIssuer, "must use https unless it is a loopback address"),
  OIDC_CLIENT_ID: z.string().min(1),
  OIDC_CLIENT_SECRET: z.string().min(1).optional(),
  ACCESS_TOKEN_SECRET: z.string().min(32),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
});

export type ServerConfig = z.output<typeof serverConfigSchema>;

/** Validates environment variables, of which an empty one is not set. The error names each invalid variable and never its value. */
export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ""));
  const parsed = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? "is not set" : undefined),
  });
  if (!parsed.success) {
    const messages = parsed.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
    throw new Error(`Invalid configuration. ${messages.join("; ")}`);
  }
  return parsed.data;
}

import { and, like, ne } from "drizzle-orm";
import type { Queryable } from "../src/db/connection.ts";
import { users } from "../src/db/schema/auth.ts";
import { profiles } from "../src/db/schema/profiles.ts";
import type { ProfileInput } from "../src/modules/profiles/schemas.ts";
import { devConfig } from "./config.ts";

interface TestLogin {
  username: string;
  description: string;
  profile?: Partial<ProfileInput> & Pick<ProfileInput, "displayName" | "sex" | "birthYear" | "units">;
}

export const TEST_LOGINS: TestLogin[] = [
  {
    username: "demo",
    description: "A year of training and meals, in pounds",
    profile: {
      displayName: "Demo athlete",
      sex: "female",
      birthYear: 1992,
      units: "imperial",
      kcalTarget: 2300,
      proteinGTarget: 160,
      carbsGTarget: 250,
      fatGTarget: 75,
    },
  },
  {
    username: "empty",
    description: "A profile and nothing logged, in kilograms",
    profile: { displayName: "Test athlete", sex: "male", birthYear: 1986, units: "metric" },
  },
  { username: "new-1", description: "No profile yet" },
  { username: "new-2", description: "No profile yet" },
];

export async function seedTestLogins(db: Queryable): Promise<void> {
  const issuer = devConfig.OIDC_ISSUER;
  for (const { username, profile } of TEST_LOGINS) {
    const [user] = await db
      .insert(users)
      .values({ issuer, subject: username })
      .onConflictDoNothing()
      .returning();
    if (user && profile) {
      await db.insert(profiles).values({ id: user.id, ...profile });
    }
  }
}

/** The issuer contains this computer's LAN address. Accounts of the local provider follow it when it changes. */
export async function updateLocalIssuer(db: Queryable): Promise<void> {
  const issuer = devConfig.OIDC_ISSUER;
  await db
    .update(users)
    .set({ issuer })
    .where(and(like(users.issuer, "http://%"), ne(users.issuer, issuer)));
}

import type { SignOutReason } from "@/services/session/sessionStore";
import { openUserData, type UserData } from "@/services/sync/userData";
import { buildWorkout, SAMPLE_USER_ID } from "./builders";
import { mockApi } from "./mockApi";
import { signIn } from "./session";

let openedUserData: UserData | undefined;

export async function closeUserData(signOutReason: SignOutReason | null = null) {
  const userData = openedUserData;
  openedUserData = undefined;
  const lastRun = userData?.replay.run();
  await userData?.close(signOutReason);
  await lastRun;
}

/** Signs in and opens the user's queue and cache without any screen. Calling it again is a restart of the app. */
export async function startUserData(userId = SAMPLE_USER_ID) {
  await closeUserData();
  await signIn(userId);
  openedUserData = await openUserData(userId);
  return openedUserData;
}

export function createServerWorkout() {
  return mockApi.store.workouts.create(SAMPLE_USER_ID, buildWorkout());
}

export function getServerTimes(userId = SAMPLE_USER_ID) {
  return mockApi.store.results.list(userId).map((result) => result.timeS);
}

afterEach(() => closeUserData());

import type { QueryClient } from "@tanstack/react-query";
import { createContext, use } from "react";
import { createQueryClient } from "@/services/api/queryClient";
import { deleteStoredCache, openStoredCache } from "@/services/api/storedCache";
import type { SignOutReason } from "@/services/session/sessionStore";
import { openQueue, type Queue } from "./queue";
import { deleteItems } from "./queueStorage";
import { type Replay, startReplay } from "./replay";

/** Everything that the device holds for one user. No part of it is shared between accounts. */
export interface UserData {
  queryClient: QueryClient;
  queue: Queue;
  replay: Replay;
  /** Signing out deletes the stored cache. Only deleting the account deletes the queue. */
  close: (signOutReason: SignOutReason | null) => Promise<void>;
}

export async function openUserData(userId: string): Promise<UserData> {
  const queryClient = createQueryClient();
  const queue = await openQueue(userId);
  const storedCache = await openStoredCache(userId, queryClient);
  const replay = startReplay({ userId, queue, queryClient, storedCache });

  async function close(signOutReason: SignOutReason | null): Promise<void> {
    replay.stop();
    queue.close();
    storedCache.close();
    queryClient.clear();
    if (signOutReason !== null) {
      await deleteStoredCache(userId);
    }
    if (signOutReason === "accountDeleted") {
      await deleteItems(userId, queue.store.getState().items);
    }
  }

  return { queryClient, queue, replay, close };
}

export const UserDataContext = createContext<UserData | null>(null);

export function useUserData(): UserData {
  const userData = use(UserDataContext);
  if (!userData) {
    throw new Error("useUserData requires a signed-in user.");
  }
  return userData;
}

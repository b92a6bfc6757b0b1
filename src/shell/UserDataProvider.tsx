import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { useSessionStore } from "@/services/session/sessionStore";
import { openUserData, type UserData, UserDataContext } from "@/services/sync/userData";

/** Opens the user's queue and cache before it renders its children. Key it by `userId`. */
export function UserDataProvider({ userId, children }: { userId: string; children: ReactNode }): ReactNode {
  const [userData, setUserData] = useState<UserData>();
  const [error, setError] = useState<Error>();

  useEffect(() => {
    const opening = openUserData(userId);
    opening.then(setUserData, setError);
    return () => {
      const { signOutReason } = useSessionStore.getState();
      opening.then(({ close }) => close(signOutReason)).catch(() => undefined);
    };
  }, [userId]);

  if (error) {
    throw error;
  }
  return (
    userData && (
      <UserDataContext value={userData}>
        <QueryClientProvider client={userData.queryClient}>{children}</QueryClientProvider>
      </UserDataContext>
    )
  );
}

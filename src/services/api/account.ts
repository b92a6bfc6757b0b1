import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { endSession } from "@/services/session/sessionStore";
import {
  type Account,
  deleteAccount,
  getAccount,
  type Profile,
  type ProfileInput,
  saveProfile,
} from "./generated";
import { ESSENTIAL_QUERY, invalidateRoots } from "./queryClient";
import { readBody } from "./readBody";

const accountQuery = queryOptions({
  ...ESSENTIAL_QUERY,
  queryKey: ["account"],
  queryFn: ({ signal }) => readBody(getAccount({ signal })),
});

export function useAccount(): UseQueryResult<Account> {
  return useQuery(accountQuery);
}

/** The signed-in user's profile. Every screen behind onboarding has one. */
export function useProfile(): Profile {
  const profile = useQuery({ ...accountQuery, refetchOnMount: false, retryOnMount: false }).data?.profile;
  if (!profile) {
    throw new Error("useProfile was called before the account had a profile.");
  }
  return profile;
}

export function useSaveProfile(): UseMutationResult<Account, Error, ProfileInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readBody(saveProfile({ body })),
    onSuccess: (account) => {
      queryClient.setQueryData(accountQuery.queryKey, account);
      void invalidateRoots(queryClient, ["result", "fitness", "leaderboard", "squad"]);
    },
  });
}

/** Ending the session with this reason also erases the account's queue and cache from the device. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => readBody(deleteAccount()),
    onSuccess: () => endSession("accountDeleted"),
  });
}

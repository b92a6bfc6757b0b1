import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";
import { useProfile } from "./account";
import {
  createSquad,
  deleteSquad,
  joinSquad,
  removeSquadMember,
  rotateSquadCode,
  type Squad,
  type SquadInput,
  transferSquad,
  updateSquad,
} from "./generated";
import { invalidateRoots } from "./queryClient";
import { readBody } from "./readBody";
import { evictSquad, getSquadKey } from "./squads";

type Mutation<Input, Output = unknown> = UseMutationResult<Output, Error, Input>;

/** Caches the squad that the request returns. A rejection also refetches, since the user's role may have changed. */
function useSquadChange<Input>(
  sendRequest: (input: Input) => Promise<{ data: Squad }>,
): Mutation<Input, Squad> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => readBody(sendRequest(input)),
    onSuccess: (squad) => void queryClient.setQueryData(getSquadKey(squad.id), squad),
    onSettled: () => void invalidateRoots(queryClient, ["squad"]),
  });
}

/** For a request that ends the user's membership. */
function useSquadExit(squadId: string, sendRequest: () => Promise<unknown>): Mutation<void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: () => evictSquad(queryClient, squadId),
    onError: () => void invalidateRoots(queryClient, ["squad"]),
  });
}

export function useCreateSquad(): Mutation<SquadInput, Squad> {
  return useSquadChange((body) => createSquad({ body }));
}

export function useJoinSquad(): Mutation<string, Squad> {
  return useSquadChange((inviteCode) => joinSquad({ body: { inviteCode } }));
}

export function useRenameSquad(id: string): Mutation<string, Squad> {
  return useSquadChange((name) => updateSquad({ path: { id }, body: { name } }));
}

export function useRotateSquadCode(id: string): Mutation<void, Squad> {
  return useSquadChange(() => rotateSquadCode({ path: { id } }));
}

export function useTransferSquad(id: string): Mutation<string, Squad> {
  return useSquadChange((userId) => transferSquad({ path: { id }, body: { userId } }));
}

export function useRemoveSquadMember(id: string): Mutation<string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => removeSquadMember({ path: { id, userId } }),
    onSettled: () => void invalidateRoots(queryClient, ["squad", "leaderboard"]),
  });
}

export function useLeaveSquad(id: string): Mutation<void> {
  const userId = useProfile().id;
  return useSquadExit(id, () => removeSquadMember({ path: { id, userId } }));
}

export function useDeleteSquad(id: string): Mutation<void> {
  return useSquadExit(id, () => deleteSquad({ path: { id } }));
}

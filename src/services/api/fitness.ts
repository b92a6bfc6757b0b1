import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { type Fitness, getFitness, listRecords, type Result } from "./generated";
import { ESSENTIAL_QUERY } from "./queryClient";
import { readBody } from "./readBody";

export function useFitness(): UseQueryResult<Fitness> {
  return useQuery({
    ...ESSENTIAL_QUERY,
    queryKey: ["fitness"],
    queryFn: ({ signal }) => readBody(getFitness({ signal })),
  });
}

/** The user's PRs on benchmarks, newest first. */
export function useBenchmarkRecords(): UseQueryResult<Result[]> {
  return useQuery({
    ...ESSENTIAL_QUERY,
    queryKey: ["fitness", "records"],
    queryFn: async ({ signal }) => (await readBody(listRecords({ signal }))).items,
  });
}

import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { listBenchmarks, listMovements, type Movement, type Workout } from "./generated";
import { ESSENTIAL_QUERY } from "./queryClient";
import { readBody } from "./readBody";

const CATALOGUE_QUERY = { ...ESSENTIAL_QUERY, staleTime: 3_600_000 };

const movementsQuery = queryOptions({
  ...CATALOGUE_QUERY,
  queryKey: ["catalogue", "movements"],
  queryFn: async ({ signal }) => (await readBody(listMovements({ signal }))).items,
});

export const benchmarksQuery = queryOptions({
  ...CATALOGUE_QUERY,
  queryKey: ["catalogue", "benchmarks"],
  queryFn: async ({ signal }) => (await readBody(listBenchmarks({ signal }))).items,
});

export function useMovements(): UseQueryResult<Movement[]> {
  return useQuery(movementsQuery);
}

export function useBenchmarks(): UseQueryResult<Workout[]> {
  return useQuery(benchmarksQuery);
}

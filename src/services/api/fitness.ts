import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { type Fitness, getFitness } from "./generated";
import { ESSENTIAL_QUERY } from "./queryClient";
import { readBody } from "./readBody";

export function useFitness(): UseQueryResult<Fitness> {
  return useQuery({
    ...ESSENTIAL_QUERY,
    queryKey: ["fitness"],
    queryFn: ({ signal }) => readBody(getFitness({ signal })),
  });
}

import {
  type InfiniteData,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { isAxiosError } from "axios";
import { isItemOf } from "@/services/sync/queueItem";
import { useQueueState } from "@/services/sync/useQueue";
import { isNotFoundError } from "./errors";
import {
  createFood,
  deleteFood,
  type Food,
  type FoodChanges,
  type FoodInput,
  type FoodSource,
  getFood,
  getFoodByBarcode,
  listRecentFoods,
  searchFoods,
  type SearchFoodsResponse,
  updateFood,
} from "./generated";
import { zDuplicateBarcodeError } from "./generated/zod.gen";
import { ESSENTIAL_QUERY, invalidateRoots } from "./queryClient";
import { readBody } from "./readBody";

/** Under the root `foodEntry`, because the list is derived from the user's entries. */
const recentFoodsQuery = queryOptions({
  ...ESSENTIAL_QUERY,
  queryKey: ["foodEntry", "recentFoods"],
  queryFn: async ({ signal }) => (await readBody(listRecentFoods({ signal }))).items,
});

function getFoodKey(foodId: string): ["food", "row", string] {
  return ["food", "row", foodId];
}

/** The foods that the user ate last, latest first. A queued entry supplies its food's last amount. */
export function useRecentFoods(): { foods: Food[]; query: UseQueryResult<Food[]> } {
  const query = useQuery(recentFoodsQuery);
  const items = useQueueState((state) => state.items);
  const queuedAmounts = new Map(
    items.flatMap((item) =>
      isItemOf("foodEntry", item) && item.action !== "delete" ? [[item.row.foodId, item.row.amount]] : [],
    ),
  );
  const foods = (query.data ?? []).map((food) => {
    const lastAmount = queuedAmounts.get(food.id);
    return lastAmount ? { ...food, lastAmount } : food;
  });
  return { foods, query };
}

export function useFoodSearch(
  q: string,
  source: FoodSource | undefined,
): UseInfiniteQueryResult<InfiniteData<SearchFoodsResponse>> {
  return useInfiniteQuery({
    queryKey: ["food", "search", { q, source }],
    queryFn: ({ pageParam, signal }) =>
      readBody(searchFoods({ query: { q, source, page: pageParam }, signal })),
    initialPageParam: 1,
    getNextPageParam: (page) => page.nextPage,
    placeholderData: keepPreviousData,
    enabled: q !== "",
  });
}

export function useFood(foodId: string): UseQueryResult<Food> {
  return useQuery({
    queryKey: getFoodKey(foodId),
    queryFn: ({ signal }) => readBody(getFood({ path: { id: foodId }, signal })),
  });
}

/** Returns a function that stores a food, so that `useFood` has it at once and without a connection. */
export function useCacheFood(): (food: Food) => void {
  const queryClient = useQueryClient();
  return (food) => void queryClient.setQueryData(getFoodKey(food.id), food);
}

/** Resolves to null only when the server says that it has no such product. */
export function useBarcodeLookup(): UseMutationResult<Food | null, Error, string> {
  return useMutation({
    mutationFn: (code) =>
      readBody(getFoodByBarcode({ path: { code } })).catch((error: unknown) => {
        if (isNotFoundError(error)) {
          return null;
        }
        throw error;
      }),
  });
}

/** When the barcode is already in the library, `food` is the existing product. */
export function useCreateFood(): UseMutationResult<{ food: Food; isDuplicate: boolean }, Error, FoodInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => {
      try {
        return { food: await readBody(createFood({ body })), isDuplicate: false };
      } catch (error) {
        const duplicate = zDuplicateBarcodeError.safeParse(isAxiosError(error) && error.response?.data).data;
        if (!duplicate) {
          throw error;
        }
        return { food: duplicate.existingFood, isDuplicate: true };
      }
    },
    onSuccess: () => void invalidateRoots(queryClient, ["food"]),
  });
}

export function useUpdateFood(foodId: string): UseMutationResult<Food, Error, FoodChanges> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readBody(updateFood({ path: { id: foodId }, body })),
    onSuccess: () => void invalidateRoots(queryClient, ["food", "foodEntry"]),
  });
}

export function useDeleteFood(foodId: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteFood({ path: { id: foodId } }),
    onSuccess: () => void invalidateRoots(queryClient, ["food", "foodEntry"]),
  });
}

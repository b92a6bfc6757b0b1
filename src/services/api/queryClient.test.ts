import { QueryObserver } from "@tanstack/react-query";
import { createQueryClient, invalidateRoots } from "./queryClient";

test("invalidating a root discards the response of a first fetch that is in flight", async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce("before the write").mockResolvedValue("after the write");
  const observer = new QueryObserver(queryClient, { queryKey: ["leaderboard"], queryFn });
  observer.subscribe(jest.fn());

  await invalidateRoots(queryClient, ["leaderboard"]);

  expect(observer.getCurrentResult()).toMatchObject({ status: "success", data: "after the write" });
});

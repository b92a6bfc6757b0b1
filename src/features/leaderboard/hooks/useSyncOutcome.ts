import { useRef } from "react";
import { useProfile } from "@/services/api/account";
import { useFitness } from "@/services/api/fitness";
import type { Result } from "@/services/api/generated";
import type { QueueItem } from "@/services/sync/queueItem";
import { useSyncListener } from "@/services/sync/useQueue";
import { useUserData } from "@/services/sync/userData";
import type { SyncOutcome } from "../helpers/announcement";

function isResultItem(item: QueueItem): item is QueueItem<"result"> {
  return item.resource === "result";
}

/** A result that was created and then edited in the same run counts once, with its edited values. */
function getCreatedResults(items: QueueItem<"result">[]): Result[] {
  return items
    .filter(({ action }) => action === "create")
    .map((item) => (items.findLast(({ row }) => row.id === item.row.id) ?? item).row);
}

/** Calls `onOutcome` once for each replay run that saved results, after the fitness level has been fetched again. */
export function useSyncOutcome(onOutcome: (outcome: SyncOutcome) => void): void {
  const { replay } = useUserData();
  const profile = useProfile();
  const fitness = useFitness();
  const syncedItems = useRef<QueueItem<"result">[]>([]);

  async function reportOutcome(): Promise<void> {
    const previousFitnessLevel = (fitness.data ?? profile).fitnessLevel;
    await replay.run();
    const createdResults = getCreatedResults(syncedItems.current.splice(0));
    // Joins the refetch that the end of the run has started.
    const { data } = await fitness.refetch({ cancelRefetch: false });
    onOutcome({ createdResults, previousFitnessLevel, fitnessLevel: (data ?? profile).fitnessLevel });
  }

  useSyncListener((item) => {
    if (isResultItem(item)) {
      syncedItems.current.push(item);
      if (syncedItems.current.length === 1) {
        void reportOutcome();
      }
    }
  });
}

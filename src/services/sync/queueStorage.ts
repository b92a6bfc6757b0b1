import AsyncStorage from "@react-native-async-storage/async-storage";
import { deleteStoredCache } from "@/services/api/storedCache";
import type { QueueItem } from "./queueItem";

/** A release that changes `QueueItem` or a queued row raises this number and migrates older items in `parseItem`. */
const FORMAT_VERSION = 1;

function getKeyPrefix(userId: string): string {
  return `queue/${userId}/`;
}

/** Each item has its own key, so that a long queue never reaches Android's limit for one value. */
function getItemKey(userId: string, item: QueueItem): string {
  return `${getKeyPrefix(userId)}${item.sequence}`;
}

async function getItemKeys(userId: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getKeyPrefix(userId)));
}

function parseItem(json: string): QueueItem {
  const { version, item } = JSON.parse(json) as { version: number; item: QueueItem };
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `The stored queue has format version ${version}, and this release reads version ${FORMAT_VERSION}.`,
    );
  }
  return item;
}

export async function readItems(userId: string): Promise<QueueItem[]> {
  const entries = await AsyncStorage.multiGet(await getItemKeys(userId));
  return entries.flatMap(([, json]) => (json === null ? [] : [parseItem(json)]));
}

/** When the store is full, the cache makes room for the queue. */
export async function writeItems(userId: string, items: QueueItem[]): Promise<void> {
  // AsyncStorage throws on an empty list.
  if (items.length === 0) {
    return;
  }
  const entries = items.map((item): [string, string] => [
    getItemKey(userId, item),
    JSON.stringify({ version: FORMAT_VERSION, item }),
  ]);
  try {
    await AsyncStorage.multiSet(entries);
  } catch {
    await deleteStoredCache(userId);
    await AsyncStorage.multiSet(entries);
  }
}

export async function deleteItems(userId: string, items: QueueItem[]): Promise<void> {
  await Promise.all(items.map((item) => AsyncStorage.removeItem(getItemKey(userId, item))));
}

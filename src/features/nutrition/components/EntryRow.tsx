import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FoodEntry } from "@/services/api/generated";
import type { SyncedRow } from "@/services/sync/rows";
import { ListRow } from "@/shared/components/ListRow";
import { Text } from "@/shared/components/Text";
import { getEntryHref, getEntryTitle } from "@/shared/food/entries";
import { MacroLine } from "@/shared/food/MacroLine";
import { formatAmount } from "@/shared/food/portion";
import { SyncMark } from "@/shared/sync/SyncMark";
import { GRAM_MACRO_NAMES } from "@/utils/macros";
import { formatNumber } from "@/utils/numbers";

export function EntryRow({ entry }: { entry: SyncedRow<FoodEntry> }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const kcal = formatNumber(entry.kcal, 1);
  const amount = entry.foodId === null ? undefined : formatAmount(entry.amount, entry.nutrition);
  // The macros of a quick add are optional, so three zeros mean that none was entered.
  const hasMacros = entry.foodId !== null || GRAM_MACRO_NAMES.some((name) => entry[name] > 0);
  return (
    <ListRow
      title={getEntryTitle(entry)}
      subtitle={
        <>
          {hasMacros && (
            <MacroLine detail={[entry.brand, amount].filter(Boolean).join(" · ")} macros={entry} />
          )}
          {entry.syncStatus && <SyncMark status={entry.syncStatus} />}
        </>
      }
      trailing={
        <Text variant="score" aria-label={t("nutrition.kcal", { value: kcal })}>
          {kcal}
        </Text>
      }
      onPress={() => router.push(getEntryHref(entry))}
    />
  );
}

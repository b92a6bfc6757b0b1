import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { RowList } from "@/services/sync/useRows";
import { Banner } from "@/shared/components/Banner";
import { RowsSkeleton } from "@/shared/components/Skeleton";
import { MEALS } from "@/shared/food/meals";
import { spacing } from "@/shared/theme/tokens";
import { addCalendarDays } from "@/utils/dates";
import { sumMacros } from "@/utils/macros";
import { MealSection } from "./MealSection";
import { TotalsCard } from "./TotalsCard";
import { TotalsSkeleton } from "./TotalsSkeleton";

/** A day that failed to load still shows what the device has of it, and accepts new entries. */
export function DayContent({ date, week }: { date: string; week: RowList<"foodEntry"> }): ReactElement {
  const { t } = useTranslation();
  const { rows, query } = week;
  const entries = rows.filter((entry) => entry.eatenOn === date);
  const previousDate = addCalendarDays(date, -1);
  const previousEntries = rows.filter((entry) => entry.eatenOn === previousDate);
  const hasLoadFailed = query.data === undefined && query.errorUpdateCount > 0;

  if (query.data === undefined && !hasLoadFailed && entries.length === 0) {
    return (
      <>
        <TotalsSkeleton />
        <RowsSkeleton rowCount={4} />
      </>
    );
  }
  return (
    <>
      {hasLoadFailed && (
        <View style={styles.banner}>
          <Banner
            color="warning"
            message={t("nutrition.dayUnavailable")}
            action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
          />
        </View>
      )}
      <TotalsCard totals={sumMacros(entries)} />
      {MEALS.map((meal) => (
        <MealSection
          key={meal}
          eatenOn={date}
          meal={meal}
          entries={entries.filter((entry) => entry.meal === meal)}
          previousEntries={previousEntries.filter((entry) => entry.meal === meal)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });

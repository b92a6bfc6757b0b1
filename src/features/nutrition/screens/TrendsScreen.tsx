import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDailyTotals } from "@/services/api/foodEntries";
import type { DailyTotals } from "@/services/api/generated";
import { EmptyState } from "@/shared/components/EmptyState";
import { ErrorState } from "@/shared/components/ErrorState";
import { PullToRefresh } from "@/shared/components/PullToRefresh";
import { Screen } from "@/shared/components/Screen";
import { ScrollContent } from "@/shared/components/ScrollContent";
import { SectionHeader } from "@/shared/components/SectionHeader";
import { SegmentedControl } from "@/shared/components/SegmentedControl";
import { Text } from "@/shared/components/Text";
import { useToday } from "@/shared/hooks/useToday";
import { spacing } from "@/shared/theme/tokens";
import { addCalendarDays } from "@/utils/dates";
import { TotalsCard } from "../components/TotalsCard";
import { TrainingComparison } from "../components/TrainingComparison";
import { TrendCard } from "../components/TrendCard";
import { TrendsSkeleton } from "../components/TrendsSkeleton";
import { buildTrend } from "../helpers/trends";

const PERIOD_DAY_COUNTS = [7, 30, 90];
const MAX_DAY_COUNT = Math.max(...PERIOD_DAY_COUNTS);

function Trends({ days }: { days: DailyTotals[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const trend = buildTrend(days, useToday());
  if (!trend) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={t("nutrition.trends.emptyTitle", { count: days.length })}
        message={t("nutrition.trends.emptyMessage")}
        action={{ label: t("nutrition.addFood"), icon: "add", onPress: () => router.push("/food/search") }}
      />
    );
  }
  return (
    <>
      <TrendCard trend={trend} />
      <SectionHeader title={t("nutrition.trends.averages")} />
      <TotalsCard totals={trend.averages} isAverage />
      <SectionHeader title={t("nutrition.trends.comparison")} />
      <TrainingComparison days={trend.averagedDays} />
      <Text variant="caption" color="onSurfaceVariant" style={styles.footnote}>
        {t("nutrition.trends.footnote")}
      </Text>
    </>
  );
}

export function TrendsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [dayCount, setDayCount] = useState(7);
  // One request serves every period, so switching between them is instant and works offline.
  const { days, query } = useDailyTotals({ from: addCalendarDays(today, 1 - MAX_DAY_COUNT), to: today });

  return (
    <Screen title={t("nutrition.trends.title")}>
      <View style={styles.period}>
        <SegmentedControl
          accessibilityLabel={t("nutrition.trends.period")}
          options={PERIOD_DAY_COUNTS.map((count) => ({
            value: count,
            label: t("nutrition.trends.days", { count }),
          }))}
          value={dayCount}
          onChange={setDayCount}
        />
      </View>
      <ScrollContent refreshControl={<PullToRefresh onRefresh={query.refetch} />}>
        {days && <Trends days={days.slice(-dayCount)} />}
        {!days && query.error && <ErrorState error={query.error} onRetry={query.refetch} />}
        {query.isPending && <TrendsSkeleton />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  period: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footnote: { paddingHorizontal: spacing.xs, paddingTop: spacing.md },
});

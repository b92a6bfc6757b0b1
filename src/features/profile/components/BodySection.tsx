import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMeasures } from "@/services/api/measures";
import { RowGroup } from "@/shared/components/Card";
import { IconTile } from "@/shared/components/IconTile";
import { ListRow } from "@/shared/components/ListRow";
import { SectionHeader } from "@/shared/components/SectionHeader";
import { Column } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { MEASURE_METRICS } from "@/shared/profile/measureValues";
import { SyncMark } from "@/shared/sync/SyncMark";
import { spacing } from "@/shared/theme/tokens";
import { useMeasureTrend } from "../hooks/useMeasureTrend";
import { TrendChart } from "./TrendChart";
import { TrendSkeleton } from "./TrendSkeleton";
import { TrendSummary } from "./TrendSummary";

const PLOT_HEIGHT = 90;

function EmptyBodyCard(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <RowGroup>
      <ListRow
        title={t("body.emptyTitle")}
        subtitle={
          <Text variant="caption" color="onSurfaceVariant">
            {t("body.emptyMessage")}
          </Text>
        }
        leading={<IconTile icon="body-outline" />}
        onPress={() => router.push("/body/new")}
      />
    </RowGroup>
  );
}

/** Charts the first metric that the user tracks. */
function BodyCard(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { rows: measures, query } = useMeasures();
  const metric =
    MEASURE_METRICS.find((name) => measures.some((measure) => measure[name] !== null)) ?? "weightKg";
  const trend = useMeasureTrend(metric, "quarter");
  const syncStatus = measures.find((measure) => measure.syncStatus)?.syncStatus;

  if (measures.length === 0) {
    return query.isPending ? <TrendSkeleton plotHeight={PLOT_HEIGHT} /> : <EmptyBodyCard />;
  }
  return (
    <RowGroup>
      <Column gap="sm" style={styles.trend}>
        <TrendSummary trend={trend} label={t(`body.metrics.${metric}`)} variant="scoreMedium" />
        {trend.points.length > 0 && <TrendChart trend={trend} plotHeight={PLOT_HEIGHT} />}
      </Column>
      <ListRow
        title={t("body.allMeasurements")}
        subtitle={syncStatus && <SyncMark status={syncStatus} />}
        onPress={() => router.push(`/body?metric=${metric}`)}
      />
    </RowGroup>
  );
}

export function BodySection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      <SectionHeader
        title={t("body.title")}
        action={{ label: t("body.add"), onPress: () => router.push("/body/new") }}
      />
      <BodyCard />
    </>
  );
}

const styles = StyleSheet.create({ trend: { padding: spacing.lg, paddingBottom: spacing.md } });

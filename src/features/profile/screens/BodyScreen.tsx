import { useQueryClient } from "@tanstack/react-query";
import { useLocalSearchParams, useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { zMeasureMetric } from "@/services/api/generated/zod.gen";
import { useMeasures } from "@/services/api/measures";
import { invalidateRoots } from "@/services/api/queryClient";
import { Button } from "@/shared/components/Button";
import { EmptyState } from "@/shared/components/EmptyState";
import { Footer } from "@/shared/components/Footer";
import { Screen } from "@/shared/components/Screen";
import { SectionList } from "@/shared/components/SectionList";
import { SegmentedControl } from "@/shared/components/SegmentedControl";
import { Column } from "@/shared/components/Stack";
import { MEASURE_METRICS } from "@/shared/profile/measureValues";
import { SyncBanner } from "@/shared/sync/SyncBanner";
import { spacing } from "@/shared/theme/tokens";
import { MeasureRow } from "../components/MeasureRow";
import { TrendCard } from "../components/TrendCard";

export function BodyScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const queryClient = useQueryClient();
  const params = useLocalSearchParams();
  const [metric, setMetric] = useState(zMeasureMetric.catch("weightKg").parse(params.metric));
  const { rows: measures, query } = useMeasures();
  const isLoading = query.isPending && measures.length === 0;

  const header = (
    <Column gap="md">
      <SegmentedControl
        accessibilityLabel={t("body.metric")}
        options={MEASURE_METRICS.map((value) => ({ value, label: t(`body.metrics.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <TrendCard metric={metric} isLoading={isLoading} />
    </Column>
  );
  return (
    <Screen title={t("body.title")}>
      <SyncBanner />
      <SectionList
        query={query}
        header={(isLoading || measures.length > 0) && header}
        sections={[{ key: "measures", header: { title: t("body.measurements") }, items: measures }]}
        getItemKey={(measure) => measure.id}
        renderItem={(measure) => <MeasureRow measure={measure} metric={metric} />}
        emptyState={
          <EmptyState icon="body-outline" title={t("body.emptyTitle")} message={t("body.emptyMessage")} />
        }
        bottomPadding={spacing.lg}
        onRefresh={() => invalidateRoots(queryClient, ["measure"])}
      />
      <Footer>
        <Button label={t("body.add")} onPress={() => router.push(`/body/new?metric=${metric}`)} />
      </Footer>
    </Screen>
  );
}

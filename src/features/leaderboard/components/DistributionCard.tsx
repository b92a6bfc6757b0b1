import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { Distribution, Leaderboard, Score } from "@/services/api/generated";
import { Banner } from "@/shared/components/Banner";
import { Card } from "@/shared/components/Card";
import { Skeleton } from "@/shared/components/Skeleton";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { spacing } from "@/shared/theme/tokens";
import { formatScoreText, type ScoredWorkout } from "@/shared/training/formatScore";
import { formatNumber } from "@/utils/numbers";
import { buildDivisions, describeDistribution } from "../helpers/distributionModel";
import { CHART_HEIGHT, DivisionChart } from "./DivisionChart";

interface ChartProps {
  query: UseQueryResult<Distribution>;
  workout: ScoredWorkout;
}

function ChartSkeleton(): ReactElement {
  return <Skeleton height={CHART_HEIGHT + spacing.lg + spacing.xs} />;
}

function DistributionChart({ query, workout }: ChartProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  const formatScore = (score: Score): string => formatScoreText(score, workout, units);
  const distribution = query.data;
  if (distribution) {
    return (
      <Row
        accessible
        role="img"
        aria-label={describeDistribution(distribution, formatScore)}
        gap="md"
        align="flex-start"
      >
        {buildDivisions(distribution, formatScore).map((division) => (
          <DivisionChart key={division.key} division={division} totalBarCount={distribution.buckets.length} />
        ))}
      </Row>
    );
  }
  return query.error ? (
    <Banner
      color="onSurfaceVariant"
      message={t("leaderboard.distribution.failed")}
      action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
    />
  ) : (
    <ChartSkeleton />
  );
}

export function DistributionCard({
  query,
  workout,
  leaderboard,
}: ChartProps & { leaderboard: Leaderboard }): ReactElement {
  const { t } = useTranslation();
  const { userCount, currentUserRow } = leaderboard;
  const beatenPercent = Math.floor(query.data?.beatenPercent ?? 0);

  function getTitle(): string {
    if (userCount === 1) {
      return t(
        currentUserRow?.rank === 1 ? "leaderboard.single.currentUser" : "leaderboard.single.otherUser",
      );
    }
    return beatenPercent === 0
      ? t("leaderboard.distribution.title")
      : t("leaderboard.distribution.beaten", { percent: beatenPercent });
  }

  return (
    <Card>
      <Column gap="xs">
        <Row isWrapping justify="space-between" align="baseline">
          <Text variant="rowTitle">{getTitle()}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t("training.userCount", { count: userCount, total: formatNumber(userCount) })}
          </Text>
        </Row>
        {userCount === 1 ? (
          <Text variant="caption" color="onSurfaceVariant">
            {t("leaderboard.single.message")}
          </Text>
        ) : (
          <DistributionChart query={query} workout={workout} />
        )}
      </Column>
    </Card>
  );
}

export function DistributionSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width="40%" height={14} />
      <ChartSkeleton />
    </Card>
  );
}

import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBenchmarks } from "@/services/api/catalogue";
import { useBenchmarkRecords } from "@/services/api/fitness";
import type { Result, Workout } from "@/services/api/generated";
import { Icon } from "@/shared/components/Icon";
import { SectionHeader } from "@/shared/components/SectionHeader";
import { Skeleton } from "@/shared/components/Skeleton";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { Touchable } from "@/shared/components/Touchable";
import { useIsNarrowScreen } from "@/shared/hooks/useIsNarrowScreen";
import { radius, spacing } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import { ScoreFigure } from "@/shared/training/ScoreFigure";

const TILE_COUNT = 3;
const TILE_HEIGHT = 76;
const MIN_TILE_WIDTH = 80;

function RecordTile({ workout, record }: { workout: Workout; record?: Result }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  return (
    <Touchable
      onPress={() => router.push(`/workout/${workout.id}`)}
      style={[styles.tile, !isNarrow && styles.equalTile, !record && styles.emptyTile]}
    >
      <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
        {workout.name}
      </Text>
      {record ? (
        <ScoreFigure score={record} workout={workout} />
      ) : (
        <Row gap="xxs">
          <Text variant="label">{t("profile.tryBenchmark")}</Text>
          <Icon name="chevron-forward" size={14} />
        </Row>
      )}
    </Touchable>
  );
}

/** The newest records. Well-known benchmarks without a record fill the remaining tiles. */
function RecordTiles({ records }: { records: Result[] }): ReactElement {
  const { data: benchmarks = [] } = useBenchmarks();
  const tiles = [
    ...records.map((record) => ({ workout: record.workout, record })),
    ...benchmarks
      .filter((workout) => !records.some((record) => record.workoutId === workout.id))
      .map((workout) => ({ workout })),
  ];
  return (
    <Row gap="sm" align="stretch" isWrapping>
      {tiles.slice(0, TILE_COUNT).map((tile) => (
        <RecordTile key={tile.workout.id} {...tile} />
      ))}
    </Row>
  );
}

function RecordTilesSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm">
      {Array.from({ length: TILE_COUNT }, (_value, index) => (
        <Column key={index} style={[styles.tile, styles.equalTile]}>
          <Skeleton width="50%" height={12} />
          <Skeleton width="75%" height={24} />
        </Column>
      ))}
    </Row>
  );
}

export function RecordsSection(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useBenchmarkRecords();
  const records = query.data;
  if (query.isLoadingError) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t("profile.records")}
        action={
          records?.length ? { label: t("common.seeAll"), onPress: () => router.push("/records") } : undefined
        }
      />
      {records ? <RecordTiles records={records} /> : <RecordTilesSkeleton />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: MIN_TILE_WIDTH,
    maxWidth: "100%",
    minHeight: TILE_HEIGHT,
    justifyContent: "space-between",
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  // A third of a narrow screen cannot fit a score such as 1:02:30, so there a tile is sized by its content.
  equalTile: { flexBasis: 0 },
  emptyTile: { borderStyle: "dashed", borderColor: colors.outline, backgroundColor: "transparent" },
}));

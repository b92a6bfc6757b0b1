import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { RowGroup } from "@/shared/components/Card";
import { Figure } from "@/shared/components/Figure";
import { IconButton } from "@/shared/components/IconButton";
import { ListRow } from "@/shared/components/ListRow";
import { SheetModal } from "@/shared/components/SheetModal";
import { Text } from "@/shared/components/Text";
import { Touchable } from "@/shared/components/Touchable";
import { playImpactHaptic } from "@/shared/haptics";
import { radius, spacing } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import { formatDuration } from "@/utils/duration";
import { countRound, getProjectedRoundCount, getSplits, type TimerRun, undoRound } from "../helpers/timerRun";
import type { TimerStatus } from "../helpers/timerStatus";

const MIN_TALL_WINDOW_HEIGHT = 700;

function SplitsSheet({ run, onClose }: { run: TimerRun; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetModal title={t("timer.splits")} onClose={onClose}>
      <RowGroup>
        {getSplits(run).map((splitS, index) => (
          <ListRow
            key={index}
            title={t("timer.roundNumber", { number: index + 1 })}
            subtitle={t("timer.roundEnd", { time: formatDuration(run.roundEndsS[index] ?? 0) })}
            trailing={<Figure value={formatDuration(splitS)} />}
          />
        ))}
      </RowGroup>
    </SheetModal>
  );
}

interface RoundCounterProps {
  run: TimerRun;
  status: TimerStatus;
  onChange: (run: TimerRun) => void;
}

/** One large target that counts a round, with Undo and the splits in its corners. */
export function RoundCounter({ run, status, onChange }: RoundCounterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [isShowingSplits, setIsShowingSplits] = useState(false);
  const roundCount = run.roundEndsS.length;
  const lastSplitS = getSplits(run).at(-1);
  const projectedRoundCount = status.phase === "finished" ? null : getProjectedRoundCount(run);
  const paceText = [
    lastSplitS !== undefined && t("timer.lastRound", { time: formatDuration(lastSplitS) }),
    projectedRoundCount !== null && t("timer.pace", { roundCount: projectedRoundCount }),
  ]
    .filter(Boolean)
    .join(" · ");

  function handleCount(): void {
    playImpactHaptic();
    onChange(countRound(run, Date.now()));
  }

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={t("timer.countRoundLabel", { count: roundCount })}
        disabled={status.phase === "leadIn"}
        onPress={handleCount}
        style={styles.counter}
      >
        <Text variant={height < MIN_TALL_WINDOW_HEIGHT ? "scoreLarge" : "scoreHero"} allowFontScaling={false}>
          {roundCount}
        </Text>
        <Text variant="rowTitle" isCentered>
          {t("timer.countRound")}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          {paceText || t("timer.splitsHint")}
        </Text>
      </Touchable>
      {roundCount > 0 && (
        <View style={styles.corners}>
          <IconButton
            isFilled
            icon="arrow-undo-outline"
            label={t("timer.undoRound")}
            onPress={() => onChange(undoRound(run))}
          />
          <IconButton
            isFilled
            icon="list-outline"
            label={t("timer.splits")}
            onPress={() => setIsShowingSplits(true)}
          />
        </View>
      )}
      {isShowingSplits && <SplitsSheet run={run} onClose={() => setIsShowingSplits(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 2 },
  counter: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  corners: {
    position: "absolute",
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
}));

import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { ProgressBar } from "@/shared/components/ProgressBar";
import { Column } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import type { ColorName } from "@/shared/theme/colors";
import { spacing } from "@/shared/theme/tokens";
import type { TimerRun } from "../helpers/timerRun";
import type { TimerStatus } from "../helpers/timerStatus";
import { describePhase, formatClock } from "../helpers/timerText";

/** The mean width of a character of a time in the display font, as a share of the font size. */
const CHARACTER_WIDTH = 0.46;
/** Shorter times keep the size of `00:00`, so the digits do not jump. */
const MIN_CHARACTER_COUNT = 5;
const MAX_WINDOW_HEIGHT_SHARE = 0.2;

const PHASE_COLORS: Record<TimerStatus["phase"], ColorName> = {
  leadIn: "accent",
  work: "onSurface",
  rest: "success",
  finished: "accent",
};

/** The digits are as large as the window allows, to be read from across a room. */
export function TimerClock({ run, status }: { run: TimerRun; status: TimerStatus }): ReactElement {
  const { width, height } = useWindowDimensions();
  const text = formatClock(status);
  const textWidth = Math.max(text.length, MIN_CHARACTER_COUNT) * CHARACTER_WIDTH;
  const fontSize = Math.floor(
    Math.min((width - 2 * spacing.lg) / textWidth, height * MAX_WINDOW_HEIGHT_SHARE),
  );
  const isPaused = run.resumedAtMs === null && status.phase !== "finished";
  const color = isPaused ? "onSurfaceVariant" : PHASE_COLORS[status.phase];
  const hasEnd = status.phase === "leadIn" || run.settings.mode !== "forTime" || run.settings.timeCapS > 0;
  return (
    <Column>
      <Text
        aria-live="polite"
        variant="screenTitle"
        color={color === "onSurface" ? "onSurfaceVariant" : color}
        isCentered
      >
        {describePhase(run, status)}
      </Text>
      <Text
        role="timer"
        variant="scoreHero"
        color={color}
        isCentered
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.1) }}
      >
        {text}
      </Text>
      <Column style={!hasEnd && { opacity: 0 }}>
        <ProgressBar fraction={status.progress} color={status.phase === "rest" ? "success" : "accent"} />
      </Column>
    </Column>
  );
}

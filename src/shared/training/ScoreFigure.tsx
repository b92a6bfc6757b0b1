import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { Score } from "@/services/api/generated";
import { Figure, type FigureProps } from "../components/Figure";
import { Column, Row } from "../components/Stack";
import { Tag } from "../components/Tag";
import { useIsNarrowScreen } from "../hooks/useIsNarrowScreen";
import { spacing } from "../theme/tokens";
import { formatScore, type ScoredWorkout } from "./formatScore";

interface ScoreFigureProps extends Pick<FigureProps, "variant" | "color"> {
  score: Score;
  workout: ScoredWorkout;
  isPr?: boolean;
  /** Puts the PR mark above the score, for a row whose text needs the width. A narrow screen always does. */
  isStacked?: boolean;
}

/** A score in the user's units, after its PR mark. */
export function ScoreFigure({
  score,
  workout,
  isPr,
  isStacked,
  ...figureProps
}: ScoreFigureProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  const isNarrow = useIsNarrowScreen();
  const figure = <Figure {...formatScore(score, workout, units)} {...figureProps} />;
  if (!isPr) {
    return figure;
  }
  const prTag = <Tag isAccent icon="trophy" label={t("training.pr")} />;
  return isStacked || isNarrow ? (
    // The pair extends into the row's padding, so that the row stays as high as those without a mark.
    <Column align="flex-end" style={{ marginTop: -spacing.xs, marginBottom: -spacing.sm }}>
      {prTag}
      {figure}
    </Column>
  ) : (
    <Row gap="sm">
      {prTag}
      {figure}
    </Row>
  );
}

import type { ReactElement } from "react";
import { useProfile } from "@/services/api/account";
import type { Score } from "@/services/api/generated";
import { Figure, type FigureProps } from "../components/Figure";
import { Column, Row } from "../components/Stack";
import { useIsNarrowScreen } from "../hooks/useIsNarrowScreen";
import { formatScore, type ScoredWorkout } from "./formatScore";
import { PrTag } from "./PrTag";

interface ScoreFigureProps extends Pick<FigureProps, "variant" | "color"> {
  score: Score;
  workout: ScoredWorkout;
  isPr?: boolean;
}

/** A score in the user's units, after its PR mark. On a narrow screen the mark sits above it. */
export function ScoreFigure({ score, workout, isPr, ...figureProps }: ScoreFigureProps): ReactElement {
  const { units } = useProfile();
  const isNarrow = useIsNarrowScreen();
  const content = (
    <>
      {isPr && <PrTag />}
      <Figure {...formatScore(score, workout, units)} {...figureProps} />
    </>
  );
  return isPr && isNarrow ? <Column align="flex-end">{content}</Column> : <Row gap="sm">{content}</Row>;
}

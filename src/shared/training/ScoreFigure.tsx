import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "@/services/api/account";
import type { Score } from "@/services/api/generated";
import { Figure, type FigureProps } from "../components/Figure";
import { Row } from "../components/Stack";
import { Tag } from "../components/Tag";
import { formatScore, type ScoredWorkout } from "./formatScore";

interface ScoreFigureProps extends Pick<FigureProps, "variant" | "color"> {
  score: Score;
  workout: ScoredWorkout;
  isPr?: boolean;
}

/** A score in the user's units, after its PR mark. */
export function ScoreFigure({ score, workout, isPr, ...figureProps }: ScoreFigureProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useProfile();
  return (
    <Row gap="sm">
      {isPr && <Tag isAccent icon="trophy" label={t("training.pr")} />}
      <Figure {...formatScore(score, workout, units)} {...figureProps} />
    </Row>
  );
}

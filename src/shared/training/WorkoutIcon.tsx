import type { ReactElement } from "react";
import type { Scoring } from "@/services/api/generated";
import type { IconName } from "../components/Icon";
import { IconTile } from "../components/IconTile";

const SCORING_ICONS: Record<Scoring, IconName> = {
  time: "stopwatch-outline",
  rounds_reps: "repeat-outline",
  reps: "flame-outline",
  load: "barbell-outline",
  pass_fail: "checkmark-circle-outline",
};

export function WorkoutIcon({ scoring }: { scoring: Scoring }): ReactElement {
  return <IconTile icon={SCORING_ICONS[scoring]} />;
}

import { t } from "i18next";
import type { CurrentUserRow } from "@/services/api/generated";
import { formatDayLabel } from "@/shared/dayLabel";
import { formatDivision } from "@/shared/training/formatDivision";

/** The line below a name: "Rx · Today" or "Scaled · Capped · Oct 12, 2026". */
export function describeRow({ rx, isCapped, performedOn }: CurrentUserRow, today: string): string {
  const cappedParts = isCapped ? [t("leaderboard.capped")] : [];
  return [formatDivision(rx), ...cappedParts, formatDayLabel(performedOn, today)].join(" · ");
}

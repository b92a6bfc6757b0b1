import { t } from "i18next";
import type { Standing } from "@/services/api/generated";
import { formatNumber } from "@/utils/numbers";

/** "#9,214 of 41,880 women", or what would produce a rank or a percentile. */
export function describeStanding({ sex, rank, userCount, missingUserCount }: Standing): string {
  const pool = t(`leaderboard.pool.${sex}`, { count: userCount, total: formatNumber(userCount) });
  const group = t(`training.sexGroup.${sex}`);
  if (rank === null) {
    return userCount === 0
      ? t("leaderboard.standing.empty", { group })
      : t("leaderboard.standing.unranked", { pool });
  }
  const rankText =
    userCount === 1
      ? t("leaderboard.standing.only", { group })
      : t("leaderboard.standing.ranked", { rank: formatNumber(rank), pool });
  return missingUserCount === 0
    ? rankText
    : `${rankText} · ${t("leaderboard.standing.missingUsers", { count: missingUserCount })}`;
}

import { t } from "i18next";
import type { Profile, Result } from "@/services/api/generated";
import { formatScoreText } from "@/shared/training/formatScore";

export interface SyncOutcome {
  /** The results that one replay run created, as the server stored them. */
  createdResults: Result[];
  previousFitnessLevel: number | null;
  fitnessLevel: number | null;
}

export interface Announcement {
  /** Present when the outcome includes a new PR. */
  record?: { title: string; subtitle: string };
  /** Everything besides the PR. Empty when nothing else changed. */
  details: string;
}

function describeLevelChange({ previousFitnessLevel, fitnessLevel }: SyncOutcome): string | undefined {
  if (fitnessLevel === null || fitnessLevel === previousFitnessLevel) {
    return undefined;
  }
  return previousFitnessLevel === null
    ? t("leaderboard.announcement.firstLevel", { fitnessLevel })
    : t("leaderboard.announcement.levelChange", { previousFitnessLevel, fitnessLevel });
}

function describeResults(results: Result[], { sex }: Profile): string | undefined {
  if (results.length > 1) {
    return t("leaderboard.announcement.syncedCount", { total: results.length });
  }
  const percent = Math.floor(results[0]?.percentile ?? 0);
  return percent === 0
    ? undefined
    : t("leaderboard.announcement.beaten", { percent, group: t(`training.sexGroup.${sex}`) });
}

function describeRecords(results: Result[], { units }: Profile): Announcement["record"] {
  // A later PR on the same workout replaces the earlier one.
  const records = new Map(results.filter(({ isPr }) => isPr).map((result) => [result.workoutId, result]));
  const descriptions = [...records.values()].map(
    (result) => `${result.workout.name} · ${formatScoreText(result, result.workout, units)}`,
  );
  return records.size === 0
    ? undefined
    : {
        title: t("leaderboard.announcement.record", { count: records.size }),
        subtitle: descriptions.join("\n"),
      };
}

export function buildAnnouncement(outcome: SyncOutcome, profile: Profile): Announcement {
  const details = [describeResults(outcome.createdResults, profile), describeLevelChange(outcome)];
  return {
    record: describeRecords(outcome.createdResults, profile),
    details: details.filter(Boolean).join(" "),
  };
}

/** "New PR. You beat 78% of women. Level 69 → 70" */
export function formatAnnouncement({ record, details }: Announcement): string {
  return record ? `${record.title}. ${details}`.trim() : details;
}

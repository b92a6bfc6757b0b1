import { t } from "i18next";
import type { Domain } from "@/services/api/generated";
import { formatDuration } from "@/utils/duration";
import { parseMinutes, type WorkoutValues } from "./workoutFormSchema";

const MAX_DOMAIN_COUNT = 2;
export const TIME_FIELD_NAMES = ["timeCapS", "durationS"] as const;

type TimeFieldName = (typeof TIME_FIELD_NAMES)[number];

export function getTimeLabel(name: TimeFieldName, { scoring }: WorkoutValues): string {
  if (name === "timeCapS") {
    return t("editor.timeCap");
  }
  return t(scoring === "time" ? "editor.typicalTime" : "editor.length");
}

export function summarizeOptions(values: WorkoutValues): string {
  const timeTexts = TIME_FIELD_NAMES.map((name) => {
    const seconds = parseMinutes(values[name]);
    return seconds ? `${getTimeLabel(name, values)} ${formatDuration(seconds)}` : "";
  });
  const repUnitText = values.repUnit === "reps" ? "" : t(`editor.repUnitOptions.${values.repUnit}`);
  const domainsText = values.domains.map((domain) => t(`training.domain.${domain}`)).join(", ");
  const summary = [...timeTexts, repUnitText, domainsText].filter(Boolean).join(" · ");
  return summary || t(values.scoring === "time" ? "editor.noOptionsForTime" : "editor.noOptions");
}

/** A third domain replaces the first. */
export function toggleDomain(domains: Domain[], domain: Domain): Domain[] {
  return domains.includes(domain)
    ? domains.filter((otherDomain) => otherDomain !== domain)
    : [...domains, domain].slice(-MAX_DOMAIN_COUNT);
}

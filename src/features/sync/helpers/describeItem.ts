import type { Href } from "expo-router";
import { t } from "i18next";
import type { Units } from "@/services/api/generated";
import type { QueueItem, Rejection } from "@/services/sync/queueItem";
import type { ResourceName, RowOf } from "@/services/sync/resources";
import type { IconName } from "@/shared/components/Icon";
import { getErrorCodeText } from "@/shared/errorText";
import { getEntryHref, getEntryTitle } from "@/shared/food/entries";
import { describeMeasure } from "@/shared/profile/measureValues";
import { formatScoreText } from "@/shared/training/formatScore";
import { formatDate } from "@/utils/dates";

const DATE_FIELD_NAMES = ["performedOn", "eatenOn", "measuredOn"];

interface RowDescription {
  icon: IconName;
  title: string;
  subtitle: string;
  editHref: Href;
}

const describers: { [Name in ResourceName]: (row: RowOf<Name>, units: Units) => RowDescription } = {
  foodEntry: (entry) => ({
    icon: "nutrition-outline",
    title: getEntryTitle(entry),
    subtitle: `${t(`nutrition.meals.${entry.meal}`)} · ${formatDate(entry.eatenOn, "monthDayYear")}`,
    editHref: getEntryHref(entry),
  }),
  measure: (measure, units) => ({
    icon: "body-outline",
    title: describeMeasure(measure, units),
    subtitle: formatDate(measure.measuredOn, "monthDayYear"),
    editHref: `/body/${measure.id}`,
  }),
  result: (result, units) => ({
    icon: "stopwatch-outline",
    title: result.workout.name,
    subtitle: `${formatScoreText(result, result.workout, units)} · ${formatDate(result.performedOn, "monthDayYear")}`,
    editHref: `/result/${result.id}`,
  }),
  workout: (workout) => ({
    icon: "barbell-outline",
    title: workout.name,
    subtitle: t(`training.scoring.${workout.scoring}`),
    editHref: `/workout/${workout.id}/edit`,
  }),
};

export function describeItem<Name extends ResourceName>(
  { resource, row }: QueueItem<Name>,
  units: Units,
): RowDescription {
  return describers[resource](row, units);
}

export function describeRejection({ code, fieldNames }: Rejection): string {
  return fieldNames.some((name) => DATE_FIELD_NAMES.includes(name))
    ? t("sync.futureDate")
    : getErrorCodeText(code);
}

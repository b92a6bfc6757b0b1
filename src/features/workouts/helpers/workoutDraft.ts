import type { Movement, Workout } from "@/services/api/generated";
import { deriveDomains } from "./deriveDomains";
import { parseWorkoutText } from "./parseWorkoutText";
import { formatMinutes, getApplicableFields, parseMinutes, type WorkoutValues } from "./workoutFormSchema";

type ParsedFieldName = "scoring" | "timeCapS" | "durationS" | "repUnit" | "movements";
type AutomaticFieldName = ParsedFieldName | "domains";

/** What the user has set. A field that is null follows the description, so parsing can never overwrite a choice. */
export type WorkoutDraft = Omit<WorkoutValues, AutomaticFieldName> & {
  [Name in AutomaticFieldName]: WorkoutValues[Name] | null;
};

export interface ResolvedDraft {
  /** A field that does not apply to the scoring has its empty value. */
  values: WorkoutValues;
  /** The fields whose value comes from the description. */
  filledFieldNames: ParsedFieldName[];
}

const UNSET_FIELDS = {
  scoring: null,
  movements: null,
  timeCapS: null,
  durationS: null,
  repUnit: null,
  domains: null,
};

export function resolveDraft(draft: WorkoutDraft, catalogue: Movement[]): ResolvedDraft {
  const parsed = parseWorkoutText(draft.description, catalogue);
  const scoring = draft.scoring ?? parsed.scoring ?? "time";
  const movements = draft.movements ?? parsed.movements;
  const timeCapText = draft.timeCapS ?? formatMinutes(parsed.timeCapS);
  const isApplicable = getApplicableFields({ scoring, timeCapS: timeCapText });
  const timeCapS = isApplicable.timeCapS ? timeCapText : "";
  const parsedLengthS = scoring === "time" ? null : parsed.durationS;
  const durationS = isApplicable.durationS ? (draft.durationS ?? formatMinutes(parsedLengthS)) : "";
  const repUnit = isApplicable.repUnit ? (draft.repUnit ?? parsed.repUnit ?? "reps") : "reps";
  const knownMovements = catalogue.filter(({ name }) => movements.includes(name));
  const domains =
    draft.domains ?? deriveDomains(scoring, knownMovements, parseMinutes(timeCapS || durationS));

  const isParsed = {
    scoring: parsed.scoring !== null,
    timeCapS: timeCapS !== "",
    durationS: durationS !== "",
    repUnit: repUnit !== "reps",
    movements: movements.length > 0,
  };
  return {
    values: { ...draft, scoring, movements, timeCapS, durationS, repUnit, domains },
    filledFieldNames: (Object.keys(isParsed) as ParsedFieldName[]).filter(
      (name) => isParsed[name] && draft[name] === null,
    ),
  };
}

export function createBlankDraft(name: string): WorkoutDraft {
  return { name, description: "", visibility: "public", ...UNSET_FIELDS };
}

function omitIfDerived<Value>(savedValue: Value, derivedValue: Value): Value | null {
  return String(savedValue) === String(derivedValue) ? null : savedValue;
}

/** The scoring stays as it was saved. Any other value that the description yields keeps following the description. */
export function createSavedDraft(workout: Workout, catalogue: Movement[]): WorkoutDraft {
  const { name, description, scoring, visibility } = workout;
  const blankDraft = { ...UNSET_FIELDS, name, description, scoring, visibility };
  const { values } = resolveDraft(blankDraft, catalogue);
  // Without the catalogue nothing is derived, and an empty saved list would fill once the catalogue arrives.
  const hasCatalogue = catalogue.length > 0;
  const ownDurationS = workout.durationS === workout.timeCapS ? null : workout.durationS;
  const draft = {
    ...blankDraft,
    movements: hasCatalogue ? omitIfDerived(workout.movements, values.movements) : workout.movements,
    timeCapS: omitIfDerived(formatMinutes(workout.timeCapS), values.timeCapS),
    durationS: omitIfDerived(formatMinutes(ownDurationS), values.durationS),
    repUnit: omitIfDerived(workout.repUnit, values.repUnit),
  };
  const derivedDomains = resolveDraft(draft, catalogue).values.domains;
  return {
    ...draft,
    domains: hasCatalogue ? omitIfDerived(workout.domains, derivedDomains) : workout.domains,
  };
}

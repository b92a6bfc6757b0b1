import type { AgeBracket, LeaderboardScope, Sex, SquadSummary } from "@/services/api/generated";
import type { LeaderboardFilter } from "@/services/api/leaderboards";

/** The state of the filter controls. */
export interface Selection {
  scope: LeaderboardScope;
  squadId: string | undefined;
  /** Separate values, because the world starts on the user's own sex and a squad on all of its members. */
  sexByScope: Record<LeaderboardScope, Sex | undefined>;
  age: AgeBracket | undefined;
  isRxOnly: boolean;
}

export function createSelection(sex: Sex, squadId: string | undefined): Selection {
  return {
    scope: squadId === undefined ? "world" : "squad",
    squadId,
    sexByScope: { world: sex, squad: undefined },
    age: undefined,
    isRxOnly: false,
  };
}

export function selectSex(selection: Selection, sex: Sex | undefined): Selection {
  return { ...selection, sexByScope: { ...selection.sexByScope, [selection.scope]: sex } };
}

export function clearFilters(selection: Selection): Selection {
  return { ...selectSex(selection, undefined), age: undefined, isRxOnly: false };
}

export function hasFilters({ scope, sexByScope, age, isRxOnly }: Selection): boolean {
  return sexByScope[scope] !== undefined || age !== undefined || isRxOnly;
}

/** Falls back to the first squad when `squadId` is unset or names a squad that the user has left. */
export function findSelectedSquad({ squadId }: Selection, squads: SquadSummary[]): SquadSummary | undefined {
  return squads.find(({ id }) => id === squadId) ?? squads[0];
}

/** Returns undefined for the squad scope without a squad. */
export function buildFilter(selection: Selection, squads: SquadSummary[]): LeaderboardFilter | undefined {
  const { scope, sexByScope, age, isRxOnly } = selection;
  const filter = { scope, sex: sexByScope[scope], age, rx: isRxOnly || undefined };
  if (scope === "world") {
    return filter;
  }
  const squad = findSelectedSquad(selection, squads);
  return squad && { ...filter, squadId: squad.id };
}

import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "@/shared/components/SearchField";
import { Column } from "@/shared/components/Stack";
import { useDebouncedValue } from "@/shared/hooks/useDebouncedValue";
import { spacing } from "@/shared/theme/tokens";
import { hasFilters, type WorkoutFilters } from "../helpers/matchWorkouts";
import { DiscoveryList } from "./DiscoveryList";
import { FilterChips } from "./FilterChips";
import { SearchResults } from "./SearchResults";

export function WorkoutBrowser({ isPicker }: { isPicker: boolean }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [filters, setFilters] = useState<WorkoutFilters>({});
  const q = useDebouncedValue(text.trim());

  // Memoized, so that a keystroke does not render the rows.
  const list = useMemo(
    () =>
      q === "" && !hasFilters(filters) ? (
        <DiscoveryList isPicker={isPicker} />
      ) : (
        <SearchResults q={q} filters={filters} isPicker={isPicker} onClearFilters={() => setFilters({})} />
      ),
    [q, filters, isPicker],
  );

  return (
    <>
      <Column gap="xs" style={{ paddingHorizontal: spacing.lg }}>
        <SearchField label={t("workouts.search")} value={text} onChange={setText} />
        <FilterChips filters={filters} onChange={setFilters} />
      </Column>
      {list}
    </>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SquadSummary } from "@/services/api/generated";
import { zAgeBracket, zLeaderboardScope, zSex } from "@/services/api/generated/zod.gen";
import { Chip } from "@/shared/components/Chip";
import { ChipGroup } from "@/shared/components/ChipGroup";
import { SegmentedControl } from "@/shared/components/SegmentedControl";
import { SelectChip } from "@/shared/components/SelectChip";
import { Column } from "@/shared/components/Stack";
import { findSelectedSquad, type Selection, selectSex } from "../helpers/selection";

interface LeaderboardFiltersProps {
  selection: Selection;
  squads: SquadSummary[];
  onChange: (selection: Selection) => void;
}

export function LeaderboardFilters({ selection, squads, onChange }: LeaderboardFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { scope, sexByScope, age, isRxOnly } = selection;
  const squad = findSelectedSquad(selection, squads);
  return (
    <Column gap="sm">
      <SegmentedControl
        accessibilityLabel={t("leaderboard.filter.scope")}
        options={zLeaderboardScope.options.map((value) => ({
          value,
          label: t(`leaderboard.scope.${value}`),
        }))}
        value={scope}
        onChange={(value) => onChange({ ...selection, scope: value })}
      />
      {(scope === "world" || squad) && (
        <ChipGroup>
          {scope === "squad" && (
            <SelectChip
              title={t("leaderboard.scope.squad")}
              options={squads.map(({ id, name }) => ({ value: id, label: name }))}
              value={squad?.id}
              onChange={(value) => onChange({ ...selection, squadId: value })}
            />
          )}
          <SelectChip
            title={t("leaderboard.filter.sex")}
            placeholder={t("leaderboard.sex.all")}
            options={[undefined, ...zSex.options].map((value) => ({
              value,
              label: t(`leaderboard.sex.${value ?? "all"}`),
            }))}
            value={sexByScope[scope]}
            onChange={(value) => onChange(selectSex(selection, value))}
          />
          <SelectChip
            title={t("leaderboard.filter.age")}
            placeholder={t("leaderboard.age.all")}
            options={[undefined, ...zAgeBracket.options].map((value) => ({
              value,
              label: t(`leaderboard.age.${value ?? "all"}`),
            }))}
            value={age}
            onChange={(value) => onChange({ ...selection, age: value })}
          />
          <Chip
            label={t("leaderboard.filter.rxOnly")}
            isSelected={isRxOnly}
            onPress={() => onChange({ ...selection, isRxOnly: !isRxOnly })}
          />
        </ChipGroup>
      )}
    </Column>
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { zDurationBand, zScoring } from "@/services/api/generated/zod.gen";
import { Chip } from "@/shared/components/Chip";
import { ChipScroller } from "@/shared/components/ChipGroup";
import { SelectChip } from "@/shared/components/SelectChip";
import { MovementPicker } from "@/shared/training/MovementPicker";
import type { WorkoutFilters } from "../helpers/matchWorkouts";

interface FilterChipsProps {
  filters: WorkoutFilters;
  onChange: (filters: WorkoutFilters) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const [isMovementPickerOpen, setIsMovementPickerOpen] = useState(false);
  const { benchmark, type, movement, duration } = filters;
  const movementTitle = t("workouts.filters.movement");
  return (
    <ChipScroller>
      <Chip
        label={t("workouts.benchmark")}
        isSelected={benchmark === true}
        onPress={() => onChange({ ...filters, benchmark: benchmark ? undefined : true })}
      />
      <SelectChip
        title={t("workouts.filters.type")}
        options={[
          { value: undefined, label: t("workouts.filters.anyType") },
          ...zScoring.options.map((value) => ({ value, label: t(`training.scoring.${value}`) })),
        ]}
        value={type}
        onChange={(value) => onChange({ ...filters, type: value })}
      />
      <Chip
        label={movement ?? movementTitle}
        accessibilityLabel={movement ? `${movementTitle}: ${movement}` : movementTitle}
        isSelected={movement !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsMovementPickerOpen(true)}
      />
      <SelectChip
        title={t("workouts.filters.duration")}
        options={[
          { value: undefined, label: t("workouts.filters.anyDuration") },
          ...zDurationBand.options.map((value) => ({ value, label: t(`workouts.durationBand.${value}`) })),
        ]}
        value={duration}
        onChange={(value) => onChange({ ...filters, duration: value })}
      />
      {isMovementPickerOpen && (
        <MovementPicker
          title={movementTitle}
          selectedNames={movement ? [movement] : []}
          onChange={([name]) => onChange({ ...filters, movement: name })}
          onClose={() => setIsMovementPickerOpen(false)}
        />
      )}
    </ChipScroller>
  );
}

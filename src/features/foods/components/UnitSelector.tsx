import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Nutrition } from "@/services/api/generated";
import { Chip } from "@/shared/components/Chip";
import { ChipScroller } from "@/shared/components/ChipGroup";
import { SegmentedControl } from "@/shared/components/SegmentedControl";
import { formatAmount, type PortionUnit } from "@/shared/food/portion";
import { isSameUnit } from "../helpers/portionForm";

const MAX_SEGMENT_COUNT = 3;

interface UnitSelectorProps {
  nutrition: Nutrition;
  units: PortionUnit[];
  selectedUnit: PortionUnit;
  onSelect: (unit: PortionUnit) => void;
}

/** Segments, or scrolling chips when a food has too many servings for one line. */
export function UnitSelector({ nutrition, units, selectedUnit, onSelect }: UnitSelectorProps): ReactElement {
  const { t } = useTranslation();
  const options = units.map((value) => ({
    value,
    label:
      value.unit === "serving"
        ? formatAmount({ ...value, quantity: 1 }, nutrition)
        : t(`foods.units.${value.unit}`),
  }));
  const selectedValue = units.find((unit) => isSameUnit(unit, selectedUnit));

  return options.length <= MAX_SEGMENT_COUNT ? (
    <SegmentedControl
      accessibilityLabel={t("foods.unit")}
      options={options}
      value={selectedValue}
      onChange={onSelect}
    />
  ) : (
    <ChipScroller>
      {options.map(({ value, label }) => (
        <Chip
          key={label}
          label={label}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipScroller>
  );
}

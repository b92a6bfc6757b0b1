import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Chip } from "@/shared/components/Chip";
import { ChipGroup } from "@/shared/components/ChipGroup";
import { Field } from "@/shared/components/Field";
import { MovementPicker } from "@/shared/training/MovementPicker";

interface MovementsFieldProps {
  names: string[];
  onChange: (names: string[]) => void;
  error: string | undefined;
}

export function MovementsField({ names, onChange, error }: MovementsFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <Field label={t("editor.movements")} error={error}>
      <ChipGroup>
        {names.map((name) => (
          <Chip
            key={name}
            label={name}
            accessibilityLabel={t("editor.removeMovement", { name })}
            trailingIcon="close"
            onPress={() => onChange(names.filter((otherName) => otherName !== name))}
          />
        ))}
        <Chip
          icon="add"
          label={t("editor.add")}
          accessibilityLabel={t("editor.addMovement")}
          onPress={openPicker}
        />
      </ChipGroup>
      {isPickerOpen && (
        <MovementPicker
          isMultiple
          title={t("editor.movements")}
          selectedNames={names}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

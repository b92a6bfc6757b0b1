import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useDeviceServices } from "@/services/device/DeviceServices";
import { addCalendarDays } from "@/utils/dates";
import { Chip } from "../components/Chip";
import { ChipGroup } from "../components/ChipGroup";
import { FieldError } from "../components/Field";
import { formatDayLabel } from "../dayLabel";
import { useIsNarrowScreen } from "../hooks/useIsNarrowScreen";
import { useToday } from "../hooks/useToday";
import type { FormFieldProps } from "./TextField";

/** Today and Yesterday as shortcuts, and the device's picker for any earlier date. */
export function DateField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output, string>,
): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDeviceServices();
  const { field, fieldState } = useController(props);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isNarrow = useIsNarrowScreen();
  const today = useToday();
  const shortcutDates = [today, addCalendarDays(today, -1)];
  const isOtherDate = !shortcutDates.includes(field.value);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handleSelect(date: string): void {
    setIsPickerOpen(false);
    field.onChange(date);
  }

  return (
    <View>
      <ChipGroup>
        {shortcutDates.map((date) => (
          <Chip
            key={date}
            label={formatDayLabel(date, today)}
            isSelected={date === field.value}
            onPress={() => field.onChange(date)}
          />
        ))}
        <Chip
          icon={isNarrow ? undefined : "calendar-outline"}
          label={isOtherDate ? formatDayLabel(field.value, today) : t("common.pickDate")}
          isSelected={isOtherDate}
          onPress={openPicker}
        />
      </ChipGroup>
      <FieldError message={fieldState.error?.message} />
      {isPickerOpen && (
        <DatePicker
          date={field.value}
          maxDate={today}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Button } from "@/shared/components/Button";
import { SheetModal } from "@/shared/components/SheetModal";
import { useTheme } from "@/shared/theme/useTheme";
import { toCalendarDate } from "@/utils/dates";
import type { DatePickerProps } from "../DeviceServices";

/** Opens Android's dialog once. The library's component would reset the dialog's selection to `date` on each render. */
function AndroidDatePicker({ date, maxDate, onSelect, onClose }: DatePickerProps): null {
  const handleSelect = useEffectEvent(onSelect);
  const handleClose = useEffectEvent(onClose);
  useEffect(() => {
    DateTimePickerAndroid.open({
      value: parseISO(date),
      maximumDate: parseISO(maxDate),
      onValueChange: (_event, selectedDate) => handleSelect(toCalendarDate(selectedDate)),
      onDismiss: () => handleClose(),
    });
    return () => void DateTimePickerAndroid.dismiss("date");
  }, [date, maxDate]);
  return null;
}

/** The iOS calendar also reports a change while its month wheel turns, so the user confirms the date. */
function IosDatePicker({ date, maxDate, onSelect, onClose }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(parseISO(date));
  return (
    <SheetModal
      title={t("common.pickDate")}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={() => onSelect(toCalendarDate(selectedDate))} />}
    >
      <DateTimePicker
        display="inline"
        value={selectedDate}
        maximumDate={parseISO(maxDate)}
        themeVariant={colorScheme}
        accentColor={colors.accent}
        style={{ alignSelf: "center" }}
        onValueChange={(_event, changedDate) => setSelectedDate(changedDate)}
      />
    </SheetModal>
  );
}

export const PhoneDatePicker = Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker;

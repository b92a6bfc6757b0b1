import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { DatePickerProps } from "@/services/device/DeviceServices";
import { Button } from "@/shared/components/Button";
import { SheetModal } from "@/shared/components/SheetModal";
import { radius, spacing } from "@/shared/theme/tokens";
import { useTheme } from "@/shared/theme/useTheme";

export function BrowserDatePicker({ date, maxDate, onSelect, onClose }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(date);
  return (
    <SheetModal
      title={t("common.pickDate")}
      onClose={onClose}
      footer={
        <Button
          label={t("common.done")}
          isDisabled={selectedDate === ""}
          onPress={() => onSelect(selectedDate)}
        />
      }
    >
      <input
        type="date"
        aria-label="Date"
        value={selectedDate}
        max={maxDate}
        onChange={(event) => setSelectedDate(event.target.value)}
        style={{
          colorScheme,
          padding: spacing.md,
          border: `1px solid ${colors.outline}`,
          borderRadius: radius.control,
          font: "16px system-ui",
        }}
      />
    </SheetModal>
  );
}

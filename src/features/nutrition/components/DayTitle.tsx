import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/shared/components/Icon";
import { Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { Touchable } from "@/shared/components/Touchable";
import { formatDayLabel } from "@/shared/dayLabel";
import { size, spacing } from "@/shared/theme/tokens";
import { countCalendarDays, formatDate } from "@/utils/dates";

interface DayTitleProps {
  date: string;
  today: string;
  onPress: () => void;
}

/** Opens the calendar. It omits the weekday, which the week strip shows, so that it fits a small phone. */
export function DayTitle({ date, today, onPress }: DayTitleProps): ReactElement {
  const { t } = useTranslation();
  const dayLabel = formatDayLabel(date, today);
  const isNamedDay = countCalendarDays(date, today) <= 1;
  const year = date.slice(0, 4);
  return (
    <Touchable
      aria-label={t("nutrition.openCalendar", { day: dayLabel })}
      onPress={onPress}
      style={styles.button}
    >
      <Row gap="xs" align="baseline">
        <Text role="heading" variant="tabTitle">
          {isNamedDay ? dayLabel : formatDate(date, "monthDay")}
        </Text>
        {!isNamedDay && !today.startsWith(year) && <Text color="onSurfaceVariant">{year}</Text>}
      </Row>
      <Icon name="chevron-down" size={18} color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.xs },
});

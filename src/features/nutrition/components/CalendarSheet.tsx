import { addMonths } from "date-fns/addMonths";
import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Calendar, type CalendarProps } from "react-native-calendars";
import { useDailyTotals } from "@/services/api/foodEntries";
import { Button } from "@/shared/components/Button";
import { IconButton } from "@/shared/components/IconButton";
import { SheetModal } from "@/shared/components/SheetModal";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { useToday } from "@/shared/hooks/useToday";
import { size, spacing } from "@/shared/theme/tokens";
import { formatDate, getWeekDates, toCalendarDate } from "@/utils/dates";
import { getLoggedDays } from "../helpers/trends";
import { DayButton } from "./DayButton";

const MONDAY = 1;
const CALENDAR_THEME: CalendarProps["theme"] = {
  calendarBackground: "transparent",
  weekVerticalMargin: spacing.xxs,
};

const CalendarDay: CalendarProps["dayComponent"] = ({ date, marking, onPress }): ReactNode =>
  date && (
    <DayButton
      date={date.dateString}
      isSelected={marking?.selected === true}
      isLogged={marking?.marked === true}
      onPress={() => onPress?.(date)}
    />
  );

/** Replaces the library's header, whose names are always English. */
function WeekdayHeader(): ReactElement {
  return (
    <Row aria-hidden style={styles.weekdays}>
      {getWeekDates(useToday()).map((date) => (
        <Column key={date} isFlexible>
          <Text variant="axisLabel" color="onSurfaceVariant" isCentered>
            {formatDate(date, "weekdayInitial")}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

interface CalendarSheetProps {
  selectedDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export function CalendarSheet({ selectedDate, onSelect, onClose }: CalendarSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const { days = [] } = useDailyTotals({
    from: monthStart,
    to: toCalendarDate(endOfMonth(parseISO(monthStart))),
  });
  const loggedDates = getLoggedDays(days).map((day) => day.date);
  const markedDates = Object.fromEntries(
    [...loggedDates, selectedDate].map((date) => [
      date,
      { marked: loggedDates.includes(date), selected: date === selectedDate },
    ]),
  );

  function shiftMonth(monthCount: number): void {
    setMonthStart(toCalendarDate(addMonths(parseISO(monthStart), monthCount)));
  }

  return (
    <SheetModal
      title={t("nutrition.calendarTitle")}
      onClose={onClose}
      footer={<Button variant="secondary" label={t("nutrition.goToToday")} onPress={() => onSelect(today)} />}
    >
      <Column>
        <Row justify="space-between">
          <IconButton
            icon="chevron-back"
            label={t("nutrition.previousMonth")}
            onPress={() => shiftMonth(-1)}
          />
          <Text variant="rowTitle">{formatDate(monthStart, "fullMonthYear")}</Text>
          <IconButton
            icon="chevron-forward"
            label={t("nutrition.nextMonth")}
            isDisabled={monthStart === getMonthStart(today)}
            onPress={() => shiftMonth(1)}
          />
        </Row>
        <Calendar
          key={monthStart}
          initialDate={monthStart}
          maxDate={today}
          firstDay={MONDAY}
          hideExtraDays
          markedDates={markedDates}
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          onDayPress={({ dateString }) => onSelect(dateString)}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </Column>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  // Tall enough for six weeks, so that the month buttons stay in place.
  calendar: { minHeight: 6 * size.control + spacing.xl, paddingLeft: 0, paddingRight: 0 },
  weekdays: { paddingBottom: spacing.xs },
});

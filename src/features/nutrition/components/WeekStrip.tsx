import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useWeekEntries } from "@/services/api/foodEntries";
import { Column } from "@/shared/components/Stack";
import { useToday } from "@/shared/hooks/useToday";
import { spacing } from "@/shared/theme/tokens";
import { addCalendarDays, countCalendarDays } from "@/utils/dates";
import { DayButton } from "./DayButton";

const DAY_COUNT = 7;
const SWIPE_DISTANCE = 24;

interface WeekStripProps {
  selectedDate: string;
  /** A swipe forward can pass a date after today. */
  onSelect: (date: string) => void;
}

/**
 * Seven days, counted back from today so that yesterday is in view on a Monday too. A horizontal swipe selects the same
 * weekday of the adjacent week.
 */
export function WeekStrip({ selectedDate, onSelect }: WeekStripProps): ReactElement {
  const today = useToday();
  const weeksAgo = Math.floor(countCalendarDays(selectedDate, today) / DAY_COUNT);
  const lastDate = addCalendarDays(today, -weeksAgo * DAY_COUNT);
  const firstDate = addCalendarDays(lastDate, 1 - DAY_COUNT);
  const dates = Array.from({ length: DAY_COUNT }, (_value, index) => addCalendarDays(firstDate, index));
  const entries = [...useWeekEntries(firstDate).rows, ...useWeekEntries(lastDate).rows];
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    // Translation counts from activation, so after a short flick only the velocity has a direction.
    .onEnd(({ velocityX, translationX }) =>
      onSelect(addCalendarDays(selectedDate, (translationX || velocityX) > 0 ? -DAY_COUNT : DAY_COUNT)),
    );
  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.strip}>
        {dates.map((date) => (
          <Column key={date} isFlexible align="center">
            <DayButton
              hasWeekday
              date={date}
              isSelected={date === selectedDate}
              isLogged={entries.some((entry) => entry.eatenOn === date)}
              onPress={() => onSelect(date)}
            />
          </Column>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

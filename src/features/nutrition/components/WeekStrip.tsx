import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Column } from "@/shared/components/Stack";
import { spacing } from "@/shared/theme/tokens";
import { addCalendarDays, getWeekDates } from "@/utils/dates";
import { DayButton } from "./DayButton";

const SWIPE_DISTANCE = 24;

interface WeekStripProps {
  selectedDate: string;
  loggedDates: Set<string>;
  /** A swipe forward can pass a date after today. */
  onSelect: (date: string) => void;
}

/** The selected day's week. A sideways swipe selects the same weekday of the adjacent week. */
export function WeekStrip({ selectedDate, loggedDates, onSelect }: WeekStripProps): ReactElement {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    // Translation counts from activation, so after a short flick only the velocity has a direction.
    .onEnd(({ velocityX, translationX }) =>
      onSelect(addCalendarDays(selectedDate, (translationX || velocityX) > 0 ? -7 : 7)),
    );
  return (
    <GestureDetector gesture={swipe}>
      <View style={styles.strip}>
        {getWeekDates(selectedDate).map((date) => (
          <Column key={date} isFlexible align="center">
            <DayButton
              hasWeekday
              date={date}
              isSelected={date === selectedDate}
              isLogged={loggedDates.has(date)}
              onPress={() => onSelect(date)}
            />
          </Column>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});

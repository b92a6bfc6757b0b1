import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useWeekEntries } from "@/services/api/foodEntries";
import { Chip } from "@/shared/components/Chip";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "@/shared/components/FloatingButton";
import { IconButton } from "@/shared/components/IconButton";
import { PullToRefresh } from "@/shared/components/PullToRefresh";
import { ScrollContent } from "@/shared/components/ScrollContent";
import { Row } from "@/shared/components/Stack";
import { TabScreen } from "@/shared/components/TabScreen";
import { useToday } from "@/shared/hooks/useToday";
import { spacing } from "@/shared/theme/tokens";
import { CalendarSheet } from "../components/CalendarSheet";
import { DayContent } from "../components/DayContent";
import { DayTitle } from "../components/DayTitle";
import { WeekStrip } from "../components/WeekStrip";

export function NutritionScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  // A selection expires at midnight, so that the next morning's food is not logged to an old day.
  const date = selection.selectedOn === today ? selection.date : today;
  const week = useWeekEntries(date);

  function selectDate(selectedDate: string): void {
    setSelection({ date: selectedDate < today ? selectedDate : today, selectedOn: today });
    setIsCalendarOpen(false);
  }

  return (
    <TabScreen
      title={<DayTitle date={date} today={today} onPress={() => setIsCalendarOpen(true)} />}
      actions={
        <Row style={styles.actions}>
          {date !== today && <Chip label={t("common.today")} onPress={() => selectDate(today)} />}
          <IconButton
            icon="stats-chart-outline"
            label={t("nutrition.trends.title")}
            onPress={() => router.push("/food/trends")}
          />
        </Row>
      }
    >
      <WeekStrip selectedDate={date} onSelect={selectDate} />
      <ScrollContent
        refreshControl={<PullToRefresh onRefresh={week.query.refetch} />}
        contentContainerStyle={styles.content}
      >
        <DayContent date={date} week={week} />
      </ScrollContent>
      <FloatingButton
        icon="barcode-outline"
        label={t("scanner.title")}
        onPress={() => router.push({ pathname: "/food/scan", params: { eatenOn: date } })}
      />
      {isCalendarOpen && (
        <CalendarSheet selectedDate={date} onSelect={selectDate} onClose={() => setIsCalendarOpen(false)} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: -spacing.sm },
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});

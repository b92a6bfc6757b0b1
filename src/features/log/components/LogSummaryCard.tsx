import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/shared/components/Card";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { radius } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import { FitnessLevelRing } from "@/shared/training/FitnessLevelRing";
import { formatDate, getWeekDates } from "@/utils/dates";

interface LogSummaryCardProps {
  fitnessLevel: number | null;
  trainingDates: Set<string>;
  today: string;
}

export function LogSummaryCard({ fitnessLevel, trainingDates, today }: LogSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const weekDates = getWeekDates(today);
  const trainingDayCount = weekDates.filter((date) => trainingDates.has(date)).length;

  return (
    <Card>
      <Row gap="lg">
        <FitnessLevelRing fitnessLevel={fitnessLevel} />
        <Column isFlexible gap="sm">
          <Row isWrapping justify="space-between" align="baseline">
            <Text variant="label">{t("training.fitnessLevel")}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t("log.trainingDays", { count: trainingDayCount })}
            </Text>
          </Row>
          <Row aria-hidden gap="xs">
            {weekDates.map((date) => (
              <View
                key={date}
                style={[
                  styles.day,
                  date === today && styles.today,
                  trainingDates.has(date) && styles.trainingDay,
                ]}
              >
                <Text
                  variant="tag"
                  color={trainingDates.has(date) ? "onPrimary" : "onSurfaceVariant"}
                  maxFontSizeMultiplier={1.2}
                >
                  {formatDate(date, "weekdayInitial")}
                </Text>
              </View>
            ))}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    flex: 1,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tag,
    backgroundColor: colors.surfaceVariant,
  },
  today: { borderWidth: 1, borderColor: colors.primary },
  trainingDay: { backgroundColor: colors.primary },
}));

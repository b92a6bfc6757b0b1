import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/shared/components/Card";
import { Icon } from "@/shared/components/Icon";
import { Column, Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { Touchable } from "@/shared/components/Touchable";
import { radius } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import { FitnessLevelRing } from "@/shared/training/FitnessLevelRing";
import { formatDate, getWeekDates } from "@/utils/dates";

interface LogSummaryCardProps {
  fitnessLevel: number | null;
  /** How many more scored domains a fitness level needs. */
  missingDomainCount: number;
  /** Undefined until the results have loaded. */
  trainingDates: Set<string> | undefined;
  today: string;
}

export function LogSummaryCard({
  fitnessLevel,
  missingDomainCount,
  trainingDates,
  today,
}: LogSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const weekDates = getWeekDates(today);
  const weekTrainingDates = weekDates.filter((date) => trainingDates?.has(date));

  return (
    <Touchable accessibilityHint={t("log.openProfile")} onPress={() => router.navigate("/profile")}>
      <Card>
        <Row gap="lg">
          <FitnessLevelRing fitnessLevel={fitnessLevel} />
          <Column isFlexible gap="sm">
            <Row isWrapping justify="space-between" align="baseline">
              <Text variant="label">{t("training.fitnessLevel")}</Text>
              {trainingDates && (
                <Text variant="caption" color="onSurfaceVariant">
                  {t("log.trainingDays", { count: weekTrainingDates.length })}
                </Text>
              )}
            </Row>
            <Row aria-hidden gap="xs">
              {weekDates.map((date) => (
                <View
                  key={date}
                  style={[
                    styles.day,
                    date === today && styles.today,
                    weekTrainingDates.includes(date) && styles.trainingDay,
                  ]}
                >
                  <Text
                    variant="tag"
                    color={weekTrainingDates.includes(date) ? "onPrimary" : "onSurfaceVariant"}
                    maxFontSizeMultiplier={1.2}
                  >
                    {formatDate(date, "weekdayInitial")}
                  </Text>
                </View>
              ))}
            </Row>
          </Column>
        </Row>
        {missingDomainCount > 0 && (
          <Row gap="sm">
            <Text variant="caption" color="onSurfaceVariant" style={styles.hint}>
              {t("log.missingDomains", { count: missingDomainCount })}
            </Text>
            <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />
          </Row>
        )}
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: {
    flex: 1,
    minHeight: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tag,
    backgroundColor: colors.surfaceVariant,
  },
  hint: { flex: 1 },
  today: { borderWidth: 1, borderColor: colors.primary },
  trainingDay: { backgroundColor: colors.primary },
}));

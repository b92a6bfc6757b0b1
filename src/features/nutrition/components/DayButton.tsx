import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/shared/components/Text";
import { Touchable } from "@/shared/components/Touchable";
import { useToday } from "@/shared/hooks/useToday";
import { radius, size, spacing } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import { formatDate } from "@/utils/dates";

const MAX_FONT_SCALE = 1.3;
const DOT_SIZE = 4;

interface DayButtonProps {
  date: string;
  isSelected: boolean;
  isLogged: boolean;
  hasWeekday?: boolean;
  onPress: () => void;
}

/** One day of the week strip or the calendar. A dot marks logged food, and a future day is disabled. */
export function DayButton({ date, isSelected, isLogged, hasWeekday, onPress }: DayButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const day = formatDate(date, "weekdayMonthDay");
  const secondaryColor = isSelected ? "onPrimary" : "onSurfaceVariant";
  return (
    <Touchable
      aria-label={isLogged ? t("nutrition.loggedDay", { day }) : day}
      role="radio"
      aria-checked={isSelected}
      disabled={date > today}
      onPress={onPress}
      style={[styles.button, date === today && styles.today, isSelected && styles.selected]}
    >
      {hasWeekday && (
        <Text variant="axisLabel" color={secondaryColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDate(date, "weekdayInitial")}
        </Text>
      )}
      <Text
        variant="rowTitle"
        color={isSelected ? "onPrimary" : "onSurface"}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {Number(date.slice(-2))}
      </Text>
      <View style={[styles.dot, isLogged && (isSelected ? styles.selectedDot : styles.loggedDot)]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: "100%",
    maxWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  today: { backgroundColor: colors.surfaceVariant },
  selected: { backgroundColor: colors.primary },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginBottom: spacing.xxs, borderRadius: radius.full },
  loggedDot: { backgroundColor: colors.onSurfaceVariant },
  selectedDot: { backgroundColor: colors.onPrimary },
}));

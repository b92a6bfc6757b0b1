import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { FoodEntry, Meal } from "@/services/api/generated";
import type { SyncedRow } from "@/services/sync/rows";
import { RowGroup } from "@/shared/components/Card";
import { Icon, type IconName } from "@/shared/components/Icon";
import { SectionHeader } from "@/shared/components/SectionHeader";
import { Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { Touchable } from "@/shared/components/Touchable";
import { useAddEntries } from "@/shared/food/useAddEntries";
import { useToday } from "@/shared/hooks/useToday";
import { radius, size, spacing } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import { sumMacros } from "@/utils/macros";
import { formatNumber } from "@/utils/numbers";
import { EntryRow } from "./EntryRow";

interface MealActionProps {
  icon: IconName;
  label: string;
  accessibilityLabel: string;
  /** A dashed button for an empty meal, instead of the last row of its card. */
  isOutlined: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function MealAction({
  icon,
  label,
  accessibilityLabel,
  isOutlined,
  isDisabled,
  onPress,
}: MealActionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.action, isOutlined && styles.outlinedAction]}
    >
      <Icon name={icon} size={16} color="onSurfaceVariant" />
      <Text variant="label" color="onSurfaceVariant">
        {label}
      </Text>
    </Touchable>
  );
}

interface MealSectionProps {
  eatenOn: string;
  meal: Meal;
  entries: SyncedRow<FoodEntry>[];
  /** The same meal on the day before, which an empty meal offers to repeat. */
  previousEntries: FoodEntry[];
}

export function MealSection({ eatenOn, meal, entries, previousEntries }: MealSectionProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { addEntries, isAdding } = useAddEntries({ eatenOn, meal });
  const isEmpty = entries.length === 0;
  const mealNoun = t(`nutrition.mealNouns.${meal}`);
  const repeatLabel = t(eatenOn === useToday() ? "nutrition.repeatMeal" : "nutrition.repeatEarlierMeal");
  const addAction = (
    <MealAction
      icon="add"
      label={t("nutrition.addFood")}
      accessibilityLabel={t("nutrition.addFoodTo", { meal: mealNoun })}
      isOutlined={isEmpty}
      onPress={() => router.push({ pathname: "/food/search", params: { eatenOn, meal } })}
    />
  );

  return (
    <View>
      <SectionHeader
        title={t(`nutrition.meals.${meal}`)}
        detail={
          isEmpty ? undefined : t("nutrition.kcal", { value: formatNumber(sumMacros(entries).kcal, 1) })
        }
      />
      {isEmpty ? (
        <Row gap="sm" isWrapping>
          {addAction}
          {previousEntries.length > 0 && (
            <MealAction
              icon="copy-outline"
              label={repeatLabel}
              accessibilityLabel={t("nutrition.repeatMealLabel", { action: repeatLabel, meal: mealNoun })}
              isOutlined
              isDisabled={isAdding}
              onPress={() => addEntries(previousEntries)}
            />
          )}
        </Row>
      ) : (
        <RowGroup>
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
          {addAction}
        </RowGroup>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: {
    minHeight: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  outlinedAction: {
    flexGrow: 1,
    minHeight: size.control,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
}));

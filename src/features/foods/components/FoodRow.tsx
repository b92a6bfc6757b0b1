import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Food } from "@/services/api/generated";
import { Icon } from "@/shared/components/Icon";
import { IconButton } from "@/shared/components/IconButton";
import { ListRow } from "@/shared/components/ListRow";
import { Row } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { MacroLine } from "@/shared/food/MacroLine";
import { computePortion, formatAmount, getDefaultAmount } from "@/shared/food/portion";
import { formatNumber } from "@/utils/numbers";

interface FoodRowProps {
  food: Food;
  /** How often the meal already contains the food. */
  entryCount: number;
  onOpen: () => void;
  onAdd: () => void;
}

/** Shows the values of the food's default amount. A food that was logged before can be added again in one tap. */
export function FoodRow({ food, entryCount, onOpen, onAdd }: FoodRowProps): ReactElement {
  const { t } = useTranslation();
  const amount = getDefaultAmount(food);
  const amountText = formatAmount(amount, food.nutrition);
  const portion = computePortion(food.nutrition, amount);
  const kcalText = t("nutrition.kcal", { value: formatNumber(portion.kcal, 1) });
  return (
    <ListRow
      title={food.name}
      subtitle={
        <MacroLine detail={[food.brand, amountText, kcalText].filter(Boolean).join(" · ")} macros={portion} />
      }
      trailing={
        entryCount > 0 ? (
          <Row role="img" aria-label={t("foods.inMeal", { count: entryCount })} gap="xxs">
            <Icon name="checkmark-circle" size={22} color="success" />
            {entryCount > 1 && (
              <Text variant="captionStrong" color="success">
                {formatNumber(entryCount)}
              </Text>
            )}
          </Row>
        ) : undefined
      }
      action={
        food.lastAmount ? (
          <IconButton
            isFilled
            icon="add"
            label={t("foods.addAgain", { name: food.name, amount: amountText })}
            onPress={onAdd}
          />
        ) : undefined
      }
      onPress={onOpen}
    />
  );
}

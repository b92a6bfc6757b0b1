import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/shared/components/Chip";
import { Icon } from "@/shared/components/Icon";
import { IconButton } from "@/shared/components/IconButton";
import { Screen } from "@/shared/components/Screen";
import { SearchField } from "@/shared/components/SearchField";
import { SegmentedControl } from "@/shared/components/SegmentedControl";
import { Column, Row } from "@/shared/components/Stack";
import { Touchable } from "@/shared/components/Touchable";
import { formatMealParams, useMealParams } from "@/shared/food/meals";
import { useDebouncedValue } from "@/shared/hooks/useDebouncedValue";
import { useIsLargeText } from "@/shared/hooks/useIsLargeText";
import { useToday } from "@/shared/hooks/useToday";
import { radius, size, spacing } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import { FoodList } from "../components/FoodList";
import { useOpenScanner } from "../hooks/useOpenScanner";

const SOURCE_TABS = ["all", "grocery", "restaurant", "common"] as const;

export function FoodSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const mealParams = useMealParams();
  const today = useToday();
  const [text, setText] = useState("");
  const [tab, setTab] = useState<(typeof SOURCE_TABS)[number]>("all");
  const searchText = useDebouncedValue(text.trim());
  const openScanner = useOpenScanner(mealParams);
  const isLargeText = useIsLargeText();
  const quickAddAction = {
    icon: "flash-outline",
    label: t("foods.quickAdd"),
    onPress: () => router.push({ pathname: "/food/quick-add", params: mealParams }),
  } as const;

  return (
    <Screen
      title={t("nutrition.addFood")}
      subtitle={formatMealParams(mealParams, today)}
      actions={
        isLargeText ? (
          <IconButton {...quickAddAction} />
        ) : (
          <Column style={styles.headerAction}>
            <Chip {...quickAddAction} />
          </Column>
        )
      }
    >
      <Column gap="sm" style={styles.controls}>
        <Row gap="sm" align="stretch">
          <Column isFlexible>
            <SearchField label={t("foods.searchLabel")} value={text} onChange={setText} autoFocus />
          </Column>
          <Touchable aria-label={t("scanner.title")} onPress={openScanner} style={styles.scanButton}>
            <Icon name="barcode-outline" size={24} color="onPrimary" />
          </Touchable>
        </Row>
        <SegmentedControl
          accessibilityLabel={t("foods.sourceFilter")}
          options={SOURCE_TABS.map((value) => ({ value, label: t(`foods.sources.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </Column>
      <FoodList searchText={searchText} source={tab === "all" ? undefined : tab} mealParams={mealParams} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  headerAction: { marginRight: spacing.sm },
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  scanButton: {
    width: size.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.primary,
  },
}));

import { useRouter } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useWeekEntries } from "@/services/api/foodEntries";
import { useFoodSearch, useRecentFoods } from "@/services/api/foods";
import type { Food, FoodSource } from "@/services/api/generated";
import { getListRows } from "@/services/sync/rowCache";
import { Banner } from "@/shared/components/Banner";
import { type Section, SectionList } from "@/shared/components/SectionList";
import { getErrorText } from "@/shared/errorText";
import type { MealParams } from "@/shared/food/meals";
import { getDefaultAmount } from "@/shared/food/portion";
import { useAddEntries } from "@/shared/food/useAddEntries";
import { usePreparePortion } from "@/shared/food/usePreparePortion";
import { spacing } from "@/shared/theme/tokens";
import { getEntryContent } from "../helpers/describeFood";
import { matchFoods } from "../helpers/matchFoods";
import { useOpenScanner } from "../hooks/useOpenScanner";
import { useStableOrder } from "../hooks/useStableOrder";
import { FoodListEmptyState } from "./FoodListEmptyState";
import { FoodRow } from "./FoodRow";

/** More matching recent foods would push the search results out of view. */
const MAX_RECENT_MATCH_COUNT = 3;

interface FoodListProps {
  searchText: string;
  source: FoodSource | undefined;
  mealParams: MealParams;
}

/** Recent foods, or the results of a search. Memoized, so that a keystroke renders only the search field. */
export const FoodList = memo(function FoodList({
  searchText,
  source,
  mealParams,
}: FoodListProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const search = useFoodSearch(searchText, source);
  const recent = useRecentFoods();
  const preparePortion = usePreparePortion(mealParams);
  const openScanner = useOpenScanner(mealParams);
  const { addEntries } = useAddEntries(mealParams);
  const mealEntries = useWeekEntries(mealParams.eatenOn).rows.filter(
    ({ eatenOn, meal }) => eatenOn === mealParams.eatenOn && meal === mealParams.meal,
  );
  const recentFoods = useStableOrder(recent.foods).filter((food) => (source ?? food.source) === food.source);
  const recentMatches = matchFoods(recentFoods, searchText);
  const isSearching = searchText !== "";
  const isShowingFallback = isSearching && search.isError && !search.data && recentFoods.length > 0;
  const createAction = {
    label: t("foods.createFood"),
    onPress: () => router.push({ pathname: "/food/new", params: { ...mealParams, name: searchText } }),
  };

  function openPortion(food: Food): void {
    Keyboard.dismiss();
    router.push(preparePortion(food));
  }

  function addFood(food: Food): void {
    Keyboard.dismiss();
    addEntries([getEntryContent(food, getDefaultAmount(food))]);
  }

  function getSections(): Section<Food>[] {
    if (!isSearching || isShowingFallback) {
      const items = recentMatches.length > 0 ? recentMatches : recentFoods;
      return [{ key: "recent", header: { title: t("foods.recent"), action: createAction }, items }];
    }
    const leadingFoods = recentMatches.slice(0, MAX_RECENT_MATCH_COUNT);
    // A recent food has the newer last amount. The map also drops a food that two pages repeat.
    const resultsById = new Map(
      getListRows(search.data).map((food) => [food.id, recentFoods.find(({ id }) => id === food.id) ?? food]),
    );
    const results = [...resultsById.values()].filter((food) => !leadingFoods.includes(food));
    const leadingAction = results.length === 0 ? createAction : undefined;
    return [
      {
        key: "recent",
        header: { title: t("foods.loggedBefore"), action: leadingAction },
        items: leadingFoods,
      },
      { key: "results", header: { title: t("foods.results"), action: createAction }, items: results },
    ];
  }

  return (
    <SectionList
      // A new search starts at the top of its results.
      key={`${source}/${searchText}`}
      query={isSearching && !isShowingFallback ? search : recent.query}
      sections={getSections()}
      getItemKey={(food) => food.id}
      renderItem={(food) => (
        <FoodRow
          food={food}
          entryCount={mealEntries.filter((entry) => entry.foodId === food.id).length}
          onOpen={() => openPortion(food)}
          onAdd={() => addFood(food)}
        />
      )}
      header={
        isShowingFallback && (
          <View style={styles.banner}>
            <Banner
              icon="cloud-offline-outline"
              color="warning"
              message={getErrorText(search.error)}
              action={{ label: t("common.retry"), onPress: () => void search.refetch() }}
            />
          </View>
        )
      }
      emptyState={
        <FoodListEmptyState
          searchText={searchText}
          source={source}
          onScan={openScanner}
          onCreate={createAction.onPress}
        />
      }
    />
  );
});

const styles = StyleSheet.create({ banner: { marginTop: spacing.sm } });

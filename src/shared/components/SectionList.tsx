import { FlashList } from "@shopify/flash-list";
import { useNavigation } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { ListCell } from "./ListCell";
import { type ListQuery, ListStatus } from "./ListStatus";
import { PullToRefresh } from "./PullToRefresh";
import { SectionHeader, type SectionHeaderProps } from "./SectionHeader";

export interface Section<Item> {
  key: string;
  header?: SectionHeaderProps;
  items: Item[];
}

interface SectionListProps<Item> {
  query: ListQuery;
  sections: Section<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  emptyState: ReactNode;
  /** Defaults to clearing the home indicator. */
  bottomPadding?: number;
  /** What pulling down refetches besides `query`. */
  onRefresh?: () => Promise<unknown>;
}

type Cell<Item> = { key: string } & (
  | { type: "header"; header?: SectionHeaderProps }
  | { type: "row"; item: Item; isFirst: boolean; isLast: boolean }
);

function flattenSections<Item>(sections: Section<Item>[], getItemKey: (item: Item) => string): Cell<Item>[] {
  return sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ key, header, items }): Cell<Item>[] => [
      { type: "header", key, header },
      ...items.map((item, index): Cell<Item> => ({
        type: "row",
        key: `${key}/${getItemKey(item)}`,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);
}

/** A virtualised list of cards that owns the loading, error, empty, refresh and next-page states. */
export function SectionList<Item>(props: SectionListProps<Item>): ReactElement {
  const { query, sections, getItemKey, renderItem, header, emptyState, bottomPadding, onRefresh } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const cells = flattenSections(sections, getItemKey);

  function handleEndReached(): void {
    // A screen below the current one can have no height, which would make it load every page.
    if (
      navigation.isFocused() &&
      query.hasNextPage &&
      !query.isFetchingNextPage &&
      !query.isFetchNextPageError
    ) {
      void query.fetchNextPage?.();
    }
  }

  function renderCell({ item: cell }: { item: Cell<Item> }): ReactElement {
    if (cell.type === "header") {
      return cell.header ? <SectionHeader {...cell.header} /> : <View style={styles.sectionGap} />;
    }
    return (
      <View style={[styles.row, cell.isFirst && styles.firstRow, cell.isLast && styles.lastRow]}>
        {renderItem(cell.item)}
      </View>
    );
  }

  return (
    <FlashList
      data={cells}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      ListHeaderComponent={<>{header}</>}
      ListFooterComponent={<ListStatus query={query} isEmpty={cells.length === 0} emptyState={emptyState} />}
      refreshControl={<PullToRefresh onRefresh={() => Promise.all([query.refetch(), onRefresh?.()])} />}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: bottomPadding ?? insets.bottom + spacing.lg,
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  sectionGap: { height: spacing.md },
  row: {
    overflow: "hidden",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));

import type { ReactNode } from "react";
import { View } from "react-native";
import { spacing } from "../theme/tokens";
import { ErrorState } from "./ErrorState";
import { LoadErrorBanner } from "./LoadErrorBanner";
import { RowsSkeleton } from "./Skeleton";

/** The part of a react-query result, plain or infinite, that decides a list's state. */
export interface ListQuery {
  data: unknown;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

/** What follows the rows of a list, or replaces them when there are none. */
export function ListStatus({
  query,
  isEmpty,
  emptyState,
}: {
  query: ListQuery;
  isEmpty: boolean;
  emptyState: ReactNode;
}): ReactNode {
  const isMissingData = query.data === undefined;
  if (isEmpty && isMissingData && query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (isEmpty) {
    return isMissingData && query.isFetching ? <RowsSkeleton /> : emptyState;
  }
  if (query.isFetchingNextPage) {
    return <RowsSkeleton rowCount={1} />;
  }
  if (query.isFetchNextPageError || (isMissingData && query.error)) {
    const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return (
      <View style={{ marginTop: spacing.md }}>
        <LoadErrorBanner error={query.error} onRetry={() => retry?.()} />
      </View>
    );
  }
  return null;
}

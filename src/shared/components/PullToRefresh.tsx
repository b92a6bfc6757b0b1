import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "../theme/useTheme";

interface PullToRefreshProps extends Omit<RefreshControlProps, "refreshing" | "onRefresh"> {
  onRefresh: () => Promise<unknown>;
}

/** A scroll view's `refreshControl`. It forwards its other props, because Android passes the scroll view in as its child. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      tintColor={colors.onSurfaceVariant}
      onRefresh={() => void handleRefresh()}
    />
  );
}

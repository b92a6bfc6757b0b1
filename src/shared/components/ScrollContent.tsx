import type { ReactElement } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../theme/tokens";

/** A screen's scrolling content, inside the gutters and clear of the home indicator. For long lists use `SectionList`. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        { paddingHorizontal: spacing.lg, paddingBottom: insets.bottom + spacing.lg },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

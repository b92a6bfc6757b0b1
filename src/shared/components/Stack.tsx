import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { spacing } from "../theme/tokens";

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the free space of its parent, and shrinks when there is too little. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: StackProps): ReactElement {
  const layout: ViewStyle = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && { flex: 1, minWidth: 0 }, style]} {...props} />;
}

export function Row({
  align = "center",
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      align={align}
      style={[{ flexDirection: "row", flexWrap: isWrapping ? "wrap" : "nowrap" }, style]}
      {...props}
    />
  );
}

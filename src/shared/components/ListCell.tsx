import { type ReactElement, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * FlashList's cell. A layout event can arrive after the list has shrunk, and FlashList throws on an index that no longer
 * exists. So an event goes to the cell's current handler, and nowhere once the cell is unmounted.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentOnLayout.current?.(event)} />;
}

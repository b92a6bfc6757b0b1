import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { radius, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card without padding that draws a separator between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <View style={styles.separator} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  separator: { height: 1, backgroundColor: colors.outlineVariant },
}));

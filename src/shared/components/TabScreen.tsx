import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SyncBanner } from "../sync/SyncBanner";
import { size, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { Row } from "./Stack";
import { Text } from "./Text";

interface TabScreenProps {
  /** Text, or a control such as a date switcher. */
  title: string | ReactElement;
  actions?: ReactNode;
  children: ReactNode;
}

/** The root screen of a tab: a large title, the state of the connection and the queue, then its content. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row isWrapping justify="space-between" style={styles.header}>
        {typeof title === "string" ? (
          <Text role="heading" variant="tabTitle">
            {title}
          </Text>
        ) : (
          title
        )}
        {actions}
      </Row>
      <SyncBanner />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: size.row,
    alignContent: "center",
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
}));

import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGoBack } from "../hooks/useGoBack";
import { size, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { HeaderTitle } from "./HeaderTitle";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Stack";

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** "close" suits a form, and "none" a screen that cannot be left. */
  navigation?: "back" | "close" | "none";
  actions?: ReactNode;
  children: ReactNode;
}

/** A pushed screen: a header below the status bar, then its content. */
export function Screen({
  title,
  subtitle,
  navigation = "back",
  actions,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row gap="xs" style={[styles.header, navigation === "none" && styles.headerWithoutButton]}>
        {navigation !== "none" && (
          <IconButton
            icon={navigation === "back" ? "chevron-back" : "close"}
            label={t(`common.${navigation}`)}
            onPress={goBack}
          />
        )}
        <Column isFlexible style={styles.titles}>
          <HeaderTitle title={title} subtitle={subtitle} titleLineCount={2} subtitleLineCount={1} />
        </Column>
        {actions}
      </Row>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: size.row,
    marginVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  titles: { paddingVertical: spacing.xs },
  headerWithoutButton: { paddingLeft: spacing.lg },
}));

import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, spacing } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { HeaderTitle } from "./HeaderTitle";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Stack";

/** `SlideInDown` would end at the panel's initial `originY`, even if the keyboard or loaded content has changed it since. */
const ENTRY_ANIMATION = FadeInDown.duration(220);

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays in view above the scrolling content. The sheet then keeps its full height while a search filters that content. */
  searchField?: ReactNode;
  /** Stays in view below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that fills its parent. Render it as a route under `sheets/`, or through `SheetModal`. */
export function Sheet({ title, subtitle, onClose, searchField, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { marginTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          entering={ENTRY_ANIMATION}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            searchField !== undefined && styles.fullHeight,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          <Row gap="md" style={styles.header}>
            <Column isFlexible>
              <HeaderTitle title={title} subtitle={subtitle} titleLineCount={3} />
            </Column>
            <IconButton isFilled icon="close" label={t("common.close")} onPress={onClose} />
          </Row>
          {searchField ? <View style={styles.searchField}>{searchField}</View> : null}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  searchField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { padding: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));

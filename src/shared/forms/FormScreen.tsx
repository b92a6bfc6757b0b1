import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Footer } from "../components/Footer";
import { Screen, type ScreenProps } from "../components/Screen";
import { spacing } from "../theme/tokens";
import { SubmitButton } from "./SubmitButton";
import type { FormSubmission } from "./useFormSubmission";

interface FormScreenProps extends ScreenProps {
  submission: FormSubmission;
  submitLabel?: string;
}

/** A scrolling form whose primary button and focused field stay above the keyboard. */
export function FormScreen({
  submission,
  submitLabel,
  children,
  ...screenProps
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen navigation="close" {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          <SubmitButton label={submitLabel ?? t("common.save")} submission={submission} />
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});

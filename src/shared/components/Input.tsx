import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { radius, size, spacing, typography } from "../theme/tokens";
import { createThemedStyles, useTheme } from "../theme/useTheme";

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input in the theme's colors, without a frame. */
export function BareInput({ style, ...props }: BareInputProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={2}
      style={[styles.bareInput, style]}
      {...props}
    />
  );
}

export interface InputProps extends BareInputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function Input({
  leading,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        props.readOnly && styles.readOnly,
      ]}
    >
      {leading}
      <BareInput
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bareInput: { minWidth: 0, padding: 0, color: colors.onSurface, outlineWidth: 0, outlineStyle: "solid" },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  readOnly: { borderColor: colors.outlineVariant, backgroundColor: colors.surfaceVariant },
  input: { flex: 1, minHeight: size.control, fontSize: typography.body.fontSize },
  multiline: { paddingVertical: spacing.md, lineHeight: typography.body.lineHeight, verticalAlign: "top" },
}));

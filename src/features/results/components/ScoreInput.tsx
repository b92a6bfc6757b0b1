import { type ReactElement, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useWindowDimensions } from "react-native";
import { FieldError } from "@/shared/components/Field";
import { BareInput } from "@/shared/components/Input";
import { Column } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { spacing, typography } from "@/shared/theme/tokens";
import { useTheme } from "@/shared/theme/useTheme";
import { formatDurationInput } from "@/utils/duration";
import type { ResultFields, ResultFormValues } from "../helpers/resultForm";

/** Below this window height, a number pad leaves no room for the largest digits. */
const MIN_HERO_WINDOW_HEIGHT = 740;
/** A digit of the display font, as a share of the font size. */
const DIGIT_WIDTH_RATIO = 0.5;
/** The screen's gutters and the card's padding. */
const HORIZONTAL_INSET = spacing.lg * 4;
/** The share of the card's width that each of two inputs gets beside the sign between them. */
const PAIRED_WIDTH_SHARE = 0.43;

export type ResultFormControl = Control<ResultFormValues, unknown, ResultFields>;

interface ScoreInputProps {
  control: ResultFormControl;
  name: "timeS" | "rounds" | "reps" | "setGroups.0.load";
  label: string;
  /** One of two inputs side by side, which shows `label` below its number. */
  isPaired?: boolean;
  /** Whether it takes the focus when it appears empty. */
  shouldAutoFocus?: boolean;
}

/** The large number at the top of Result Entry. It shrinks to keep a long value whole. */
export function ScoreInput({
  control,
  name,
  label,
  isPaired,
  shouldAutoFocus = true,
}: ScoreInputProps): ReactElement {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isInitiallyEmpty] = useState(value === "");
  const {
    fontFamily,
    fontVariant,
    fontSize = 0,
    lineHeight,
  } = window.height < MIN_HERO_WINDOW_HEIGHT ? typography.scoreLarge : typography.scoreHero;
  const inputWidth = (window.width - HORIZONTAL_INSET) * (isPaired ? PAIRED_WIDTH_SHARE : 1);
  const fittingFontSize = Math.min(fontSize, inputWidth / (Math.max(value.length, 1) * DIGIT_WIDTH_RATIO));
  return (
    <Column isFlexible>
      <BareInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(name === "timeS" ? formatDurationInput(text, value) : text)}
        onBlur={onBlur}
        autoFocus={shouldAutoFocus && isInitiallyEmpty}
        selectTextOnFocus={!isInitiallyEmpty}
        inputMode={name === "setGroups.0.load" ? "decimal" : "numeric"}
        placeholder={name === "timeS" ? "0:00" : "0"}
        placeholderTextColor={colors.outline}
        allowFontScaling={false}
        style={{
          fontFamily,
          fontVariant,
          fontSize: fittingFontSize,
          height: lineHeight,
          // With Android's font padding the text is taller than `lineHeight`, and scrolls inside the input.
          includeFontPadding: false,
          textAlign: "center",
        }}
      />
      {isPaired && (
        <Text aria-hidden variant="caption" color="onSurfaceVariant" isCentered>
          {label}
        </Text>
      )}
      <FieldError message={error?.message} isCentered />
    </Column>
  );
}

import type { ReactElement } from "react";
import { Text } from "./Text";

/** A header does not scroll, so its text grows less and leaves room for the content and the keyboard. */
const MAX_FONT_SCALE = 1.5;

interface HeaderTitleProps {
  title: string;
  subtitle?: string;
  titleLineCount: number;
  subtitleLineCount?: number;
}

/** The title and subtitle of a screen or a sheet. */
export function HeaderTitle({
  title,
  subtitle,
  titleLineCount,
  subtitleLineCount,
}: HeaderTitleProps): ReactElement {
  return (
    <>
      <Text
        role="heading"
        variant="screenTitle"
        numberOfLines={titleLineCount}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={subtitleLineCount}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {subtitle}
        </Text>
      ) : null}
    </>
  );
}

import type { ReactElement } from "react";
import type { ColorName } from "../theme/colors";
import type { TextVariant } from "../theme/tokens";
import { Row } from "./Stack";
import { Text } from "./Text";

export interface FigureProps {
  value: string;
  unit?: string;
  variant?: Extract<TextVariant, `score${string}`>;
  color?: ColorName;
}

/** A number in the display font, followed by its unit in small text. */
export function Figure({ value, unit, variant = "score", color }: FigureProps): ReactElement {
  return (
    <Row gap="xs" align="baseline">
      <Text variant={variant} color={color}>
        {value}
      </Text>
      {unit ? (
        <Text variant="caption" color="onSurfaceVariant">
          {unit}
        </Text>
      ) : null}
    </Row>
  );
}

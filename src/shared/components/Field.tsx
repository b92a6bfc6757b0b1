import { type ReactElement, type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { Column } from "./Stack";
import { Text } from "./Text";

export function FieldError({
  message,
  isCentered,
}: {
  message: string | undefined;
  isCentered?: boolean;
}): ReactNode {
  // Screen readers on a phone do not read an alert when it appears.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return message ? (
    <Text role="alert" variant="captionStrong" color="danger" isCentered={isCentered}>
      {message}
    </Text>
  ) : null;
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="captionStrong" color="onSurfaceVariant">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="onSurfaceVariant">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { size } from "@/shared/theme/tokens";
import { useTheme } from "@/shared/theme/useTheme";

/** Replaces a header button while a change is being sent. */
export function HeaderSpinner(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={colors.onSurface}
      style={{ width: size.touchTarget }}
    />
  );
}

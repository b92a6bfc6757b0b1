import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chip } from "@/shared/components/Chip";
import { SegmentedControl } from "@/shared/components/SegmentedControl";
import { Column, Row } from "@/shared/components/Stack";
import { useIsLargeText } from "@/shared/hooks/useIsLargeText";
import { formatDivision } from "@/shared/training/formatDivision";
import type { ResultFormControl } from "./ScoreInput";

/** Rx or scaled, and beside it whether the time cap was hit. They share a line to stay above the number pad. */
export function DivisionFields({
  control,
  hasTimeCap,
}: {
  control: ResultFormControl;
  hasTimeCap: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { field: rx } = useController({ control, name: "rx" });
  const { field: isCapped } = useController({ control, name: "isCapped" });
  return (
    <Row isWrapping={isLargeText} gap="sm">
      <Column isFlexible={!isLargeText} style={isLargeText && { width: "100%" }}>
        <SegmentedControl
          accessibilityLabel={t("results.division")}
          options={[true, false].map((value) => ({ value, label: formatDivision(value) }))}
          value={rx.value}
          onChange={rx.onChange}
        />
      </Column>
      {hasTimeCap && (
        <Chip
          icon="hourglass-outline"
          label={t("results.capped")}
          isSelected={isCapped.value}
          onPress={() => isCapped.onChange(!isCapped.value)}
        />
      )}
    </Row>
  );
}

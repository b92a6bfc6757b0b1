import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useProfile } from "@/services/api/account";
import { Figure } from "@/shared/components/Figure";
import { IconTile } from "@/shared/components/IconTile";
import { SelectChip } from "@/shared/components/SelectChip";
import { Column, Row } from "@/shared/components/Stack";
import { Tag } from "@/shared/components/Tag";
import { Text } from "@/shared/components/Text";
import { spacing } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import { formatLoad } from "@/shared/training/formatScore";
import { formatNumber } from "@/utils/numbers";
import { MASS_UNITS } from "@/utils/units";
import { buildPercentageRows, getLoadStep, type PercentageRow, STANDARD_BARBELLS } from "../helpers/plates";
import { ExpandableGroup } from "./ExpandableGroup";

const BARBELLS = Object.values(STANDARD_BARBELLS).flatMap((barbellsBySex) => Object.values(barbellsBySex));

function TableRow({
  row: { percent, load, plates },
  unit,
}: {
  row: PercentageRow;
  unit: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const loadText = formatNumber(load, 1);
  const plateTexts = (plates ?? []).map((plate) => formatNumber(plate, 2));
  const noPlatesText = t(plates ? "workouts.percentages.emptyBar" : "workouts.percentages.belowBar");
  const label = t("workouts.percentages.row", {
    percent,
    load: loadText,
    unit,
    plates: plateTexts.join(" + ") || noPlatesText,
  });
  return (
    <Row accessible role="listitem" aria-label={label} gap="xs" style={styles.row}>
      <Text variant="captionStrong" color="onSurfaceVariant" style={styles.percent}>
        {percent}%
      </Text>
      <Figure value={loadText} unit={unit} variant="scoreSmall" />
      <Row isFlexible isWrapping gap="xs" justify="flex-end">
        {plateTexts.map((text, index) => (
          <Tag key={index} label={text} />
        ))}
        {plateTexts.length === 0 && (
          <Text variant="caption" color="onSurfaceVariant">
            {noPlatesText}
          </Text>
        )}
      </Row>
    </Row>
  );
}

/** 50 to 100% of a lift's record, with the plates for one side of the chosen bar. It starts collapsed, to keep the results in view. */
export function PercentageTable({ recordKg }: { recordKg: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { units, sex } = useProfile();
  const [barbell, setBarbell] = useState(STANDARD_BARBELLS[units][sex]);
  const [isExpanded, setIsExpanded] = useState(false);
  const unit = MASS_UNITS[barbell.units].symbol;
  return (
    <ExpandableGroup
      title={t("workouts.percentages.title")}
      summary={t("workouts.percentages.summary", { ...formatLoad(recordKg, units) })}
      leading={<IconTile icon="barbell-outline" />}
      isExpanded={isExpanded}
      onChange={setIsExpanded}
    >
      <Column gap="sm" style={styles.content}>
        <Row isWrapping gap="sm" justify="space-between">
          <SelectChip
            title={t("workouts.percentages.bar")}
            options={BARBELLS.map((value) => ({
              value,
              label: t("workouts.percentages.barOption", {
                weight: value.weight,
                unit: MASS_UNITS[value.units].symbol,
              }),
            }))}
            value={barbell}
            onChange={setBarbell}
          />
          <Text variant="caption" color="onSurfaceVariant">
            {t("workouts.percentages.plates")}
          </Text>
        </Row>
        <View role="list">
          {buildPercentageRows(recordKg, barbell).map((row) => (
            <TableRow key={row.percent} row={row} unit={unit} />
          ))}
        </View>
        <Text variant="caption" color="onSurfaceVariant">
          {t("workouts.percentages.rounding", { step: formatNumber(getLoadStep(barbell.units), 1), unit })}
        </Text>
      </Column>
    </ExpandableGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: { paddingVertical: spacing.xs, borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  percent: { minWidth: 40, marginRight: spacing.xs },
}));

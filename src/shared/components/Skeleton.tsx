import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type DimensionValue, StyleSheet, View } from "react-native";
import { radius, size, spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { RowGroup } from "./Card";
import { Column, Row } from "./Stack";

/** A block in the shape of content that is loading. */
export function Skeleton({
  width = "100%",
  height,
}: {
  width?: DimensionValue;
  height: number;
}): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius.tag, backgroundColor: colors.surfaceVariant }} />;
}

export function RowsSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.container}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_value, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={size.tile} height={size.tile} />
            <Column isFlexible gap="sm">
              <Skeleton width={index % 2 === 0 ? "55%" : "40%"} height={14} />
              <Skeleton width="70%" height={10} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Text } from "../components/Text";
import { useTheme } from "../theme/useTheme";

/** Also the highest domain score. */
export const MAX_FITNESS_LEVEL = 99;
const DIAMETER = 76;
const STROKE_WIDTH = 7;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: DIAMETER / 2, cy: DIAMETER / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };

export function FitnessLevelRing({ fitnessLevel }: { fitnessLevel: number | null }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label =
    fitnessLevel === null ? t("training.noFitnessLevel") : t("training.fitnessLevelValue", { fitnessLevel });
  return (
    <View accessible role="img" aria-label={label} style={styles.container}>
      <View style={styles.ring}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...CIRCLE} stroke={colors.surfaceVariant} />
          {fitnessLevel !== null && (
            <Circle
              {...CIRCLE}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(fitnessLevel / MAX_FITNESS_LEVEL) * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="scoreMedium" color={fitnessLevel === null ? "onSurfaceVariant" : "onSurface"}>
        {fitnessLevel ?? "—"}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: DIAMETER, height: DIAMETER, alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});

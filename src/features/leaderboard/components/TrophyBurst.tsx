import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { Icon } from "@/shared/components/Icon";
import { radius } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";

const BADGE_SIZE = 52;
const RAY_ANGLES = Array.from({ length: 12 }, (_value, index) => index * 30);
const RAY_TRAVEL = 11;
const DELAY_MS = 150;
const DURATION_MS = 900;

function Ray({ angle, progress }: { angle: number; progress: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.7, 1], [0, 1, 1, 0]),
    transform: [{ rotate: `${angle}deg` }, { translateY: BADGE_SIZE / 2 + progress.get() * RAY_TRAVEL }],
  }));
  return <Animated.View style={[styles.ray, animatedStyle]} />;
}

/** A trophy that pops in and emits rays once. With Reduce Motion, Reanimated skips to the end: a still trophy. */
export function TrophyBurst(): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.5, 1], [0.7, 1.12, 1]) }],
  }));

  useEffect(() => {
    progress.set(
      withDelay(DELAY_MS, withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) })),
    );
  }, [progress]);

  return (
    <View style={styles.container}>
      {RAY_ANGLES.map((angle) => (
        <Ray key={angle} angle={angle} progress={progress} />
      ))}
      <Animated.View style={[styles.container, styles.badge, badgeStyle]}>
        <Icon name="trophy" size={26} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { width: BADGE_SIZE, height: BADGE_SIZE, alignItems: "center", justifyContent: "center" },
  badge: { borderRadius: radius.full, backgroundColor: colors.accent },
  ray: {
    position: "absolute",
    width: 3,
    height: 9,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));

import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { Column } from "@/shared/components/Stack";
import { Text } from "@/shared/components/Text";
import { playImpactHaptic } from "@/shared/haptics";
import { radius, spacing } from "@/shared/theme/tokens";
import { createThemedStyles } from "@/shared/theme/useTheme";
import { type Announcement, formatAnnouncement } from "../helpers/announcement";
import { TrophyBurst } from "./TrophyBurst";

/** Passes every touch through to the screen below. */
export function RecordCelebration({ record, details }: Required<Announcement>): ReactElement {
  const styles = useStyles();
  const message = formatAnnouncement({ record, details });

  useEffect(() => {
    playImpactHaptic();
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Animated.View
      accessible
      role="status"
      aria-label={message}
      entering={FadeInDown}
      exiting={FadeOut}
      style={styles.card}
    >
      <TrophyBurst />
      <Column isFlexible gap="xxs">
        <Text variant="score" color="accent">
          {record.title}
        </Text>
        <Text variant="label" numberOfLines={3}>
          {record.subtitle}
        </Text>
        {details !== "" && (
          <Text variant="caption" color="onSurfaceVariant">
            {details}
          </Text>
        )}
      </Column>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radius.card,
    backgroundColor: colors.accentContainer,
    pointerEvents: "none",
  },
}));

import type { ReactElement } from "react";
import { View } from "react-native";
import { radius, size } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { Text } from "./Text";

function getInitials(name: string): string {
  const initials = name.split(/\s+/).map((word) => [...word][0] ?? "");
  return initials.slice(0, 2).join("").toUpperCase();
}

export function Avatar({ name, isCurrentUser }: { name: string; isCurrentUser?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, isCurrentUser && styles.currentUser]}>
      <Text variant="tag" color={isCurrentUser ? "accent" : "onSurface"} maxFontSizeMultiplier={1.3}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: size.tile,
    height: size.tile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  currentUser: { backgroundColor: colors.accentContainer },
}));

import type { ReactElement } from "react";
import { View } from "react-native";
import type { ColorName } from "../theme/colors";
import { radius, size } from "../theme/tokens";
import { createThemedStyles } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  isLarge?: boolean;
}

export function IconTile({ icon, color, isLarge }: IconTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isLarge && styles.large]}>
      <Icon name={icon} size={isLarge ? 30 : 20} color={color} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: size.tile,
    height: size.tile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  large: { width: 64, height: 64, borderRadius: radius.card },
}));

import { BottomTabBar, Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TimerBar } from "@/features/timer/components/TimerBar";
import { Icon } from "@/shared/components/Icon";
import { useTheme } from "@/shared/theme/useTheme";

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { routeName: "index", labelKey: "log", icon: "journal" },
  { routeName: "workouts", labelKey: "workouts", icon: "barbell" },
  { routeName: "nutrition", labelKey: "nutrition", icon: "nutrition" },
  { routeName: "squads", labelKey: "squads", icon: "people" },
  { routeName: "profile", labelKey: "profile", icon: "person-circle" },
] as const;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      tabBar={(props) => (
        <>
          <TimerBar />
          <BottomTabBar {...props} />
        </>
      )}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.onSurface,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: "600" },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(`common.tabs.${labelKey}`),
            tabBarAccessibilityLabel: t(`common.tabs.${labelKey}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? "onSurface" : "onSurfaceVariant"}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

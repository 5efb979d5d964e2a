import {
  BottomTabBar,
  type BottomTabBarProps,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, typography, useColours, useIsDark } from "@/design-system";
import { PendingPhoto } from "@/features/match/components/PendingPhoto";
import { AlertsUpkeep } from "@/shared/alerts/AlertsUpkeep";
import { SavedUpkeep } from "@/shared/saved/SavedUpkeep";

import { linking } from "./linking";
import { OfflineBanner } from "./OfflineBanner";
import type { TabParams } from "./routes";
import { strings } from "./strings";
import { TABS } from "./tabs";
import { TabStack } from "./TabStack";

const Tabs = createBottomTabNavigator<TabParams>();
const TAB_BAR_HEIGHT = 56;
const documentTitle = { formatter: () => strings.appName };

function tabBar(props: BottomTabBarProps) {
  return (
    <>
      <OfflineBanner />
      <BottomTabBar {...props} />
    </>
  );
}

/** Work that lasts as long as the app. It mounts inside the tabs, so that it can navigate. */
function withUpkeep({ children }: PropsWithChildren) {
  return (
    <>
      {children}
      <PendingPhoto />
      <SavedUpkeep />
      <AlertsUpkeep />
    </>
  );
}

export function RootNavigator() {
  const colours = useColours();
  const { bottom } = useSafeAreaInsets();
  const theme: Theme = {
    ...DefaultTheme,
    dark: useIsDark(),
    colors: {
      ...DefaultTheme.colors,
      primary: colours.brandText,
      background: colours.page,
      card: colours.surface,
      text: colours.text,
      border: colours.border,
    },
  };
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
      <Tabs.Navigator
        backBehavior="history"
        layout={withUpkeep}
        tabBar={tabBar}
        screenOptions={{
          headerShown: false,
          tabBarAllowFontScaling: false,
          tabBarInactiveTintColor: colours.textSoft,
          tabBarLabelPosition: "below-icon",
          tabBarLabelStyle: typography.tab,
          tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        }}
      >
        {TABS.map((tab) => (
          <Tabs.Screen
            key={tab.name}
            name={tab.name}
            options={{
              title: tab.label,
              tabBarAccessibilityLabel: tab.label,
              tabBarButtonTestID: `tab-${tab.label}`,
              tabBarIcon: ({ focused, color }) => (
                <Icon name={focused ? tab.icons.active : tab.icons.idle} size={24} colour={color} />
              ),
            }}
          >
            {() => <TabStack tab={tab} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, PropsWithChildren } from "react";
import { ErrorBoundary } from "react-error-boundary";

import type { ScreenParams } from "./routes";
import { ScreenCrash } from "./ScreenCrash";
import { SCREENS, type Tab } from "./tabs";

const Stack = createNativeStackNavigator<ScreenParams>();

/** One screen's crash leaves the others working. */
function guard({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={ScreenCrash}>{children}</ErrorBoundary>;
}

interface TabStackProps {
  tab: Tab;
}

export function TabStack({ tab }: TabStackProps) {
  return (
    <Stack.Navigator
      initialRouteName={tab.screens[0]}
      screenLayout={guard}
      screenOptions={{ headerShown: false, animation: "ios_from_right" }}
    >
      {tab.screens.map((name) => (
        <Stack.Screen key={name} name={name} component={SCREENS[name].component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

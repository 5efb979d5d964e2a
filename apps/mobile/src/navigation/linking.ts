import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from "@react-navigation/native";

import type { TabParams } from "./routes";
import { SCREENS, TABS } from "./tabs";

// A screen has one path, whichever tab it is in, so paths are matched against a flat list.
const flat = {
  screens: Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path])),
};

export const linking: LinkingOptions<TabParams> = {
  prefixes: ["antiqueshow://"],

  /** Opens the screen in the first tab that has it, with that tab's own screen behind it. */
  getStateFromPath(path) {
    const route = getStateFromPath(path, flat)?.routes[0];
    const tab = TABS.find(({ screens }) => screens.some((name) => name === route?.name));
    if (!route || !tab) {
      return undefined;
    }
    const [home] = tab.screens;
    const routes = route.name === home ? [route] : [{ name: home }, route];
    return { routes: [{ name: tab.name, state: { index: routes.length - 1, routes } }] };
  },

  getPathFromState(state) {
    const focused = findFocusedRoute(state);
    const unopenedTab = TABS.find(({ name }) => name === focused?.name);
    const route = unopenedTab ? { name: unopenedTab.screens[0] } : focused;
    return route ? getPathFromState({ routes: [route] }, flat) : "/";
  },
};

import type { ComponentType } from "react";

import type { IconName } from "@/design-system";
import { AssistantScreen } from "@/features/assistant/screens/AssistantScreen";
import { InfoScreen } from "@/features/info/screens/InfoScreen";
import { MapScreen } from "@/features/map/screens/MapScreen";
import { PhotoPickerScreen } from "@/features/match/screens/PhotoPickerScreen";
import { ResultsScreen } from "@/features/match/screens/ResultsScreen";
import { NearMeScreen } from "@/features/near-me/screens/NearMeScreen";
import { SavedScreen } from "@/features/saved/screens/SavedScreen";
import { SearchScreen } from "@/features/search/screens/SearchScreen";
import { VendorScreen } from "@/features/vendor/screens/VendorScreen";
import { VenueScreen } from "@/features/venues/screens/VenueScreen";
import { VenuesScreen } from "@/features/venues/screens/VenuesScreen";

import { Home } from "./Home";
import type { ScreenName, ScreenProps, TabParams } from "./routes";

export const SCREENS: {
  [Name in ScreenName]: { path: string; component: ComponentType<ScreenProps<Name>> };
} = {
  Discover: { path: "", component: Home },
  PhotoPicker: { path: "match/:mode(visual|room|style)", component: PhotoPickerScreen },
  Results: { path: "results/:id", component: ResultsScreen },
  Search: { path: "search", component: SearchScreen },
  Assistant: { path: "ask", component: AssistantScreen },
  Map: { path: "map", component: MapScreen },
  NearMe: { path: "near-me", component: NearMeScreen },
  Saved: { path: "saved", component: SavedScreen },
  Info: { path: "info", component: InfoScreen },
  Venues: { path: "venues", component: VenuesScreen },
  Venue: { path: "venues/:id", component: VenueScreen },
  Vendor: { path: "vendors/:id", component: VendorScreen },
};

export interface Tab {
  name: keyof TabParams;
  label: string;
  icons: { idle: IconName; active: IconName };
  /** The first is the tab's own. */
  screens: [ScreenName, ...ScreenName[]];
}

const DETAILS = ["Venues", "Venue", "Vendor"] as const;

export const TABS: Tab[] = [
  {
    name: "DiscoverTab",
    label: "Discover",
    icons: { idle: "compass-outline", active: "compass" },
    screens: ["Discover", "PhotoPicker", "Results", "Search", "Assistant", ...DETAILS],
  },
  {
    name: "MapTab",
    label: "Map",
    icons: { idle: "map-outline", active: "map" },
    screens: ["Map", ...DETAILS],
  },
  {
    name: "NearMeTab",
    label: "Near Me",
    icons: { idle: "map-marker-radius-outline", active: "map-marker-radius" },
    screens: ["NearMe", ...DETAILS],
  },
  {
    name: "SavedTab",
    label: "Saved",
    icons: { idle: "heart-outline", active: "heart" },
    screens: ["Saved", ...DETAILS],
  },
  {
    name: "InfoTab",
    label: "Info",
    icons: { idle: "information-outline", active: "information" },
    screens: ["Info", ...DETAILS],
  },
];

import type { PhotoMode } from "@antique-show/types";
import {
  type CompositeNavigationProp,
  type NavigationProp,
  type NavigatorScreenParams,
  useNavigation,
} from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

// Params are short strings, never records: they become the address on the web.

/** Every tab can open these, so that Back returns to where the visitor was. */
type DetailParams = {
  Venues: undefined;
  Venue: { id: string };
  /** `item` is the piece to open at. */
  Vendor: { id: string; item?: string };
};

type DiscoverParams = DetailParams & {
  Discover: undefined;
  PhotoPicker: { mode: PhotoMode };
  /** `id` is a stored photo query. */
  Results: { id: string };
  Search: undefined;
  Assistant: undefined;
};

type MapParams = DetailParams & {
  /** `to` draws a route to that record or to "car". `focus` centres on a record. */
  Map: { to?: string; focus?: string } | undefined;
};

type NearMeParams = DetailParams & { NearMe: undefined };
type SavedParams = DetailParams & { Saved: undefined };
type InfoParams = DetailParams & { Info: undefined };

export type ScreenParams = DiscoverParams & MapParams & NearMeParams & SavedParams & InfoParams;
export type ScreenName = keyof ScreenParams;

export type TabParams = {
  DiscoverTab: NavigatorScreenParams<DiscoverParams> | undefined;
  MapTab: NavigatorScreenParams<MapParams> | undefined;
  NearMeTab: NavigatorScreenParams<NearMeParams> | undefined;
  SavedTab: NavigatorScreenParams<SavedParams> | undefined;
  InfoTab: NavigatorScreenParams<InfoParams> | undefined;
};

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<DetailParams>,
  NavigationProp<TabParams>
>;

/** Reaches the detail screens and the other tabs from any screen. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Reaches the tabs from outside any screen, as a tapped notification must. */
export function useTabNavigation(): NavigationProp<TabParams> {
  return useNavigation<NavigationProp<TabParams>>();
}

export function useOpenMap(): (params: MapParams["Map"]) => void {
  const navigation = useTabNavigation();
  return (params) => navigation.navigate("MapTab", { screen: "Map", params, pop: true });
}

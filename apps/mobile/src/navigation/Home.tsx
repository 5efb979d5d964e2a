import { DiscoverScreen } from "@/features/discover/screens/DiscoverScreen";
import { RecentLooks } from "@/features/match/components/RecentLooks";

import type { ScreenProps } from "./routes";

/** Joins two features, which never import each other. */
export function Home(props: ScreenProps<"Discover">) {
  return <DiscoverScreen {...props} recent={<RecentLooks />} />;
}

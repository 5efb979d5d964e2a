import { formatDistance } from "@antique-show/shared/geo";
import { NEARBY_M } from "@antique-show/shared/matching";
import { useIsFocused } from "@react-navigation/native";

import { Text } from "@/design-system";
import { LocationPrompt } from "@/shared/position/LocationPrompt";
import { usePosition } from "@/shared/position/usePosition";
import { useSettings } from "@/shared/settings/useSettings";

import { strings } from "../strings";

/** Mounted while the Nearby filter is on. Follows her position, or says why there is none. */
export function NearbyNote() {
  const { units } = useSettings();
  const { status } = usePosition({ enabled: useIsFocused() });
  return status === "located" ? (
    <Text variant="caption" ink="soft">
      {strings.filters.within(formatDistance(NEARBY_M, units))}
    </Text>
  ) : (
    <LocationPrompt compact status={status} />
  );
}

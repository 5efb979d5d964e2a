import { filterPlaces, type Layer, type Place } from "@antique-show/shared/clusters";
import { useMemo, useState } from "react";

import { useGuide } from "@/shared/catalogue/useGuide";

export interface Chips {
  layers: readonly Layer[];
  savedOnly: boolean;
}

export const NO_CHIPS: Chips = { layers: [], savedOnly: false };

interface MapFilterState {
  chips: Chips;
  places: Place[];
  /** Returns the places that will show. */
  choose: (chips: Chips) => Place[];
}

export function useMapFilter(savedIds: ReadonlySet<string>): MapFilterState {
  const guide = useGuide();
  const [chips, setChips] = useState(NO_CHIPS);
  // A new heart must not re-cluster the whole show.
  const onlyIds = chips.savedOnly ? savedIds : undefined;
  const places = useMemo(
    () => filterPlaces(guide, { layers: chips.layers, savedIds: onlyIds }),
    [guide, chips.layers, onlyIds]
  );
  return {
    chips,
    places,
    choose(next) {
      setChips(next);
      return filterPlaces(guide, {
        layers: next.layers,
        savedIds: next.savedOnly ? savedIds : undefined,
      });
    },
  };
}

import type { Place } from "@antique-show/shared/clusters";
import type { Fix } from "@antique-show/shared/geo";

import { useParkingSpot } from "@/shared/parking/parkingSpot";
import type { ParkingFlow } from "@/shared/parking/useParkingFlow";

import { CAR } from "../hooks/useDestination";
import { CarSheet } from "./CarSheet";
import { ClusterSheet } from "./ClusterSheet";
import { PlaceSheet } from "./PlaceSheet";

/** What was tapped. */
export type Selection = typeof CAR | readonly Place[];

interface MapSheetProps {
  selection: Selection;
  from: Fix | null;
  parking: ParkingFlow;
  onSelect: (selection: Selection | undefined) => void;
  onNavigate: (to: string) => void;
}

export function MapSheet({ selection, from, parking, onSelect, onNavigate }: MapSheetProps) {
  const spot = useParkingSpot();
  const onClose = () => onSelect(undefined);
  if (selection === CAR) {
    return (
      spot && (
        <CarSheet
          spot={spot}
          from={from}
          parking={parking}
          onNavigate={() => onNavigate(CAR)}
          onClose={onClose}
        />
      )
    );
  }
  const [place] = selection;
  return place && selection.length === 1 ? (
    <PlaceSheet
      place={place}
      from={from}
      onNavigate={() => onNavigate(place.id)}
      onClose={onClose}
    />
  ) : (
    <ClusterSheet
      places={selection}
      onChooseEssential={(chosen) => onSelect([chosen])}
      onClose={onClose}
    />
  );
}

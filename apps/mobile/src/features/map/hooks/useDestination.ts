import { findPlace, type Place } from "@antique-show/shared/clusters";
import type { Guide } from "@antique-show/shared/guide";
import type { Point } from "@antique-show/types";
import { useMemo } from "react";

import { describePlace, findListing } from "@/shared/catalogue/listing";
import { useGuide } from "@/shared/catalogue/useGuide";
import { nameOf } from "@/shared/map/describePin";
import type { ParkingSpot } from "@/shared/parking/parkingSpot";
import { strings as parking } from "@/shared/parking/strings";

/** What the `to` param calls the parking spot. */
export const CAR = "car";

export interface Destination extends Point {
  id: string;
  name: string;
  /** Where to look on arriving. */
  detail?: string;
  /** Missing for the car. */
  place?: Place;
}

function findDestination(guide: Guide, id: string): Destination | undefined {
  const place = findPlace(guide, id);
  const { vendor, venue } = findListing(guide, id) ?? {};
  const detail = vendor && venue && describePlace(venue.name, vendor.booth);
  return (
    place && { id: place.id, lat: place.lat, lon: place.lon, name: nameOf(place), detail, place }
  );
}

export function useDestination(
  id: string | undefined,
  spot: ParkingSpot | null
): Destination | undefined {
  const guide = useGuide();
  return useMemo(() => {
    if (id === CAR) {
      return spot
        ? { id, lat: spot.lat, lon: spot.lon, name: parking.car.name, detail: spot.label }
        : undefined;
    }
    return id ? findDestination(guide, id) : undefined;
  }, [guide, id, spot]);
}

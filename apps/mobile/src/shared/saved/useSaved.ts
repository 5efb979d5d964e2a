import { useMemo } from "react";

import { useServices } from "@/services/services";

import { findListing } from "../catalogue/listing";
import { useGuide } from "../catalogue/useGuide";
import { useStored, useWrite } from "../storage/useStored";
import { type Favourite, favouritesQuery } from "./favourites";
import { addMustVisit, mustVisitsQuery, removeMustVisit } from "./mustVisits";

/** Null when it is not a favourite, and undefined until that is known. */
export function useFavourite(id: string): Favourite | null | undefined {
  return useStored(favouritesQuery, (all) => all.find(({ targetId }) => targetId === id) ?? null);
}

/** Every hearted or Must-visit id. A saved piece also counts as saving its vendor. */
export function useSavedIds(): ReadonlySet<string> {
  const favourites = useStored(favouritesQuery);
  const mustVisits = useStored(mustVisitsQuery);
  return useMemo(() => {
    const places = [...(favourites ?? []), ...(mustVisits ?? [])].map(({ place }) => place);
    return new Set(places.flatMap(({ id, vendorId }) => (vendorId ? [id, vendorId] : [id])));
  }, [favourites, mustVisits]);
}

export function useAddToMustVisit(): (vendorIds: readonly string[]) => Promise<boolean> {
  const guide = useGuide();
  const write = useWrite();
  const { clock } = useServices();
  return (vendorIds) =>
    write(async (db) => {
      for (const listing of vendorIds.flatMap((id) => findListing(guide, id) ?? [])) {
        await addMustVisit(db, listing, clock.now());
      }
    });
}

export function useMustVisit(vendorId: string): { isOnList: boolean; toggle: () => void } {
  const write = useWrite();
  const add = useAddToMustVisit();
  const isOnList =
    useStored(mustVisitsQuery, (all) => all.some((entry) => entry.vendorId === vendorId)) ?? false;
  return {
    isOnList,
    toggle: () => void (isOnList ? write((db) => removeMustVisit(db, vendorId)) : add([vendorId])),
  };
}

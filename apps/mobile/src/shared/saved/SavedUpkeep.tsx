import { useEffect, useMemo } from "react";

import { useGuide } from "../catalogue/useGuide";
import { usePrefetchPictures } from "../pictures/usePrefetchPictures";
import { useWrite } from "../storage/useStored";
import { followCatalogue } from "./savedPlaces";
import { useSavedIds } from "./useSaved";

/** Keeps saved things in step with the catalogue, and their pictures on the device. */
export function SavedUpkeep() {
  const guide = useGuide();
  const write = useWrite();
  const savedIds = useSavedIds();
  useEffect(() => {
    void write((db) => followCatalogue(db, guide));
  }, [guide, write]);
  usePrefetchPictures(useMemo(() => [...savedIds], [savedIds]));
  return null;
}

import { countMatchesByVendor } from "@antique-show/shared/matching";
import type { NearbyFilters } from "@antique-show/shared/nearby";
import type { Category } from "@antique-show/types";
import { useCallback, useMemo, useState } from "react";

import { useGuide } from "@/shared/catalogue/useGuide";
import { useCurrentLook } from "@/shared/look/useCurrentLook";
import { mustVisitsQuery } from "@/shared/saved/mustVisits";
import { useSavedIds } from "@/shared/saved/useSaved";
import { useStored } from "@/shared/storage/useStored";

export interface Choices {
  category?: Category;
  openNow?: boolean;
  saved?: boolean;
  notVisited?: boolean;
  matchesOutfit?: boolean;
}

export interface Filters {
  choices: Choices;
  choose: (change: Choices) => void;
  clear: () => void;
  /** The choices as the search takes them. */
  applied: NearbyFilters;
  visitedIds: ReadonlySet<string>;
  /** How many of each vendor's pieces suit the outfit, once there has been a Style match. */
  matchCounts: ReadonlyMap<string, number> | undefined;
}

export function useFilters(): Filters {
  const guide = useGuide();
  const look = useCurrentLook();
  const savedIds = useSavedIds();
  const mustVisits = useStored(mustVisitsQuery);
  const [choices, setChoices] = useState<Choices>({});

  const choose = useCallback(
    (change: Choices) => setChoices((before) => ({ ...before, ...change })),
    []
  );

  const matchCounts = useMemo(() => look && countMatchesByVendor(guide, look), [guide, look]);
  const visitedIds = useMemo(
    () => new Set(mustVisits?.filter(({ visited }) => visited).map(({ vendorId }) => vendorId)),
    [mustVisits]
  );
  const { category, openNow } = choices;
  const saved = choices.saved ? savedIds : undefined;
  const visited = choices.notVisited ? visitedIds : undefined;
  const matching = choices.matchesOutfit ? matchCounts : undefined;
  const applied = useMemo(
    () => ({ category, openNow, saved, visited, matching }),
    [category, openNow, saved, visited, matching]
  );

  return {
    choices,
    choose,
    clear: () => setChoices({}),
    applied,
    visitedIds,
    matchCounts,
  };
}

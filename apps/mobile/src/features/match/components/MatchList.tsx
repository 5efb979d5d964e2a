import { coverOf, type Match, reasonFor, type Surroundings } from "@antique-show/shared/matching";
import type { Look } from "@antique-show/shared/pairing";
import { useDeferredValue, useMemo } from "react";

import { useGuide } from "@/shared/catalogue/useGuide";
import { usePrefetchPictures } from "@/shared/pictures/usePrefetchPictures";

import { MatchRow } from "./MatchRow";

/** The most rows that fit on a screen under the filters. */
const ROWS_IN_VIEW = 4;

interface MatchListProps {
  matches: readonly Match[];
  look: Look;
  surroundings: Surroundings;
}

/** After a change, the rows in view are drawn at once and those below them a moment later. */
export function MatchList({ matches, look, surroundings }: MatchListProps) {
  const guide = useGuide();
  usePrefetchPictures(useMemo(() => matches.map(({ id }) => id), [matches]));
  const rows = useMemo(
    () =>
      matches.map((match) => ({
        id: match.id,
        score: match.score,
        reason: reasonFor(match, look),
        photoUrl: coverOf(guide, match, look),
        venue: guide.venueOf(match.vendor),
        metres: surroundings.metresTo?.(match.vendor),
      })),
    [guide, matches, look, surroundings]
  );
  const below = useDeferredValue(rows).slice(ROWS_IN_VIEW, rows.length);
  // Keyed by place, so that a new ranking refills the rows and does not rebuild them.
  return [...rows.slice(0, ROWS_IN_VIEW), ...below].map((row, place) => (
    <MatchRow key={place} {...row} />
  ));
}

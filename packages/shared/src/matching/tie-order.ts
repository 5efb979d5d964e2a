import type { Match, Search } from "./search.ts";

interface Placed {
  match: Match;
  materials: number;
  metres: number;
}

const byMerit = (a: Placed, b: Placed) =>
  b.match.score - a.match.score || b.materials - a.materials;

/** The first `limit` by score. Ties go by shared materials, a vendor not yet shown, distance, id. */
export function inOrder(matches: readonly Match[], search: Search, limit: number): Match[] {
  const { query, surroundings } = search;
  const sorted = matches
    .map((match) => ({
      match,
      materials: match.tags.materials.filter((word) => query.materials.includes(word)).length,
      metres: surroundings?.metresTo?.(match.vendor) ?? 0,
    }))
    .sort((a, b) => byMerit(a, b) || a.metres - b.metres || (a.match.id < b.match.id ? -1 : 1));

  const ordered: Match[] = [];
  const shown = new Set<string>();
  let repeats: Match[] = [];
  let previous: Placed | undefined;
  for (const placed of sorted) {
    if (previous && byMerit(previous, placed) !== 0) {
      ordered.push(...repeats);
      repeats = [];
    }
    if (ordered.length >= limit) {
      break;
    }
    const { match } = placed;
    (shown.has(match.vendor.id) ? repeats : ordered).push(match);
    shown.add(match.vendor.id);
    previous = placed;
  }
  return ordered.concat(repeats).slice(0, limit);
}

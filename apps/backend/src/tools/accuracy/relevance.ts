import { createGuide, type Guide } from "@antique-show/shared/guide";
import { rankMatches } from "@antique-show/shared/matching";
import { isMetal, queryFor } from "@antique-show/shared/pairing";
import { type Catalogue, readTags, type Tags } from "@antique-show/types";

import type { LabelledPhoto } from "./labelled-folder.ts";

const TOP = 10;
const ENOUGH = 8;

/** A show whose only stock is the labelled pieces. Its vendors have no tags, so get no rows. */
export function guideOfPieces(show: Catalogue, pieces: readonly LabelledPhoto[]): Guide {
  const vendors = show.vendors.map((vendor) => ({ ...vendor, styleTags: [], categories: [] }));
  const items = pieces.map(({ file, title, category, kind, style, materials, colours }, at) => ({
    id: file,
    vendorId: vendors[at % vendors.length]?.id ?? "",
    title: title ?? file,
    tags: [...category, ...kind, ...style, ...materials],
    colours,
    price: null,
    photoUrl: "",
  }));
  return createGuide({ ...show, vendors, items });
}

/**
 * Whether enough of Style match's best rows share a style or a garment colour with the outfit.
 * The outfit is what its labels say; the first tags seen stand in only for a blank label.
 */
export function findsRelevantPieces(guide: Guide, photo: LabelledPhoto, seen: Tags): boolean {
  const labels = readTags({ ...photo, categories: [] });
  const styles = labels.style.length > 0 ? labels.style : seen.style.slice(0, 1);
  const colours = labels.colours.length > 0 ? labels.colours : seen.colours.slice(0, 2);
  const relevant = rankMatches(guide, { mode: "style", query: queryFor("style", seen) })
    .slice(0, TOP)
    .filter(
      ({ tags }) =>
        tags.style.some((style) => styles.includes(style)) ||
        tags.colours.some((colour) => !isMetal(colour) && colours.includes(colour))
    );
  return relevant.length >= ENOUGH;
}

import {
  type Pin,
  pixelOf,
  type Place,
  PLACE_KINDS,
  placeCaptions,
  type Viewport,
} from "@antique-show/shared/clusters";
import { ESSENTIAL_KINDS, VENUE_CATEGORIES } from "@antique-show/types";

import { TOUCH_TARGET } from "@/design-system";

import { CAPTION_WIDTH, type MapMarker } from "./marker";
import { strings } from "./strings";

/** A generous average for the caption's face, since text cannot be measured before it is drawn. */
const LETTER_WIDTH = 6.8;
const CAPTION_PADDING = 8;
const CAPTION_HEIGHT = 28;
/** The strip at the right that the map's buttons float over. */
const BUTTONS_WIDTH = 56;

const isVenue = ({ kind }: Place) => VENUE_CATEGORIES.some((category) => category === kind);

export function nameOf({ name, kind }: Place): string {
  return name || strings.kinds[kind];
}

/** "Pecan Barn, Shopping", or "Restroom" for one with no name. */
export function labelOf({ name, kind }: Place): string {
  return [name, strings.kinds[kind]].filter(Boolean).join(", ");
}

/** "12 vendors, 1 shopping venue" */
function describeContents({ counts }: Pin): string {
  return PLACE_KINDS.flatMap((kind) =>
    counts[kind] ? strings.count(kind, counts[kind]) : []
  ).join(", ");
}

function captionOf({ lead, places, counts }: Pin) {
  const venues = VENUE_CATEGORIES.reduce((sum, category) => sum + (counts[category] ?? 0), 0);
  const name = venues > 1 ? strings.andMore(nameOf(lead), venues - 1) : nameOf(lead);
  const text = places.length === 1 || venues > 0 ? name : "";
  const width = Math.min(CAPTION_WIDTH, Math.ceil(text.length * LETTER_WIDTH) + CAPTION_PADDING);
  return text ? { text, width, height: CAPTION_HEIGHT } : undefined;
}

/** A marker's id is that of its pin's lead. A cluster shows its vendors' number, if it has any. */
export function toMarkers(
  pins: readonly Pin[],
  viewport: Viewport,
  savedIds: ReadonlySet<string>
): MapMarker[] {
  // Venues choose where their names go before booths do.
  const ordered = [...pins].sort((a, b) => Number(isVenue(b.lead)) - Number(isVenue(a.lead)));
  const wishes = ordered.map((pin) => ({
    ...pixelOf(pin, viewport),
    pin,
    caption: captionOf(pin),
  }));
  const sides = placeCaptions(wishes, TOUCH_TARGET, viewport.width - BUTTONS_WIDTH);

  return wishes.map(({ pin, caption: wish }, index): MapMarker => {
    const { lead, places, counts } = pin;
    const { id, lat, lon, kind } = lead;
    const side = sides[index];
    const caption = wish && side && { text: wish.text, width: wish.width, side };
    if (places.length === 1) {
      const look = { shape: "pin", kind, isSaved: savedIds.has(id), caption } as const;
      return { id, lat, lon, label: labelOf(lead), look };
    }
    const contents = describeContents(pin);
    return {
      id,
      lat,
      lon,
      label: isVenue(lead) ? strings.around(contents, nameOf(lead)) : contents,
      look: {
        shape: "cluster",
        kind: counts.vendor ? "vendor" : kind,
        count: counts.vendor ?? places.length,
        badges: ESSENTIAL_KINDS.filter((essential) => counts[essential]),
        caption,
      },
    };
  });
}

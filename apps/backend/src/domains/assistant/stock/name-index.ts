import { readPriceLimit } from "@antique-show/shared/price-limit";
import { foldWords, type Vendor, type Venue } from "@antique-show/types";
import SearchableMap from "minisearch/SearchableMap";

export type Place = Venue | Vendor;

export const isVenue = (place: Place): place is Venue => "vendorIds" in place;
export const isVendor = (place: Place): place is Vendor => "venueId" in place;

/** The start of one or more names, at words `start` up to `end` of a text. */
export interface NameMatch {
  /** Those that it covers most of come first. */
  places: Place[];
  isWhole: boolean;
  start: number;
  end: number;
}

/** A text's words as they are once a question has been read: "Three Gables" is "3 gable". */
export const asAsked = (text: string): string[] => foldWords(readPriceLimit(text).rest);

const isSilent = (word: string) => word === "the" || word === "and" || word === ",";

/** Finds venues and vendors by their names, or by the start of them, as people shorten names. */
export class NameIndex {
  /** Every word of every name, to check spellings against. */
  readonly words = new SearchableMap<true>();
  private readonly byStart = new Map<string, { place: Place; missing: number }[]>();

  add(place: Place): void {
    const words = asAsked(place.name).filter((word) => !isSilent(word));
    words.forEach((word, at) => {
      const key = words.slice(0, at + 1).join(" ");
      const named = this.byStart.get(key) ?? [];
      named.push({ place, missing: words.length - at - 1 });
      this.byStart.set(key, named);
      this.words.set(word, true);
    });
  }

  /** The longest match from each word on. */
  find(words: readonly string[]): NameMatch[] {
    return words.flatMap((first, start) => {
      let key = first;
      let end = start + 1;
      for (let at = end; at < words.length; at++) {
        const word = words[at] ?? "";
        if (this.byStart.has(`${key} ${word}`)) {
          key += ` ${word}`;
          end = at + 1;
        } else if (!isSilent(word)) {
          break;
        }
      }
      const named = this.byStart.get(key)?.toSorted((a, b) => a.missing - b.missing) ?? [];
      const isWhole = named[0]?.missing === 0;
      const places = named
        .filter(({ missing }) => !isWhole || missing === 0)
        .map(({ place }) => place);
      return places.length > 0 ? [{ places, isWhole, start, end }] : [];
    });
  }
}

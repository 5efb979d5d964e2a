import type { ShowTime } from "@antique-show/shared/hours";
import type { PriceLimit } from "@antique-show/shared/price-limit";
import type { Vendor, Venue } from "@antique-show/types";

import type { Form } from "../reading/read-form.ts";
import type { Request } from "../reading/read-request.ts";
import type { Stock } from "../stock/stock.ts";

export const MAX_PICKS = 3;

/** A request, with all that it takes over from the messages before it. */
export interface Enquiry extends Request {
  stock: Stock;
  time: ShowTime;
  limit: PriceLimit;
  form: Form | undefined;
  venues: Venue[];
  vendors: Vendor[];
  day: string | undefined;
  /** The ids cited by each earlier answer of the thread. */
  shown: string[][];
}

/** The venue that was named, or that of the vendor that was. */
export function venueMeant({ stock, venues, vendors: [vendor] }: Enquiry): Venue | undefined {
  return venues[0] ?? (vendor && stock.guide.venueOf(vendor));
}

/** For "anything else?": whatever has not been cited yet. */
export function unseen<Entry>(
  { sentence, shown }: Enquiry,
  entries: Entry[],
  idOf: (entry: Entry) => string
): Entry[] {
  const seen = new Set(shown.flat());
  return /\b(?:more(?! expensive)|else|other|another|different)\b/.test(sentence.text)
    ? entries.filter((entry) => !seen.has(idOf(entry)))
    : entries;
}

import { groupBy, type Guide } from "@antique-show/shared/guide";
import { formatMoney, formatPriceRange } from "@antique-show/shared/money";
import { meetsLimit } from "@antique-show/shared/price-limit";
import { boothCode } from "@antique-show/shared/search";
import { counted } from "@antique-show/shared/words";
import { type Answer, findTerms, readVendorTags, type Vendor } from "@antique-show/types";

import { styleLabel } from "../reading/facets.ts";
import { type Enquiry, MAX_PICKS, unseen } from "./enquiry.ts";
import { describeWish, type Matches, pricesOf } from "./matches.ts";
import { allOf, limitText, present, say } from "./wording.ts";

/** "at Pecan Barn, booth A1" */
export function whereIs(guide: Guide, vendor: Vendor): string {
  const booth =
    vendor.booth && (/^[a-z]{3}/i.test(vendor.booth) ? vendor.booth : `booth ${vendor.booth}`);
  return `at ${[guide.venueOf(vendor).name, booth].filter(Boolean).join(", ")}`;
}

function describeVendor(guide: Guide, vendor: Vendor) {
  const styles = allOf(readVendorTags(vendor).style.map(styleLabel));
  const wares = allOf(vendor.categories.map((category) => category.toLowerCase()));
  const hasPrices = (vendor.priceMin ?? vendor.priceMax) !== null;
  const facts = [
    `${vendor.name} is ${whereIs(guide, vendor)}`,
    wares && `They sell ${wares}${styles && `, mostly ${styles}`}`,
    hasPrices && `Prices: ${formatPriceRange(vendor, guide.show.currency).toLowerCase()}`,
  ];
  return { id: vendor.id, line: facts.filter(Boolean).join(". ") };
}

function presentVendors({ stock, limit }: Enquiry, opening: string, vendors: Vendor[]): Answer {
  const picks = vendors
    .filter((vendor) => meetsLimit(limit, vendor))
    .slice(0, MAX_PICKS)
    .map((vendor) => describeVendor(stock.guide, vendor));
  const [only] = picks;
  return only && vendors.length === 1
    ? { text: `${only.line}.`, citedIds: [only.id] }
    : present(opening, picks);
}

export const answerAboutVendor = (enquiry: Enquiry): Answer =>
  presentVendors(
    enquiry,
    `${counted(enquiry.vendors.length, "dealer")} have a name like that:`,
    enquiry.vendors
  );

export function answerBooth(enquiry: Enquiry): Answer {
  const { stock, sentence, venues } = enquiry;
  const code = boothCode(
    /(?:booth|stall) (?:number )?((?:[a-z]{1,2} ?)?\d+[a-z]?)/.exec(sentence.text)?.[1] ?? ""
  );
  const vendors = (venues[0] ? stock.guide.vendorsAt(venues[0].id) : stock.guide.vendors).filter(
    ({ booth }) => booth && boothCode(booth) === code
  );
  const booth = `booth ${code.toUpperCase()}`;
  return vendors.length === 0
    ? say(`I can't find ${booth}${venues[0] ? ` at ${venues[0].name}` : ""} in the guide.`)
    : presentVendors(
        enquiry,
        `${vendors.length} dealers have a ${booth}, so tell me the venue if it's none of these:`,
        vendors
      );
}

export function answerWhoSells(enquiry: Enquiry, { pieces, wish }: Matches): Answer {
  const { guide } = enquiry.stock;
  const { currency } = guide.show;
  const dealers = [...groupBy(pieces, ({ vendor }) => vendor)].sort(
    ([, a], [, b]) => b.length - a.length
  );
  const picks = unseen(enquiry, dealers, ([{ id }]) => id)
    .slice(0, MAX_PICKS)
    .map(([vendor, own]) => {
      const [lowest] = pricesOf(own);
      const price =
        lowest === undefined
          ? ""
          : `, ${own.length > 1 ? "from" : "at"} ${formatMoney(lowest, currency)}`;
      return {
        id: vendor.id,
        line: `${vendor.name}, ${whereIs(guide, vendor)}, has ${own.length > 1 ? own.length : "one"}${price}`,
      };
    });
  const place = enquiry.venues[0] ? ` at ${enquiry.venues[0].name}` : "";
  const what = `${describeWish(wish)}${limitText(enquiry.limit, currency)}`;
  if (picks.length === 0) {
    return say(`That's everyone${place} who lists ${what}.`);
  }
  const lead = dealers.length > picks.length ? ". I'd start with these:" : ":";
  return present(
    `${counted(dealers.length, `dealer${place} lists`, `dealers${place} list`)} ${what}${lead}`,
    picks
  );
}

export function answerWhichVenue({ stock }: Enquiry, { pieces, wish }: Matches): Answer {
  const picks = [...groupBy(pieces, ({ vendor }) => stock.guide.venueOf(vendor))]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MAX_PICKS)
    .map(([{ id, name }, own]) => ({
      id,
      line: `${name} has ${own.length}, from ${counted(new Set(own.map(({ vendor }) => vendor)).size, "dealer")}`,
    }));
  return present(`For ${describeWish(wish)}, the widest choice is here:`, picks);
}

/** Many dealers list no pieces, only what they deal in. */
export function answerFromSpecialities(enquiry: Enquiry): Answer | undefined {
  const { stock, wish, limit, venues, vendors } = enquiry;
  const members = wish.subjects.flatMap((subject) => subject.members);
  const categories = members.flatMap(findTerms).map(({ category }) => category);
  const styles = wish.facets.filter(({ field }) => field === "style").map(({ label }) => label);
  const dealers = (vendors.length > 0 ? vendors : stock.guide.vendors).filter((vendor) => {
    if (stock.guide.itemsOf(vendor.id).length > 0 || !meetsLimit(limit, vendor)) {
      return false;
    }
    const tags = readVendorTags(vendor);
    return (
      members.length + styles.length > 0 &&
      (venues.length === 0 || venues.some(({ id }) => id === vendor.venueId)) &&
      (members.length === 0 || tags.categories.some((category) => categories.includes(category))) &&
      (styles.length === 0 || tags.style.some((style) => styles.includes(styleLabel(style))))
    );
  });
  const what = `${describeWish(wish)}${limitText(limit, stock.guide.show.currency)}`;
  return dealers.length === 0
    ? undefined
    : present(
        `The guide lists no ${what}, but not every dealer lists their pieces. It's worth asking here:`,
        dealers.slice(0, MAX_PICKS).map((vendor) => describeVendor(stock.guide, vendor))
      );
}

import { CATEGORIES, categoryOfKind, type Item, STYLES, type Vendor } from "@antique-show/types";

import { priceRangeOf } from "../price-range.ts";
import type { Pitch } from "./grounds.ts";
import { shopNameDeck } from "./names.ts";
import type { Random } from "./random.ts";
import { DESIGNS } from "./stock/designs.ts";
import { LOOKS } from "./stock/looks.ts";
import { isMadeIn, stockroom } from "./stock/stockroom.ts";
import { type Trade, TRADES } from "./stock/trades.ts";

/** Deals a trade's specialities: a style with its stock, and the styles that go with it. */
function specialityDeck(random: Random, { shapes, signs }: Trade) {
  const styles = STYLES.filter((style) => shapes.some((shape) => isMadeIn(shape, style)));
  const specialities = styles.flatMap((style) => {
    const made = shapes.filter((shape) => isMadeIn(shape, style));
    const speciality = {
      style,
      signs,
      kin: LOOKS[style].kin.filter((other) => made.some((shape) => isMadeIn(shape, other))),
      usualCategories: [...new Set(made.map((shape) => categoryOfKind(DESIGNS[shape].kind)))],
      makePiece: stockroom(random, shapes, style),
    };
    // A style with more to sell has more dealers.
    return Array.from({ length: Math.ceil(made.length / 4) }, () => speciality);
  });
  return random.deck(specialities);
}

/** Puts a vendor on every pitch, and shares so many items among them. */
export function createDealers(random: Random, pitches: Pitch[], itemCount: number) {
  const nextName = shopNameDeck(random);
  const nextTrade = random.deck(
    TRADES.flatMap((trade) => {
      const nextSpeciality = specialityDeck(random, trade);
      return Array.from({ length: trade.share }, () => nextSpeciality);
    })
  );
  const items: Item[] = [];

  const vendors = pitches.map(({ venue, booth, lat, lon }, index): Vendor => {
    const id = `v${index + 1}`;
    const { style, signs, kin, usualCategories, makePiece } = nextTrade()();
    const otherStyle = kin.length > 0 && random.chance(0.75) ? random.pick(kin) : undefined;
    const sharesFilled = index + 1 + (index + 1 < pitches.length ? random.between(-0.3, 0.3) : 0);
    const count = Math.round((itemCount * sharesFilled) / pitches.length) - items.length;
    const stock = Array.from({ length: count }, (_, place): Item => ({
      id: `i${items.length + place + 1}`,
      vendorId: id,
      ...makePiece(otherStyle),
    }));
    const keepsPricesPrivate = random.chance(0.03);
    for (const item of stock) {
      items.push(keepsPricesPrivate ? { ...item, price: null } : item);
    }
    venue.vendorIds.push(id);
    return {
      id,
      name: `${nextName()} ${random.pick(signs)}`,
      venueId: venue.id,
      booth,
      lat,
      lon,
      styleTags: [style, ...kin],
      categories:
        count > 0
          ? CATEGORIES.filter((category) => stock.some(({ tags }) => tags.includes(category)))
          : usualCategories,
      ...priceRangeOf(keepsPricesPrivate ? [] : stock),
      photoUrls: stock.slice(0, 1).map(({ photoUrl }) => photoUrl),
    };
  });
  return { vendors, items };
}

import { aCatalogue, anItem, at, aVendor, aVenue } from "@antique-show/testing";
import { expect, it } from "vitest";

import { createGuide, perGuide } from "./guide.ts";

it("leaves out records whose owner is missing", () => {
  const guide = createGuide(
    aCatalogue({
      vendors: [aVendor({ id: "v1" }), aVendor({ id: "v2", venueId: "gone" })],
      items: [anItem({ id: "i1", vendorId: "v1" }), anItem({ id: "i2", vendorId: "v2" })],
    })
  );
  expect(guide.vendors.map(({ id }) => id)).toEqual(["v1"]);
  expect(guide.items.map(({ id }) => id)).toEqual(["i1"]);
  expect(guide.venueOf(guide.vendorOf(guide.items[0])).id).toBe("p1");
});

it("centres a show on its venues unless it states a centre", () => {
  const venues = [aVenue({ id: "p1", ...at(0, 0) }), aVenue({ id: "p2", ...at(0, 200) })];
  expect(createGuide(aCatalogue({ venues })).centre.lat).toBeCloseTo(at(0, 100).lat, 8);
  expect(createGuide(aCatalogue({ venues, show: { centre: at(5, 5) } })).centre).toEqual(at(5, 5));
});

it("derives once for each guide", () => {
  const indexOf = perGuide(() => ({}));
  const [first, second] = [createGuide(aCatalogue()), createGuide(aCatalogue())];
  expect(indexOf(first)).toBe(indexOf(first));
  expect(indexOf(first)).not.toBe(indexOf(second));
});

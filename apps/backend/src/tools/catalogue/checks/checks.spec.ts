import { existsSync } from "node:fs";

import { expect, it } from "vitest";

import { aShowFolder } from "../../../../test/support/show-folder.ts";

const saying = (...parts: string[]) => parts.map((part) => expect.stringContaining(part));

it("lists every error at once, by sheet, row and column, and publishes nothing", async () => {
  const show = await aShowFolder({
    "vendors.csv": [
      "id,name,venueId,lat,lon,priceMin,priceMax",
      "v1,Drowsy Heron,hall,30.72,97.16,,",
      "v2,Patient Mule,Tin Lantern Field,,,900,100",
      "hall,,hall,-97.16,30.72,,",
      "v4,Lucky Wren,hall,30.72,,,",
    ].join("\n"),
    "items.csv": "id,vendorId,title,photo\ni1,v9,Ring,\ni1,v1,Pin,pin.jpg",
    "hours.csv": "venueId,date,open,close\nhall,3/4/2027,9:00,5:00",
  });
  await show.edit("show.csv", (text) => text.replace("2027-03-28", "2026-03-28"));

  const { errors } = await show.publish();
  expect(errors.sort()).toEqual(
    saying(
      "hours.csv, row 2, column close: 5:00 is ambiguous",
      'hours.csv, row 2, column date: "3/4/2027" is ambiguous',
      'items.csv, row 2, column vendorId: No vendor has the id "v9".',
      'items.csv, row 3, column id: Duplicate id: "i1" is also in items.csv, row 2.',
      'items.csv, row 3, column photo: The photo "pin.jpg" is missing',
      "show.csv, row 2, column endDate: The show ends on 2026-03-28, before",
      "vendors.csv, row 2, column lon: The point 30.72, 97.16 is",
      "vendors.csv, row 3, column priceMin: priceMin (900) is above priceMax (100).",
      'vendors.csv, row 3, column venueId: No venue has the id "Tin Lantern Field". Did you mean "field"?',
      'vendors.csv, row 4, column id: Duplicate id: "hall" is also in venues.csv, row 2.',
      'vendors.csv, row 4, column lat: "-97.16" is beyond 90 degrees. Are lat and lon swapped?',
      "vendors.csv, row 4, column name: This is empty",
      "vendors.csv, row 5, column lon: Give both lat and lon"
    )
  );
  expect(existsSync(show.dataDir)).toBe(false);
});

it("finds a minus sign that every point has lost", async () => {
  const show = await aShowFolder();
  for (const name of ["venues.csv", "vendors.csv", "essentials.csv"]) {
    await show.edit(name, (text) => text.replaceAll("-97", "97"));
  }
  expect((await show.check()).errors).toEqual(saying(...Array(7).fill("minus sign of lon")));
});

it("finds swapped columns that are both in range", async () => {
  const show = await aShowFolder();
  await show.edit("show.csv", (text) => text.replace("Chicago", "New_York"));
  for (const name of ["venues.csv", "vendors.csv", "essentials.csv"]) {
    await show.edit(name, (text) => text.replaceAll("-97", "-82"));
  }
  await show.edit("venues.csv", (text) => text.replace("lat,lon", "lon,lat"));
  expect((await show.check()).errors).toEqual(saying(...Array(3).fill("swapped")));
});

it("puts a fault that repeats on one line", async () => {
  const rows = ["v9", "v9", "v9", "v1", "v9"].map((id, index) => `i${index},${id},Ring`);
  const show = await aShowFolder({ "items.csv": ["id,vendorId,title", ...rows].join("\n") });
  expect((await show.check()).errors).toEqual([
    'items.csv, rows 2-4, 6, column vendorId: No vendor has the id "v9".',
  ]);
});

it("warns of what is doubtful, and still publishes", async () => {
  const show = await aShowFolder({
    "items.csv": "id,vendorId,title,tags,colours,price\ni1,v2,Whatsit,Boho|zazzy,Gray|oak,20",
    "hours.csv":
      "venueId,date,open,close\nhall,2027-04-26,9am,5pm\ncafe,2027-03-26,Closed,\ncafe,2027-03-27,9am,5pm",
  });
  await show.edit("essentials.csv", (text) => text.replace("30.7205", "30.8205"));

  const { warnings } = await show.publish();
  expect(warnings.sort()).toEqual(
    saying(
      "essentials.csv, row 2, column lat: This is over 3000 m from the show's centre",
      "hours.csv, row 2, column date: This is outside the show's dates",
      'items.csv, row 2, column colours: Unknown tag "oak"',
      "items.csv, row 2, column price: This is outside its vendor's",
      "items.csv, row 2, column tags: Nothing says what this piece is",
      'items.csv, row 2, column tags: Unknown tag "zazzy"',
      "venues.csv, row 3, column id: This venue has no hours"
    )
  );
  const { items, essentials } = await show.published();
  expect(items[0].tags).toEqual(["Boho", "zazzy"]);
  expect(essentials.map(({ id }) => id)).toEqual(["e2", "e3"]);
});

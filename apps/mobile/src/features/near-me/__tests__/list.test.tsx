import { lookFrom } from "@antique-show/shared/pairing";
import { anItem, at, aVendor, aVenue } from "@antique-show/testing";
import { openNearMe, rows, standAtOrigin, TWO_VENDORS, wait, walkTo } from "@test/nearMe";
import { press } from "@test/renderApp";
import { screen, within } from "@testing-library/react-native";

import { storeLook } from "@/shared/look/storedLooks";
import { mustVisitsQuery, setVisited } from "@/shared/saved/mustVisits";
import { updateSettings } from "@/shared/settings/settings";

const row = (id) => within(screen.getByTestId(`nearby-${id}`));
const ids = () => rows().map((text) => text.split(" ")[0]);

async function tap(phone, name) {
  await press(name);
  await wait(phone, 500);
}

describe("a row", () => {
  it("shows who, where, how far and which way, and reads as one sentence", async () => {
    await openNearMe();
    for (const text of [
      "Bobbin",
      "Pecan Barn · Booth B7",
      "Western, Rugs",
      "100 m",
      "1 min",
      "north",
    ]) {
      expect(row("B").getByText(text)).toBeOnTheScreen();
    }
    const name = "Bobbin, 100 metres north, 1 minute on foot, Pecan Barn, Booth B7, Western, Rugs";
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
    expect(screen.getByText("At Pecan Barn")).toBeOnTheScreen();
  });

  it("uses the units in Settings", async () => {
    await openNearMe({}, async (phone) => {
      standAtOrigin(phone);
      await phone.database.write((db) => updateSettings(db, { units: "mi" }));
    });
    expect(rows()).toEqual(["A 130 ft", "B 320 ft"]);
  });

  it("counts down to closing while she stands, then says when it next opens", async () => {
    const phone = await openNearMe({}, (made) => {
      made.clock.set(Date.parse("2027-03-27T22:40Z"));
      standAtOrigin(made);
    });
    expect(row("A").getByText("Closes in 20 min")).toBeOnTheScreen();
    await wait(phone, 20 * 60_000);
    expect(row("A").getByText("Opens tomorrow 9 am")).toBeOnTheScreen();
  });

  it("opens the vendor", async () => {
    const phone = await openNearMe();
    await tap(phone, /^Bobbin, /);
    expect(screen.getByRole("heading", { name: "Bobbin" })).toBeOnTheScreen();
  });
});

describe("filters", () => {
  it("apply before the nearest are chosen", async () => {
    const crowd = Array.from({ length: 80 }, (_, id) =>
      aVendor({ id: `c${id}`, ...at(id / 4, 9) })
    );
    const phone = await openNearMe({ vendors: [...crowd, ...TWO_VENDORS] });
    await tap(phone, "Category");
    await tap(phone, "Rugs");
    expect(rows()).toEqual(["B 100 m"]);
  });

  it("keep the vendors that are open now", async () => {
    const venues = [aVenue({ hours: [] }), aVenue({ id: "p2" })];
    const vendors = [TWO_VENDORS[0], { ...TWO_VENDORS[1], venueId: "p2" }];
    await tap(await openNearMe({ venues, vendors }), "Open now");
    expect(ids()).toEqual(["B"]);
  });

  it("keep those hearted or put on Must-visit from a row, and can be cleared", async () => {
    const phone = await openNearMe();
    await tap(phone, "Saved only");
    expect(screen.getByText("No vendors match these filters")).toBeOnTheScreen();
    await tap(phone, "Clear filters");
    await tap(phone, "Save Bobbin");
    await tap(phone, "Saved only");
    expect(ids()).toEqual(["B"]);
    await tap(phone, "Saved only");
    await tap(phone, "Add Anvil to Must-visit");
    await tap(phone, "Saved only");
    expect(ids()).toEqual(["A", "B"]);
  });

  it("leave out those checked off as visited", async () => {
    const phone = await openNearMe();
    await tap(phone, "Add Anvil to Must-visit");
    await phone.database.write((db) => setVisited(db, "A", true));
    await tap(phone, "Add Bobbin to Must-visit");
    expect(await phone.database.read(mustVisitsQuery.read)).toHaveLength(2);
    expect(row("A").getByText("Visited")).toBeOnTheScreen();
    await tap(phone, "Not yet visited");
    expect(ids()).toEqual(["B"]);
  });

  it("count and keep the pieces that suit her outfit", async () => {
    const items = [
      anItem({ id: "i1", vendorId: "B" }),
      anItem({ id: "i2", vendorId: "B", tags: ["glam", "scarf"], colours: ["red"] }),
      anItem({ id: "i3", vendorId: "A", tags: ["glam", "scarf"], colours: ["green"] }),
    ];
    const look = lookFrom("style", {
      style: ["western"],
      colours: ["red"],
      materials: [],
      categories: [],
    });
    const phone = await openNearMe({ items }, async (made) => {
      standAtOrigin(made);
      await made.database.write((db) => storeLook(db, { id: "q1", createdAt: 0, look }));
    });
    expect(row("B").getByText("2 outfit matches")).toBeOnTheScreen();
    await tap(phone, "Matches my outfit");
    expect(ids()).toEqual(["B"]);
  });

  it("lead to Style match when there is no outfit yet", async () => {
    const phone = await openNearMe();
    await tap(phone, "Matches my outfit");
    await tap(phone, "Style match");
    expect(screen.getByRole("button", { name: "Choose from library" })).toBeOnTheScreen();
  });
});

describe("planning", () => {
  const venues = [
    aVenue(),
    aVenue({ id: "inn", name: "Oak Inn", category: "lodging", ...at(0, 100) }),
  ];

  it("works from any venue with location denied", async () => {
    const phone = await openNearMe({ venues }, ({ location }) => (location.access = "denied"));
    await tap(phone, "Plan from a venue");
    await tap(phone, "Oak Inn");
    expect(screen.getByText("Starting from Oak Inn")).toBeOnTheScreen();
    expect(rows()).toEqual(["B At start", "A 60 m"]);
  });

  it("is offered far from the show, and rests the GPS until she goes back to it", async () => {
    const phone = await openNearMe({ venues });
    walkTo(phone, 0, -20_000);
    expect(screen.getByText("You're 20 km from the show")).toBeOnTheScreen();
    await tap(phone, "Plan from a venue");
    await tap(phone, "Pecan Barn");
    expect(rows()).toEqual(["A 40 m", "B 100 m"]);
    expect(phone.location.liveWatches()).toBe(0);
    await tap(phone, "Use my location");
    expect(rows()).toEqual(["A 20 km", "B 20 km"]);
  });
});

it("says so when the guide lists no vendors", async () => {
  await openNearMe({ vendors: [] });
  expect(screen.getByText("No vendors are listed yet")).toBeOnTheScreen();
});

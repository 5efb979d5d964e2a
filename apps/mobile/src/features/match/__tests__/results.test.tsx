import { aCatalogue, anItem, at, aVendor, aVenue } from "@antique-show/testing";
import { analysePhoto, resultIds, untilResults, uploadsOf } from "@test/matchFlow";
import { disk } from "@test/nativeSqlite";
import { aPhone, press, renderApp } from "@test/renderApp";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { mustVisitsQuery } from "@/shared/saved/mustVisits";

const NO_MATCHES = "No close matches — try another photo or ask the assistant";
const WORN = ["jewellery", "scarves", "accessories"];

const piece = (id, title, colours, price, vendorId = "v1") =>
  anItem({ id, title, tags: [], colours: colours.split(" "), price, vendorId });

const catalogue = aCatalogue({
  venues: [aVenue(), aVenue({ id: "p2", name: "Far Field", hours: [], ...at(0, 3000) })],
  vendors: [
    aVendor(),
    aVendor({ id: "v2", name: "Silk Road", booth: "A2" }),
    aVendor({ id: "v3", name: "Gilt Trip", venueId: "p2", ...at(0, 3000) }),
  ].map((vendor) => ({ ...vendor, styleTags: [], categories: [] })),
  items: [
    piece("necklace", "Western necklace", "black silver", 120),
    piece("belt", "Western belt", "silver", 60),
    piece("scarf", "Boho scarf", "black", 40, "v2"),
    piece("hat", "Western hat", "brown", null, "v2"),
    piece("brooch", "Glam brooch", "red gold", 300, "v3"),
    piece("jacket", "Western jacket", "black", 200),
    piece("table", "Farmhouse table", "beige", 900),
    piece("rug", "Farmhouse rug", "brown", 150),
  ],
});

const tags = (style, colours, materials, categories) => ({ style, colours, materials, categories });
const outfit = {
  ...tags(["western", "bohemian"], ["black", "silver"], [], WORN),
  seen: tags(["western"], ["black"], ["denim"], ["clothing"]),
};

async function showResults(analyse = outfit, tool = "Style match") {
  const phone = await renderApp("/", { catalogue, analyse });
  await analysePhoto(tool);
  return phone;
}

const row = (id) => within(screen.getByTestId(`result-${id}`));
const look = () => within(screen.getByTestId("complete-look"));

describe("Style match", () => {
  it("lists only jewellery, scarves and accessories, under what it saw and seeks", async () => {
    const phone = await showResults();
    expect(resultIds()).toEqual(["necklace", "scarf", "belt", "hat"]);
    for (const name of ["Western", "Black", "Denim", "Clothing"]) {
      expect(screen.getByRole("button", { name })).toBeOnTheScreen();
    }
    expect(screen.getByText(/western and bohemian .* in black and silver/)).toBeOnTheScreen();
    expect(phone.location.access).toBe("notAsked");
  });

  it("gives each row its score, reason, price, booth and open state", async () => {
    await showResults();
    for (const text of [
      "47% match",
      "Strong match",
      "Western, like your outfit; silver suits black",
      "$60",
      "Silver Spur",
      "Pecan Barn · Booth A1",
      /^Open/,
    ]) {
      expect(row("belt").getByText(text)).toBeOnTheScreen();
    }
    expect(row("hat").getByText("$20–$900")).toBeOnTheScreen();
    await press("Save Western belt");
    await screen.findByRole("button", { name: "Unsave Western belt" });
  });

  it("opens the vendor from a row", async () => {
    await showResults();
    fireEvent.press(row("scarf").getByText("Boho scarf"));
    expect(await screen.findByRole("button", { name: "Navigate" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save Silk Road" })).toBeOnTheScreen();
  });

  it("scores again offline when she corrects a tag or makes a choice", async () => {
    const phone = await showResults();
    act(() => phone.online.setState(false));
    await press("Black");
    await press("Red");
    expect(resultIds()).toContain("brooch");
    expect(row("brooch").getByText("Picks up the red; gold suits red")).toBeOnTheScreen();

    await press("Occasion");
    await press("Party");
    expect(resultIds()[0]).toBe("brooch");
    await press("Contrast");
    await press("Silver");
    expect(resultIds()[0]).toBe("necklace");
    expect(row("necklace").getByText(/black sets off red; silver, as you chose/)).toBeOnTheScreen();
    expect(uploadsOf(phone)).toHaveLength(1);
  });

  it("scores a reply with no `seen` on its own four fields", async () => {
    await showResults(tags(["Cowboy"], ["silver"], [], ["Jewelry"]));
    expect(row("necklace").getByText("85% match")).toBeOnTheScreen();
  });

  it.each([
    ["no-outfit", /can't see an outfit/],
    ["dark", /very dark/],
    ["blurred", /blurred/],
  ])("passes on the advice %s, and still shows results", async (advice, message) => {
    await showResults({ ...outfit, advice: [advice, "from-a-newer-backend"] });
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(resultIds()).toHaveLength(4);
    await press("Try another photo");
    expect(await screen.findByRole("button", { name: "Take photo" })).toBeOnTheScreen();
  });

  it("offers no matches for a clear photo of no outfit, unless she insists", async () => {
    await renderApp("/", { catalogue, analyse: { ...outfit, advice: ["no-outfit"] } });
    await press("Style match");
    await press("Choose from library");
    expect(await screen.findByText("We can't see an outfit in this photo")).toBeOnTheScreen();
    expect(resultIds()).toEqual([]);
    await press("Show matches anyway");
    await waitFor(() => expect(resultIds()).toHaveLength(4));
  });

  it("shows results when the disk is too full to keep the look", async () => {
    await renderApp("/", { catalogue, analyse: outfit });
    disk.beforeStatement = (sql) => sql.startsWith("insert") && Promise.reject(new Error("full"));
    await analysePhoto();
    await screen.findByText(/Couldn't save that/);
    expect(resultIds()).toHaveLength(4);
  });
});

describe("the filters", () => {
  const party = { ...outfit, style: ["western", "glam"] };

  it("narrow by category, budget and opening, and offer the one to loosen", async () => {
    await showResults(party);
    fireEvent.press(screen.getByLabelText("Open now"));
    await press("Jewellery");
    expect(resultIds()).toEqual(["necklace"]);
    await press("Budget");
    await press("Up to $100");
    expect(screen.getByText(NO_MATCHES)).toBeOnTheScreen();
    expect(screen.queryByText(/Include closed booths/)).toBeNull();

    await press("Remove the budget (1 match)");
    fireEvent.press(screen.getByLabelText("Open now"));
    expect(resultIds()).toEqual(["necklace", "brooch"]);
  });

  it("ask for her location only once she wants what is nearby", async () => {
    const phone = await showResults(party);
    phone.location.moveTo(at(0, 2900));
    await press("Nearby");
    await press("Allow location");
    await waitFor(() => expect(resultIds()).toEqual(["brooch"]));
    expect(row("brooch").getByText(/320 ft/)).toBeOnTheScreen();
    await press("Nearby");
    await waitFor(() => expect(phone.location.liveWatches()).toBe(0));
  });
});

it("shows distances when location is already allowed", async () => {
  const phone = await aPhone({ catalogue, analyse: outfit });
  phone.location.access = "granted";
  phone.location.moveTo(at(0, 100));
  await phone.open();
  await analysePhoto();
  expect(await row("belt").findByText(/320 ft/)).toBeOnTheScreen();
});

it("completes the look at one venue, swaps a piece and plans the visit", async () => {
  const phone = await showResults();
  for (const text of ["Western necklace", "Boho scarf", "$220 total", "All at Pecan Barn"]) {
    expect(look().getByText(text)).toBeOnTheScreen();
  }
  await press("Swap Western belt");
  expect(look().getByText("Western hat")).toBeOnTheScreen();
  expect(look().getByText("$160 + 1 unpriced")).toBeOnTheScreen();

  await press("Add the look to Must-visit");
  await look().findByText("Added");
  const planned = await phone.database.read(mustVisitsQuery.read);
  expect(planned.map(({ vendorId }) => vendorId)).toEqual(["v1", "v2"]);
});

describe("recent looks", () => {
  it("reopen offline after a restart, as she left them, until she deletes them", async () => {
    const phone = await showResults();
    await press("Contrast");
    const before = resultIds();
    await press("Back");
    await screen.findByRole("button", { name: "Western in black" });
    phone.online.setState(false);
    await phone.open();
    await press("Western in black");
    await untilResults();
    expect(screen.getByRole("button", { name: "Contrast" })).toBeSelected();
    expect(resultIds()).toEqual(before);

    await press("Back");
    await press("Delete Western in black");
    await press("Delete");
    await waitFor(() => expect(screen.queryByText("Recent looks")).toBeNull());
  });

  it("leave out a photo of no outfit", async () => {
    const phone = await showResults({ ...outfit, advice: ["no-outfit", "dark"] });
    await phone.open();
    phone.backend.replies.analyse = tags(["glam"], ["red"], [], WORN);
    await analysePhoto();
    await press("Back");
    await screen.findByRole("button", { name: "Glam in red" });
    expect(screen.queryByText("Western in black")).toBeNull();
  });

  it("say so when a link names one that is gone", async () => {
    await renderApp("/results/gone");
    expect(await screen.findByText("This look is no longer here")).toBeOnTheScreen();
  });
});

describe("Visual search", () => {
  const table = tags(["farmhouse"], ["brown"], ["wood"], ["tables"]);

  it("opens on tables for a farmhouse table, and she can widen it", async () => {
    await showResults(table, "Visual search");
    expect(screen.getByText("Wood")).toBeOnTheScreen();
    expect(resultIds()).toEqual(["table"]);
    expect(row("table").getByText("70% match")).toBeOnTheScreen();
    expect(screen.queryByTestId("complete-look")).toBeNull();

    fireEvent.press(screen.getByRole("button", { name: "Tables", selected: true }));
    expect(resultIds()).toEqual(["rug", "table", "hat"]);
  });

  it("starts unfiltered when the show has none, and follows a corrected category", async () => {
    await showResults({ ...table, categories: ["clocks"] }, "Visual search");
    expect(resultIds()).toEqual(["rug", "table", "hat"]);
    fireEvent.press(screen.getAllByRole("button", { name: "Clocks" })[0]);
    await press("Rugs");
    expect(resultIds()).toEqual(["rug"]);
  });

  it("offers the assistant when nothing is close", async () => {
    await showResults(tags(["gothic"], ["purple"], [], ["clocks"]), "Visual search");
    expect(screen.getByText(NO_MATCHES)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Ask the assistant" })).toBeOnTheScreen();
  });
});

it("Room match leaves out everything wearable", async () => {
  await showResults(tags(["western", "farmhouse"], ["brown"], [], ["rugs"]), "Room match");
  expect(resultIds()).toEqual(["rug", "table"]);
});

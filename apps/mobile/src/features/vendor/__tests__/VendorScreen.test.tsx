import { aCatalogue, anItem, aVendor } from "@antique-show/testing";
import { disk } from "@test/nativeSqlite";
import { openTab, press, renderApp } from "@test/renderApp";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Image } from "expo-image";

const NOTE = `Ask about the "concho" belt'); DROP TABLE favourites; <b>£40</b>`;
const noteField = () => screen.findByLabelText("Your note");
const heart = (name) => screen.findByRole("button", { name });

it("shows the vendor's place, specialties, prices and pieces", async () => {
  await renderApp("/vendors/v1");
  for (const text of ["Silver Spur", "Pecan Barn", "Booth A1", "Western", "$20–$900", "Open now"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(await screen.findByText("Concho necklace")).toBeOnTheScreen();
});

it("puts a hearted vendor under Favourites, and keeps the heart over a restart", async () => {
  const phone = await renderApp("/vendors/v1");
  await press("Save Silver Spur");
  await heart("Unsave Silver Spur");
  openTab("Saved");
  expect(await screen.findByText("Favourites")).toBeOnTheScreen();
  expect(screen.getByText("Silver Spur")).toBeOnTheScreen();

  await phone.open("/vendors/v1");
  expect(await heart("Unsave Silver Spur")).toBeOnTheScreen();
});

it("opens at the linked piece, whose photo opens full screen", async () => {
  const items = [anItem(), anItem({ id: "i2", title: "Silk bandana", price: null })];
  await renderApp("/vendors/v1?item=i2", { catalogue: aCatalogue({ items }) });
  const featured = within(screen.getByTestId("featured-piece"));
  expect(featured.getByText("$20–$900")).toBeOnTheScreen();
  fireEvent.press(featured.getByText("Silk bandana"));
  expect(await screen.findByRole("heading", { name: "Silk bandana" })).toBeOnTheScreen();
});

it("says so when the vendor is not in the catalogue", async () => {
  await renderApp("/vendors/gone");
  expect(screen.getByText("No longer listed")).toBeOnTheScreen();
});

it("fetches a saved piece's picture ahead, and only ever from the backend", async () => {
  const items = [
    anItem({ photoUrl: "/photos/a.webp" }),
    anItem({ id: "i2", title: "Silk bandana", photoUrl: "https://elsewhere.example/b.jpg" }),
  ];
  const vendors = [aVendor({ photoUrls: ["/photos/a.webp"] })];
  const { backend } = await renderApp("/vendors/v1", { catalogue: aCatalogue({ items, vendors }) });
  await press("Save Silk bandana");
  await press("Save Concho necklace");
  await heart("Unsave Concho necklace");
  const shown = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source);
  const fetched = Image.prefetch.mock.calls.flatMap(([urls]) => urls);
  expect(new Set(shown)).toEqual(new Set([`${backend.url}/photos/a.webp`]));
  expect(new Set(fetched)).toEqual(new Set(shown));
});

describe("a note", () => {
  it("hearts the vendor and is kept word for word", async () => {
    const phone = await renderApp("/vendors/v1");
    fireEvent.changeText(await noteField(), NOTE);
    await heart("Unsave Silver Spur");
    await phone.open("/vendors/v1");
    expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
  });

  it("goes with its heart only after a question", async () => {
    await renderApp("/vendors/v1");
    fireEvent.changeText(await noteField(), NOTE);
    await press("Unsave Silver Spur");
    await press("Cancel");
    expect(await noteField()).toHaveDisplayValue(NOTE);

    await press("Unsave Silver Spur");
    await press("Remove");
    await heart("Save Silver Spur");
    expect(await noteField()).toHaveDisplayValue("");
  });

  it("stays in the field, marked as unsaved, when the disk is full", async () => {
    await renderApp("/vendors/v1");
    disk.beforeStatement = (sql) => {
      if (sql.startsWith("update")) {
        throw new Error("database or disk is full");
      }
    };
    fireEvent.changeText(await noteField(), NOTE);
    expect(await screen.findByText(/This note isn't saved yet/)).toBeOnTheScreen();
    expect(await noteField()).toHaveDisplayValue(NOTE);

    disk.beforeStatement = undefined;
    fireEvent.changeText(await noteField(), `${NOTE}!`);
    await heart("Unsave Silver Spur");
    await waitFor(() => expect(screen.queryByText(/This note isn't saved yet/)).toBeNull());
  });
});

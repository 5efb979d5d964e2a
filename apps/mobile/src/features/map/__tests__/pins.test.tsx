import { aCatalogue, at, aVendor } from "@antique-show/testing";
import { catalogue, openMap, pinNames, pins, setMapsKey } from "@test/mapScreen";
import { openTab, press } from "@test/renderApp";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { provider } from "react-native-maps";

const BARN_CLUSTER = "2 vendors, 1 shopping venue, around Pecan Barn";

beforeEach(() => setMapsKey(true));

test("the whole show opens clustered, and a cluster comes apart when pressed", async () => {
  await openMap();
  expect(pinNames()).toEqual([BARN_CLUSTER, "Creek Café, Dining", "Oak Inn, Lodging"]);
  await press(BARN_CLUSTER);
  expect(pinNames()).toEqual(["Brass Owl, Vendor", "Pecan Barn, Shopping", "Silver Spur, Vendor"]);
  expect(provider.region.latitudeDelta).toBeLessThan(0.01);
});

test("the Essentials chip shows ATM, food and restroom pins", async () => {
  await openMap();
  await press("Essentials");
  expect(pinNames()).toEqual(["Bank van, ATM", "Restroom", "Taco cart, Food"]);
});

test("chips add up, and bring their pins into view", async () => {
  await openMap();
  await press(BARN_CLUSTER);
  await press("Dining");
  expect(pinNames()).toEqual(["Creek Café, Dining"]);
  await press("Lodging");
  await press("Whole show");
  expect(pinNames()).toEqual(["Creek Café, Dining", "Oak Inn, Lodging"]);
  await press("Dining");
  await press("Lodging");
  await press("Shopping");
  expect(pinNames()).toEqual([BARN_CLUSTER]);
});

test("Saved only says when nothing is saved, and follows the hearts", async () => {
  await openMap();
  await press("Saved only");
  expect(pins()).toEqual([]);
  expect(screen.getByText(/Tap a heart to save/)).toBeVisible();
  await press("Clear filters");
  await press("Oak Inn, Lodging");
  await press("Save Oak Inn");
  await screen.findByRole("button", { name: "Unsave Oak Inn" });
  await press("Close");
  await press("Saved only");
  expect(pinNames()).toEqual(["Oak Inn, Lodging"]);
});

test("a pin's sheet leads to its detail screen, and is gone on returning", async () => {
  await openMap();
  await press(BARN_CLUSTER);
  await press("Brass Owl, Vendor");
  expect(screen.getByText("Pecan Barn · Booth B2")).toBeOnTheScreen();
  await press("View details");
  await screen.findByRole("button", { name: /Must-visit/ });
  await press("Back");
  await screen.findByRole("button", { name: "Brass Owl, Vendor" });
  expect(screen.queryByText("View details")).toBeNull();
});

test("a cluster that cannot split opens a list in booth order, a page at a time", async () => {
  const vendors = Array.from({ length: 25 }, (_, index) =>
    aVendor({ id: `v${index + 1}`, name: `Stall ${25 - index}`, booth: `A${25 - index}` })
  );
  await openMap({ show: aCatalogue({ vendors }) });
  await press(/^25 vendors/);
  expect(screen.getByText("26 places here")).toBeOnTheScreen();
  const stalls = () => screen.getAllByText(/^Stall/).map(({ props }) => props.children);
  expect(stalls().slice(0, 3)).toEqual(["Stall 1", "Stall 2", "Stall 3"]);
  expect(stalls()).toHaveLength(19);
  await press("Show 6 more");
  expect(stalls()).toHaveLength(25);
  fireEvent.press(screen.getByText("Stall 25"));
  await screen.findByRole("button", { name: /Must-visit/ });
  expect(screen.queryByText("26 places here")).toBeNull();
});

test("pins render offline from the cache", async () => {
  const phone = await openMap();
  await phone.backend.close();
  act(() => phone.online.setState(false));
  await phone.open("/");
  openTab("Map");
  await waitFor(() => expect(pins()).toHaveLength(3));
});

test("600 vendors add up in the clusters, and no fix renders a pin again", async () => {
  const vendors = Array.from({ length: 600 }, (_, index) =>
    aVendor({ id: `v${index}`, ...at((index % 12) * 10, Math.floor(index / 12) * 70 - 1750) })
  );
  const show = aCatalogue({ venues: catalogue.venues, vendors });
  const phone = await openMap({ show, standing: at(0, 0) });
  await screen.findByLabelText("Your location");
  const counts = pins().flatMap((pin) => within(pin).queryAllByText(/^\d+$/));
  const loneVendors = pinNames().filter((name) => name.endsWith(", Vendor"));
  expect(counts.length).toBeGreaterThan(5);
  expect(counts.reduce((sum, { props }) => sum + props.children, 0)).toBe(600 - loneVendors.length);

  await waitFor(() => expect(pins().some(({ props }) => props.tracksViewChanges)).toBe(false));
  provider.markerRenders = [];
  for (let step = 1; step <= 10; step++) {
    act(() => phone.location.moveTo(at(0, step * 12)));
  }
  expect(provider.markerRenders).toEqual(Array(10).fill("pin-you"));
});

test("a pan brings the pins of the new view, each after those already on the map", async () => {
  await openMap({ path: "/map?focus=p2" });
  const ids = () => pins().map(({ props }) => props.testID);
  expect(ids()).toEqual(["pin-target"]);
  const region = {
    latitude: at(0, 0).lat,
    longitude: at(0, 0).lon,
    latitudeDelta: 0.06,
    longitudeDelta: 0.04,
  };
  fireEvent(screen.getByTestId("native-map"), "regionChangeComplete", region);
  expect(ids()[0]).toBe("pin-target");
  expect(ids().sort()).toEqual(["pin-p1", "pin-p3", "pin-target"]);
});

import { at } from "@antique-show/testing";
import { coordinateOf, openMap, saveParking, setMapsKey } from "@test/mapScreen";
import { openTab, press } from "@test/renderApp";
import { act, screen, waitFor, within } from "@testing-library/react-native";
import { provider } from "react-native-maps";

const line = () => screen.queryByTestId("route-line")?.props.coordinates;
const car = () => screen.queryByTestId("pin-car")?.props.coordinate;
const panel = () => within(screen.getByTestId("route"));

beforeEach(() => setMapsKey(true));

describe("parking", () => {
  test("saving, then Back to car, shows the pin and a route that follows the walker", async () => {
    const phone = await openMap({ standing: at(0, 0) });
    await saveParking();
    await press("Back to car");
    expect(car()).toEqual(coordinateOf(at(0, 0)));
    expect(panel().getByText("Right here")).toBeVisible();

    const { region } = provider;
    act(() => phone.location.moveTo(at(100, 100)));
    expect(line()).toEqual([at(100, 100), at(0, 0)].map(coordinateOf));
    expect(panel().getByText("460 ft · SW 225°")).toBeVisible();
    expect(panel().getByText("2 min on foot, straight line")).toBeVisible();
    expect(provider.region).toBe(region);

    await press("End route");
    expect(line()).toBeUndefined();
    expect(car()).toBeDefined();
  });

  test("saving again asks first, and only confirming replaces the spot", async () => {
    const phone = await openMap({ standing: at(0, 0) });
    await saveParking();
    act(() => phone.location.moveTo(at(300, 0)));
    await press("Save parking here");
    await press("Cancel");
    await waitFor(() =>
      expect(screen.getByRole("button", { name: "Save parking here" })).toBeEnabled()
    );
    expect(car()).toEqual(coordinateOf(at(0, 0)));
    await press("Save parking here");
    await press("Replace");
    await waitFor(() => expect(car()).toEqual(coordinateOf(at(300, 0))));
  });

  test("a vague position warns before it is saved", async () => {
    const phone = await openMap({ standing: at(0, 0) });
    act(() => phone.location.moveTo(at(0, 0), 51));
    await press("Save parking here");
    await screen.findByText("Your position is not precise");
    expect(car()).toBeUndefined();
    await press("Save anyway");
    await screen.findByTestId("pin-car");
  });

  test("the pin outlasts a restart and every chip, and its sheet deletes it", async () => {
    const phone = await openMap({ standing: at(0, 0) });
    await saveParking();
    await phone.open("/map");
    await press("Saved only");
    await press("Parking spot");
    await press("Delete parking spot");
    await press("Delete");
    await waitFor(() => expect(car()).toBeUndefined());
    expect(screen.queryByRole("button", { name: "Back to car" })).toBeNull();
  });
});

describe("routes", () => {
  test("Navigate on a vendor draws the way to its booth", async () => {
    const phone = await openMap({ standing: at(0, -60) });
    await phone.open("/vendors/v2");
    await press("Navigate");
    await screen.findByText("320 ft · N 0°");
    expect(panel().getByText("Pecan Barn · Booth B2")).toBeVisible();
    expect(line()).toEqual([at(0, -60), at(0, 40)].map(coordinateOf));
  });

  test("an essential's sheet starts a route", async () => {
    await openMap({ standing: at(0, 0) });
    await press("Essentials");
    await press("Taco cart, Food");
    await press("Navigate");
    expect(panel().getByText("0.56 mi · E 90°")).toBeVisible();
  });

  test("without a position the place shows, and the route comes once it is allowed", async () => {
    const phone = await openMap({ path: "/map?to=v1" });
    expect(phone.location.access).toBe("notAsked");
    expect(screen.getByRole("button", { name: "Silver Spur, Vendor" })).toBeVisible();
    expect(line()).toBeUndefined();
    phone.location.moveTo(at(-500, 0));
    await press("Allow location");
    await waitFor(() => expect(line()).toHaveLength(2));
    await waitFor(() => expect(provider.region.longitude).toBeCloseTo(at(-235, 0).lon, 5));
  });

  test.each([
    ["gone", "No longer listed"],
    ["car", "No parking spot is saved."],
  ])("a route to %s says why there is none", async (to, reason) => {
    await openMap({ path: `/map?to=${to}`, standing: at(0, 0) });
    expect(panel().getByText(reason)).toBeVisible();
    expect(line()).toBeUndefined();
  });
});

test("Show my location asks only when pressed, and the watch ends with the tab", async () => {
  const phone = await openMap();
  expect(screen.getByTestId("native-map").props.showsUserLocation).toBeUndefined();
  phone.location.moveTo(at(700, 300));
  await press("Show my location");
  await press("Allow location");
  await screen.findByLabelText("Your location");
  await waitFor(() => expect(provider.region.latitude).toBeCloseTo(at(700, 300).lat, 5));
  openTab("Discover");
  await waitFor(() => expect(phone.location.liveWatches()).toBe(0));
});

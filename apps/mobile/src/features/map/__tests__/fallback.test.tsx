import { at } from "@antique-show/testing";
import { openMap, saveParking, setMapsKey } from "@test/mapScreen";
import { openTab, press } from "@test/renderApp";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { provider } from "react-native-maps";

const isAndroid = Platform.OS === "android";

test("with no Maps key, only iOS mounts the provider's map, and all still works", async () => {
  setMapsKey(false);
  provider.mounts = 0;
  await openMap({ standing: at(0, 500) });
  expect(screen.queryByTestId("plan-map") !== null).toBe(isAndroid);
  await saveParking();
  await press("Back to car");
  expect(screen.getByTestId("route-line", { includeHiddenElements: true })).toBeTruthy();
  await press("Whole show");
  await press("Creek Café, Dining");
  await press("View details");
  await screen.findByRole("button", { name: "Show on map" });
  expect(provider.mounts).toBe(isAndroid ? 0 : 2);
});

test("the plan stands in for a provider's map that never gets ready", async () => {
  setMapsKey(true);
  const readiness = jest.replaceProperty(provider, "getsReady", false);
  await openMap();
  await press("Oak Inn, Lodging");
  expect(screen.getByText("View details")).toBeOnTheScreen();
  readiness.restore();
});

if (isAndroid) {
  test("the plan follows a drag and a pinch", async () => {
    setMapsKey(false);
    await openMap({ path: "/map?focus=p2" });
    const change = (id, event) => act(() => getByGestureTestId(id).handlers.onChange(event));
    const inn = () => screen.queryByRole("button", { name: "Oak Inn, Lodging" });
    expect(inn()).toBeNull();
    change("plan-pinch", { scaleChange: 1 / 32, focalX: 375, focalY: 400 });
    expect(inn()).toBeVisible();
    change("plan-pan", { changeX: 0, changeY: 1000 });
    expect(inn()).toBeNull();
  });

  test("Google's map is mounted only while it can be seen", async () => {
    setMapsKey(true);
    const phone = await openMap();
    const map = () => screen.queryByTestId("native-map", { includeHiddenElements: true });
    act(() => phone.foreground.setState(false));
    expect(map()).toBeNull();
    await act(async () => phone.foreground.setState(true));
    expect(map()).not.toBeNull();
    openTab("Saved");
    await screen.findByText("Tap a heart to save");
    expect(map()).toBeNull();
  });
}

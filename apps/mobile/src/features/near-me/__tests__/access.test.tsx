// These run the real adapter over a stand-in for expo-location.
import { at } from "@antique-show/testing";
import { openNearMe, rows, wait } from "@test/nearMe";
import { press } from "@test/renderApp";
import { act, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { Platform } from "react-native";

import { deviceLocation } from "@/services/location/location.device";
import { readParkingSpot } from "@/shared/parking/parkingSpot";

jest.mock("expo-location");

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const NOT_ASKED = { status: "undetermined", granted: false, canAskAgain: true };
const DENIED = { status: "denied", granted: false, canAskAgain: true };
const BLOCKED = { ...DENIED, canAskAgain: false };
const COARSE = { ...GRANTED, android: { accuracy: "coarse" } };
const REDUCED = { ...GRANTED, ios: { scope: "whenInUse", accuracy: "reduced" } };

let system;
let phone;

function reading(north, accuracy = 5, ageMs = 0) {
  const { lat, lon } = at(0, north);
  const timestamp = phone.clock.now() - ageMs + 0.25;
  return { coords: { latitude: lat, longitude: lon, accuracy }, timestamp };
}

const send = (location) => act(() => [...system.watches].forEach(({ onFix }) => onFix(location)));

async function open(state, prepare) {
  system = { services: true, permission: GRANTED, lastKnown: null, watches: new Set(), ...state };
  jest.mocked(Location.hasServicesEnabledAsync).mockImplementation(async () => system.services);
  Location.enableNetworkProviderAsync.mockResolvedValue();
  Location.getForegroundPermissionsAsync.mockImplementation(async () => system.permission);
  Location.requestForegroundPermissionsAsync
    .mockReset()
    .mockImplementation(async () => (system.permission = system.answer ?? system.permission));
  Location.getLastKnownPositionAsync.mockImplementation(async () => system.lastKnown);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  Location.watchHeadingAsync.mockResolvedValue({ remove: () => undefined });
  Location.watchPositionAsync.mockImplementation(async (_, onFix, onError) => {
    const watch = { onFix, onError };
    system.watches.add(watch);
    return { remove: () => system.watches.delete(watch) };
  });
  await openNearMe({}, (made) => {
    phone = Object.assign(made, { location: deviceLocation });
    prepare?.();
  });
}

async function tap(name) {
  await press(name);
  await wait(phone, 100);
}

async function returnFromSettings(change) {
  act(() => phone.foreground.setState(false));
  Object.assign(system, change);
  act(() => phone.foreground.setState(true));
  await wait(phone, 100);
}

function expectTheListToWork() {
  send(reading(0));
  expect(rows()).toEqual(["A 40 m", "B 100 m"]);
  expect(system.watches.size).toBe(1);
}

describe("without permission", () => {
  it.each([
    ["it was never asked for", NOT_ASKED],
    ["it was denied", DENIED],
    ["Android wrongly says it cannot ask again", BLOCKED],
  ])("explains, and asks only on the button, when %s", async (_, permission) => {
    await open({ permission, answer: GRANTED });
    expect(screen.getByText(/never leaves this device/)).toBeOnTheScreen();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await tap("Allow location");
    expectTheListToWork();
    expect(phone.systemSettings.timesOpened).toBe(0);
  });

  it("offers Settings once a request is refused for good, and recovers on return", async () => {
    await open({ permission: BLOCKED });
    await tap("Allow location");
    await wait(phone, 10_000);
    await tap("Open Settings");
    expect(phone.systemSettings.timesOpened).toBe(1);
    await returnFromSettings({ permission: GRANTED });
    expectTheListToWork();
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it("drops the distances when permission is withdrawn", async () => {
    await open();
    expectTheListToWork();
    await returnFromSettings({ permission: DENIED });
    expect(rows()).toEqual([]);
    expect(screen.getByRole("button", { name: "Allow location" })).toBeOnTheScreen();
    expect(system.watches.size).toBe(0);
  });

  it("still explains when the permission calls throw", async () => {
    await open({ permission: DENIED });
    Location.requestForegroundPermissionsAsync.mockRejectedValue(new Error("No manifest entry"));
    await tap("Allow location");
    expect(screen.getByRole("button", { name: "Allow location" })).toBeOnTheScreen();
  });
});

describe("with no usable position", () => {
  it("asks her to turn on location, and notices when she does it without leaving", async () => {
    await open({ services: false });
    expect(rows()).toEqual([]);
    await tap("Turn on location");
    expect(phone.systemSettings.timesOpened).toBe(1);
    system.services = true;
    await wait(phone, 2000);
    expectTheListToWork();
  });

  it("needs no trip to Settings when Android's own dialog turns location on", async () => {
    await open({ services: false });
    Location.enableNetworkProviderAsync.mockImplementation(async () => (system.services = true));
    await tap("Turn on location");
    expectTheListToWork();
    expect(phone.systemSettings.timesOpened).toBe(0);
  });

  it.each([COARSE, REDUCED])("asks for precise location, and lists nothing: %j", async (grant) => {
    await open({ permission: grant }, () => (system.lastKnown = reading(28, 2000)));
    expect(rows()).toEqual([]);
    await tap("Turn on precise location");
    await returnFromSettings({ permission: GRANTED, lastKnown: null });
    expectTheListToWork();
  });

  it("waits, using no fix from hours ago, and in time admits to having none", async () => {
    await open({}, () => (system.lastKnown = reading(0, 5, 2 * 3_600_000)));
    expect(screen.getByText("Finding your position…")).toBeOnTheScreen();
    await wait(phone, 31_000);
    expect(screen.getByText("Can't find your position")).toBeOnTheScreen();
    await tap("Try again");
    expectTheListToWork();
  });
});

describe("the watch", () => {
  it("starts again after iOS ends it with an error", async () => {
    await open();
    expectTheListToWork();
    const [ended] = system.watches;
    act(() => ended.onError("Location is unavailable"));
    await wait(phone, 1000);
    send(reading(60));
    expect(rows()).toEqual(["A 20 m", "B 40 m"]);
    expect(system.watches.size).toBe(1);
    expect(system.watches.has(ended)).toBe(false);
  });

  it("takes an old-dated fix as iOS's cache, or as Android's satellite time", async () => {
    await open();
    send(reading(0, 5, 3_600_000));
    expect(rows()).toEqual(Platform.select({ ios: [], android: ["A 40 m", "B 100 m"] }));
  });

  it("shows an error when it cannot start, and recovers unasked", async () => {
    await open({}, () => Location.watchPositionAsync.mockRejectedValueOnce(new Error("Busy")));
    expect(screen.getByText("Can't find your position")).toBeOnTheScreen();
    await wait(phone, 1000);
    expectTheListToWork();
  });

  it("is removed when its subscription arrives after she has left", async () => {
    const remove = jest.fn();
    let arrive;
    await open({}, () =>
      Location.watchPositionAsync.mockReturnValueOnce(new Promise((resolve) => (arrive = resolve)))
    );
    act(() => phone.foreground.setState(false));
    arrive({ remove });
    await wait(phone);
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

it.each([
  [{ trueHeading: -3, accuracy: 3 }, 357],
  [{ trueHeading: -1, accuracy: 3 }, null],
  [{ trueHeading: 90, accuracy: 1 }, null],
])("reads the compass %j as %s", (heading, degrees) => {
  Location.watchHeadingAsync.mockImplementation(async (onHeading) => onHeading(heading));
  const onHeading = jest.fn();
  deviceLocation.watchHeading(onHeading);
  expect(onHeading).toHaveBeenCalledWith(degrees);
});

it("saves no parking spot when the request for a fix never returns, and offers a retry", async () => {
  await open({}, () => (system.lastKnown = reading(0, 5, 2 * 3_600_000)));
  expectTheListToWork();
  await tap("Save parking here");
  await wait(phone, 15_000);
  expect(screen.getByText("Couldn't get your position")).toBeOnTheScreen();
  expect(await phone.database.read(readParkingSpot)).toBeNull();

  Location.getCurrentPositionAsync.mockResolvedValue(reading(70));
  await tap("Try again");
  expect(await phone.database.read(readParkingSpot)).toMatchObject(at(0, 70));
});

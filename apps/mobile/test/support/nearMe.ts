import { aCatalogue, at, aVendor } from "@antique-show/testing";
import { act, screen } from "@testing-library/react-native";

import { updateSettings } from "@/shared/settings/settings";

import { aPhone, openTab } from "./renderApp";

/** Vendor A is 40 m north of the origin and B is 100 m north. */
export const TWO_VENDORS = [
  aVendor({ id: "A", name: "Anvil", ...at(0, 40) }),
  aVendor({ id: "B", name: "Bobbin", booth: "B7", categories: ["rugs"], ...at(0, 100) }),
];

afterEach(() => jest.useRealTimers());

/** Lets promises and timers run for a while, on the phone's clock too. */
export async function wait(phone, ms = 0) {
  phone.clock.advance(ms);
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/**
 * Opens Near Me in metres, on fake timers. `prepare` sets the phone up first. By default it has
 * access and stands at the origin.
 */
export async function openNearMe(catalogue = {}, prepare = standAtOrigin) {
  const phone = await aPhone({ catalogue: aCatalogue({ vendors: TWO_VENDORS, ...catalogue }) });
  await phone.database.write((db) => updateSettings(db, { units: "km" }));
  await prepare(phone);
  // A screen with no animation, since one begun on real timers never ends on fake ones.
  await phone.open("/info");
  jest.useFakeTimers({
    now: phone.clock.now(),
    doNotFake: ["nextTick", "setImmediate", "queueMicrotask"],
  });
  openTab("Near Me");
  await wait(phone, 100);
  return phone;
}

export function standAtOrigin({ location }) {
  location.access = "granted";
  location.moveTo(at(0, 0));
}

export function walkTo(phone, east, north, accuracy = 5) {
  act(() => phone.location.moveTo(at(east, north), accuracy));
}

/** Each row's id and distance, top to bottom, such as "A 40 m". */
export function rows() {
  const distance = /^(~?[\d.,]+ (k?m|ft|mi)|Right here|< .+|At start)$/;
  return screen.queryAllByTestId(/^nearby-/).map((row) => {
    const texts = row.findAll((node) => node.type === "Text").map(({ props }) => props.children);
    return `${row.props.testID.slice("nearby-".length)} ${texts.find((text) => distance.test(text))}`;
  });
}

import { aCatalogue, anEssential, at, aVendor, aVenue } from "@antique-show/testing";
import { act, screen } from "@testing-library/react-native";

import { aPhone, press } from "./renderApp";

const mockExtra = {};
jest.mock("expo-constants", () => ({
  __esModule: true,
  default: {
    get expoConfig() {
      return { extra: mockExtra };
    },
  },
}));

export function setMapsKey(hasGoogleMapsKey) {
  mockExtra.hasGoogleMapsKey = hasGoogleMapsKey;
}

export const catalogue = aCatalogue({
  venues: [
    aVenue(),
    aVenue({ id: "p2", name: "Creek Café", category: "dining", ...at(0, 2000) }),
    aVenue({ id: "p3", name: "Oak Inn", category: "lodging", ...at(0, -2000) }),
  ],
  vendors: [
    aVendor({ ...at(30, 0) }),
    aVendor({ id: "v2", name: "Brass Owl", booth: "B2", ...at(0, 40) }),
  ],
  essentials: [
    anEssential({ id: "e1", kind: "restroom", ...at(0, 1000) }),
    anEssential({ id: "e2", kind: "atm", name: "Bank van", ...at(0, -1000) }),
    anEssential({ id: "e3", kind: "food", name: "Taco cart", ...at(900, 0) }),
  ],
});

/** Opens the map, for a visitor who has allowed location and stands at `standing`, if given. */
export async function openMap({ path = "/map", standing, show = catalogue } = {}) {
  const phone = await aPhone({ catalogue: show });
  if (standing) {
    phone.location.access = "granted";
    phone.location.moveTo(standing);
  }
  await phone.open(path);
  await screen.findByTestId("map");
  await act(async () => undefined);
  return phone;
}

export const pins = () => screen.queryAllByTestId(/^pin-/);
export const pinNames = () =>
  pins()
    .map(({ props }) => props.accessibilityLabel)
    .sort();
export const coordinateOf = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export async function saveParking() {
  await press("Save parking here");
  await screen.findByText("Parking saved");
}

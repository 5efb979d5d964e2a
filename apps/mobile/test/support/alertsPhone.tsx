import { createGuide } from "@antique-show/shared/guide";
import { aCatalogue, anItem, at, aVendor } from "@antique-show/testing";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { App } from "@/root/App";
import { deviceBackgroundLocation } from "@/services/backgroundLocation/backgroundLocation.device";
import { deviceClock } from "@/services/clock/clock.device";
import { createDatabase } from "@/services/database/database";
import { alertLog } from "@/services/database/tables";
import { deviceLocation } from "@/services/location/location.device";
import { deviceNotifications } from "@/services/notifications/notifications.device";
import { defineAlertTask } from "@/shared/alerts/alertTask";
import { findListing } from "@/shared/catalogue/listing";
import { addFavourite } from "@/shared/saved/favourites";
import { addMustVisit } from "@/shared/saved/mustVisits";
import { readSettings } from "@/shared/settings/settings";

import { os, resetOs, runTask } from "./nativeAlerts";
import { aPhone, DATABASE, press } from "./renderApp";

jest.mock("expo-location", () => require("./nativeAlerts").location());
jest.mock("expo-task-manager", () => require("./nativeAlerts").taskManager());
jest.mock("expo-notifications", () => require("./nativeAlerts").notifications());

beforeEach(() => void resetOs());

export const TOGGLE = "Proximity alerts";

/** One vendor 100 m north of the origin, and two more side by side 2 km east. */
export const SHOW = aCatalogue({
  vendors: [
    aVendor({ id: "v7", name: "Silver Spur", booth: "A1", ...at(0, 100) }),
    aVendor({ id: "v8", name: "Blue Hen", booth: "B2", ...at(2000, 40) }),
    aVendor({ id: "v9", name: "Tin Roof", booth: "B3", ...at(2000, 20) }),
  ],
  items: [anItem({ id: "i1", vendorId: "v8" }), anItem({ id: "i2", vendorId: "v8" })],
});

/** An unopened phone with the real adapters, on which these things are saved. */
export async function anAlertsPhone({ favourites = ["v7"], mustVisits = [] } = {}) {
  const phone = await aPhone({ catalogue: SHOW });
  const guide = createGuide(SHOW);
  await phone.database.write(async (db) => {
    for (const id of favourites) {
      await addFavourite(db, findListing(guide, id), 0);
    }
    for (const id of mustVisits) {
      await addMustVisit(db, findListing(guide, id), 0);
    }
  });
  jest.spyOn(deviceClock, "now").mockImplementation(phone.clock.now);
  os.isInFront = phone.foreground.getState;
  const { launch } = phone;

  return Object.assign(phone, {
    backgroundLocation: deviceBackgroundLocation,
    location: deviceLocation,
    notifications: deviceNotifications,

    launch(path) {
      phone.foreground.setState(true);
      launch(path);
      defineAlertTask(phone);
    },

    /** Ends the process and starts it as the system does for a fix: with nothing mounted. */
    launchInBackground() {
      screen.unmount();
      phone.foreground.setState(false);
      phone.database = createDatabase(DATABASE);
      defineAlertTask(phone);
    },

    /** Mounts the screens afresh in a process that lives on, as Android does. */
    reopenScreens(path) {
      screen.unmount();
      Linking.getInitialURL.mockResolvedValue(`antiqueshow:/${path}`);
      render(<App services={{ ...phone }} />);
    },

    locationAt: ({ lat, lon }, { accuracy = 5, ageMs = 0 } = {}) => ({
      coords: { latitude: lat, longitude: lon, accuracy },
      timestamp: phone.clock.now() - ageMs,
    }),

    arriveAt: (point, options) =>
      runTask({ data: { locations: [phone.locationAt(point, options)] }, error: null }),

    /** Leaves the app, lets `change` happen, and comes back. */
    async whileAway(change) {
      await act(async () => phone.foreground.setState(false));
      await change();
      await act(async () => phone.foreground.setState(true));
    },

    readSettings: () => phone.database.read(readSettings),
    readAlertLog: () => phone.database.read((db) => db.select().from(alertLog)),
  });
}

export const findToggle = (checked) => screen.findByRole("switch", { name: TOGGLE, checked });

export async function turnAlertsOn() {
  await press(TOGGLE, "switch");
  await press("Continue");
}

/** A phone showing Saved, with alerts on and the task running. */
export async function aPhoneWithAlertsOn(saved) {
  const phone = await (await anAlertsPhone(saved)).open("/saved");
  await turnAlertsOn();
  await waitFor(() => expect(os.tracking).not.toBeNull());
  return phone;
}

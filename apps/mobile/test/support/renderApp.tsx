import { SHOW_NOON, startFakeBackend } from "@antique-show/testing";
import { cleanup, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { resetStores } from "zustand/vanilla";

import { App } from "@/root/App";
import { createApi } from "@/services/api/api";
import { createFakeBackgroundLocation } from "@/services/backgroundLocation/backgroundLocation.fake";
import { createFakeCatalogueFiles } from "@/services/catalogueFiles/catalogueFiles.fake";
import { createFakeClock } from "@/services/clock/clock.fake";
import { createDatabase } from "@/services/database/database";
import { createFakeFlag } from "@/services/flags/flag.fake";
import { createFakeLocation } from "@/services/location/location.fake";
import { createFakeNotifications } from "@/services/notifications/notifications.fake";
import { createFakePhotos } from "@/services/photos/photos.fake";
import { createFakeSystemSettings } from "@/services/systemSettings/systemSettings.fake";

import { disk } from "./nativeSqlite";

export const DATABASE = "test.db";
const backends = [];

afterEach(async () => {
  cleanup();
  Object.assign(disk, { files: new Map(), opens: 0, beforeStatement: undefined });
  await Promise.all(backends.splice(0).map((backend) => backend.close()));
});

/** A phone with the app installed but not yet opened. `replies` are the fake backend's. */
export async function aPhone(replies = {}) {
  const backend = await startFakeBackend(replies);
  backends.push(backend);
  const clock = createFakeClock(SHOW_NOON);
  let running;

  const phone = {
    backend,
    api: createApi(backend.url),
    backgroundLocation: createFakeBackgroundLocation(),
    catalogueFiles: createFakeCatalogueFiles(),
    clock,
    database: createDatabase(DATABASE),
    foreground: createFakeFlag(true),
    location: createFakeLocation({ now: clock.now }),
    notifications: createFakeNotifications(),
    online: createFakeFlag(true),
    photos: createFakePhotos(),
    systemSettings: createFakeSystemSettings(),

    /** Starts the app at a path, ending its process first if it runs. */
    launch(path = "/") {
      if (running) {
        running.unmount();
        phone.database = createDatabase(DATABASE);
      }
      resetStores();
      Linking.getInitialURL.mockResolvedValue(`antiqueshow:/${path}`);
      running = render(<App services={{ ...phone }} />);
    },

    /** As `launch`, then waits for the tabs. */
    async open(path = "/") {
      phone.launch(path);
      await screen.findByTestId("tab-Discover", { includeHiddenElements: true });
      return phone;
    },
  };
  return phone;
}

/** Opens a new phone's app at `path`. */
export async function renderApp(path = "/", replies = {}) {
  return (await aPhone(replies)).open(path);
}

/** Presses the control that has this accessible name, once it appears. */
export async function press(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function openTab(label) {
  fireEvent.press(screen.getByTestId(`tab-${label}`));
}

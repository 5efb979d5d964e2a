import "@test/alertsPhone";

import { os } from "@test/nativeAlerts";

import { deviceBackgroundLocation } from "@/services/backgroundLocation/backgroundLocation.device";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

test("loading the entry file defines the task that is started, before anything mounts", async () => {
  jest.requireActual("../../../../index");
  const defined = [...os.definitions.keys()];

  os.allowed.location = "granted";
  await deviceBackgroundLocation.start({ title: "", body: "" });
  expect(defined).toEqual([os.tracking.name]);
});

import { join, resolve } from "node:path";

import { expect, test } from "vitest";

import { loadSettings, SettingsError } from "./settings.ts";

test("listens on loopback only and trusts no proxy by default", () => {
  const settings = loadSettings({});
  expect(settings).toMatchObject({ port: 3001, host: "127.0.0.1", proxyHops: 0 });
  expect(settings.modelsDir).toContain("antique-show-guide");
});

test("takes a blank variable as unset", () => {
  expect(loadSettings({ PORT: "", HOST: " ", DATA_DIR: "" })).toEqual(loadSettings({}));
});

test("reads port 0, and folders relative to the working folder", () => {
  expect(loadSettings({ PORT: " 0 ", DATA_DIR: "show/data" })).toMatchObject({
    port: 0,
    dataDir: resolve(join("show", "data")),
  });
});

test.each(["65536", "-1", "80.5", "0x50", "1e3", "eighty"])("refuses PORT=%s", (port) => {
  expect(() => loadSettings({ PORT: port })).toThrow(
    new SettingsError(`PORT must be a whole number from 0 to 65535, but it is "${port}".`)
  );
});

test("names every bad variable at once", () => {
  expect(() => loadSettings({ AI_RATE_PER_MINUTE: "0", EXPO_PUBLIC_API_URL: "pi:3001" })).toThrow(
    'AI_RATE_PER_MINUTE must be a whole number of 1 or more, but it is "0".\n' +
      'EXPO_PUBLIC_API_URL must be an http or https address, but it is "pi:3001".'
  );
});

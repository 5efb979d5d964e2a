// Generates each preset's native project in a temporary folder and reads what a build would ship.
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { AndroidConfig } from "expo/config-plugins";
import { Platform } from "react-native";

const APP = join(__dirname, "..");
const SOURCES = ["app.config.ts", "package.json", "assets", "plugins"];
const MAPS_KEY = "com.google.android.geo.API_KEY";
const project = mkdtempSync(join(tmpdir(), "native-config-"));

function expo(args, settings = {}) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: project,
    env: { ...env, GOOGLE_MAPS_API_KEY: "", EAS_BUILD_PROFILE: "", ...settings },
    encoding: "utf8",
    stdio: "pipe",
  });
}

const introspect = (settings) =>
  JSON.parse(expo(["config", "--type", "introspect", "--json"], settings));
const read = (path) => readFileSync(join(project, Platform.OS, path), "utf8");

beforeAll(() => {
  SOURCES.forEach((name) => cpSync(join(APP, name), join(project, name), { recursive: true }));
  symlinkSync(join(APP, "node_modules"), join(project, "node_modules"), "junction");
  const template = join(APP, "node_modules/expo/template.tgz");
  expo(["prebuild", "--no-install", "--platform", Platform.OS, "--template", template]);
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

if (Platform.OS === "ios") {
  let infoPlist;
  beforeAll(() => {
    ({ infoPlist } = introspect()._internal.modResults.ios);
  });

  test("asks only for location, the camera and photos, each in the app's own words", () => {
    const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringContaining("outfit"),
      NSPhotoLibraryUsageDescription: expect.stringContaining("outfit"),
      NSLocationWhenInUseUsageDescription: expect.stringContaining("nearest vendors"),
      NSLocationAlwaysUsageDescription: expect.stringContaining("vendor you saved"),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining("vendor you saved"),
      // The development client takes its own text out of a release build.
      NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher"),
    });
  });

  test("runs in the background only for location", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["location"]);
  });

  test("has no entitlement, for push or anything else", () => {
    expect(read("AntiqueShowGuide/AntiqueShowGuide.entitlements")).not.toContain("<key>");
  });

  test("refuses plain http beyond the local network", () => {
    expect(read("AntiqueShowGuide/Info.plist")).toMatch(
      /NSAllowsArbitraryLoads<\/key>\s*<false\/>/
    );
  });

  test("leaves the database's folder out of backups before any JavaScript runs", () => {
    expect(read("AntiqueShowGuide/AppDelegate.swift")).toMatch(
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*startReactNative/s
    );
    const sqlite = readFileSync(
      join(APP, "node_modules/expo-sqlite/ios/SQLiteModule.swift"),
      "utf8"
    );
    expect(sqlite).toContain('documentDirectory?.appendingPathComponent("SQLite")');
  });
} else {
  const { getMainApplicationOrThrow, getMainApplicationMetaDataValue, readAndroidManifestAsync } =
    AndroidConfig.Manifest;
  const readManifest = () =>
    readAndroidManifestAsync(join(project, "android/app/src/main/AndroidManifest.xml"));

  test("asks for background location, and blocks the microphone and drawing over apps", async () => {
    const permissions = (await readManifest()).manifest["uses-permission"].map(({ $ }) => $);
    const names = (node) =>
      permissions
        .filter((permission) => permission["tools:node"] === node)
        .map((permission) => permission["android:name"].replace("android.permission.", ""))
        .sort();
    expect(names(undefined)).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
    expect(names("remove")).toEqual(["RECORD_AUDIO", "SYSTEM_ALERT_WINDOW"]);
  });

  test.each([
    ["expo-image-picker", "CAMERA"],
    ["expo-notifications", "POST_NOTIFICATIONS"],
    // The background task's jobs cannot be scheduled without it.
    ["expo-notifications", "RECEIVE_BOOT_COMPLETED"],
  ])("%s brings the %s permission", (library, name) => {
    const manifest = join(APP, "node_modules", library, "android/src/main/AndroidManifest.xml");
    expect(readFileSync(manifest, "utf8")).toContain(`"android.permission.${name}"`);
  });

  test("keeps the database out of backups and phone-to-phone transfers", async () => {
    expect(getMainApplicationOrThrow(await readManifest()).$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    const rules = read("app/src/main/res/xml/data_extraction_rules.xml");
    for (const way of ["cloud-backup", "device-transfer"]) {
      expect(rules).toMatch(
        new RegExp(`<${way}>.*<exclude domain="file" path="." />.*</${way}>`, "s")
      );
    }
  });

  test("holds a Maps key only when one is set, and tells the app which", () => {
    const keyAndFlag = (settings) => {
      const { _internal, extra } = introspect(settings);
      const { manifest } = _internal.modResults.android;
      return [getMainApplicationMetaDataValue(manifest, MAPS_KEY), extra.hasGoogleMapsKey];
    };
    expect(keyAndFlag()).toEqual([null, false]);
    expect(keyAndFlag({ GOOGLE_MAPS_API_KEY: "a-key" })).toEqual(["a-key", true]);
  });

  test("a store build refuses a backend address that phones cannot use", () => {
    const settings = { EAS_BUILD_PROFILE: "production", EXPO_PUBLIC_API_URL: "http://localhost" };
    expect(() => introspect(settings)).toThrow(/https address/);
  });
}

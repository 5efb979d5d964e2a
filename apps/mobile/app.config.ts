import type { ExpoConfig } from "expo/config";

const APP_ID = "org.antiqueshowguide.app";
const PAGE = { light: "#FAFAF8", dark: "#161412" };
const WHEN_IN_USE =
  "Your location shows the nearest vendors and the way back to your car. It never leaves this phone.";
const ALWAYS =
  "Your location lets the guide tell you when you pass a vendor you saved. It never leaves this phone.";

const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
const isStoreBuild = ["preview", "production"].includes(process.env.EAS_BUILD_PROFILE ?? "");
if (isStoreBuild && !process.env.EXPO_PUBLIC_API_URL?.startsWith("https://")) {
  throw new Error(
    "Set EXPO_PUBLIC_API_URL to the backend's https address: phones refuse plain http."
  );
}

const config: ExpoConfig = {
  name: "Antique Show Guide",
  slug: "antique-show-guide",
  version: "0.1.0",
  scheme: "antiqueshow",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: "#FAEDE6" },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.RECORD_AUDIO",
    ],
  },
  web: { output: "single", favicon: "./assets/icon.png", themeColor: PAGE.light },
  // Google's map crashes the app when it mounts without a key.
  extra: { hasGoogleMapsKey: Boolean(mapsKey) },
  plugins: [
    // Config mods run last to first, so this one must precede expo-notifications.
    "./plugins/withoutPush",
    "./plugins/withoutBackgroundFetch",
    "./plugins/withoutBackup",
    [
      "expo-location",
      {
        locationWhenInUsePermission: WHEN_IN_USE,
        locationAlwaysPermission: ALWAYS,
        locationAlwaysAndWhenInUsePermission: ALWAYS,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Photograph an outfit, a room or a piece to find matches at the show.",
        photosPermission: "Choose a photo of an outfit, a room or a piece to find matches.",
        microphonePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification.png", color: "#A86548" }],
    ["react-native-maps", { androidGoogleMapsApiKey: mapsKey }],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 200,
        backgroundColor: PAGE.light,
        dark: { backgroundColor: PAGE.dark },
      },
    ],
  ],
};

export default config;

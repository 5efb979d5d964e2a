// Stand-ins for expo-location, expo-task-manager and expo-notifications, with the refusals and
// silences of their native code. The app's real adapters run on top.
const { Platform } = require("react-native");

const newPhone = () => ({
  isInFront: () => true,
  servicesOn: true,
  /** What the system holds now, and what the user answers to each prompt. */
  allowed: { notifications: "undetermined", location: "undetermined", always: "undetermined" },
  answers: { notifications: "granted", location: "granted", always: "granted" },
  isPrecise: true,
  prompts: [],
  /** The registration, which outlives the process. */
  tracking: null,
  starts: 0,
  failsToStart: false,
  definitions: new Map(),
  watches: new Set(),
  channels: new Map(),
  failsToPost: false,
  shown: [],
  lastTap: null,
  tapListeners: new Set(),
});

const os = newPhone();
const resetOs = () => Object.assign(os, newPhone());
let foregroundHandler;

const read = (name) => ({
  status: os.allowed[name],
  granted: os.allowed[name] === "granted",
  canAskAgain: os.allowed[name] !== "denied",
});

async function prompt(name) {
  if (os.allowed[name] !== "granted") {
    os.prompts.push(name);
    os.allowed[name] = await os.answers[name];
  }
}

const readLocation = async () => ({
  ...read("location"),
  ...Platform.select({
    ios: { ios: { accuracy: os.isPrecise ? "full" : "reduced" } },
    android: { android: { accuracy: os.isPrecise ? "fine" : "coarse" } },
  }),
});

const location = () => ({
  ...jest.requireActual("expo-location"),
  hasServicesEnabledAsync: async () => os.servicesOn,
  enableNetworkProviderAsync: async () => undefined,
  getForegroundPermissionsAsync: readLocation,
  requestForegroundPermissionsAsync: () => prompt("location").then(readLocation),
  getBackgroundPermissionsAsync: async () => read("always"),
  requestBackgroundPermissionsAsync: () => prompt("always").then(() => read("always")),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: () => new Promise(() => undefined),
  async watchPositionAsync(options, listener) {
    os.watches.add(listener);
    return { remove: () => os.watches.delete(listener) };
  },
  hasStartedLocationUpdatesAsync: async () => os.tracking !== null,
  // Neither system checks "always" here.
  async startLocationUpdatesAsync(name, options) {
    const isRefused = Platform.OS === "android" && !os.isInFront();
    if (os.failsToStart || isRefused || os.allowed.location !== "granted") {
      throw new Error("Couldn't start location updates");
    }
    os.tracking = { name, options };
    os.starts++;
  },
  async stopLocationUpdatesAsync() {
    if (!os.tracking) {
      throw new Error("Task not found");
    }
    os.tracking = null;
  },
});

const taskManager = () => ({ defineTask: (name, task) => os.definitions.set(name, task) });

// Android's `granted` stays true when notifications are switched off.
const readNotifications = async () => ({
  ...read("notifications"),
  ...(Platform.OS === "android" && { granted: true }),
});

const notifications = () => ({
  AndroidImportance: jest.requireActual("expo-notifications/build/NotificationChannelManager.types")
    .AndroidImportance,
  PermissionStatus: jest.requireActual("expo-modules-core").PermissionStatus,
  setNotificationHandler: (handler) => (foregroundHandler = handler),
  // A channel that exists keeps the importance that the user left it with.
  async setNotificationChannelAsync(id, channel) {
    os.channels.set(id, { ...channel, ...os.channels.get(id) });
    return os.channels.get(id);
  },
  getPermissionsAsync: readNotifications,
  async requestPermissionsAsync() {
    if (Platform.OS === "ios" || os.channels.size > 0) {
      await prompt("notifications");
    }
    return readNotifications();
  },
  async scheduleNotificationAsync({ content, trigger }) {
    if (os.failsToPost) {
      throw new Error("Failed to schedule notification");
    }
    const hasChannel = Platform.OS === "ios" || os.channels.has(trigger?.channelId);
    const isShown =
      !os.isInFront() || (await foregroundHandler?.handleNotification())?.shouldShowBanner;
    if (os.allowed.notifications === "granted" && hasChannel && isShown) {
      os.shown.push({ identifier: `n${os.shown.length}`, content });
    }
  },
  getLastNotificationResponse: () => os.lastTap,
  clearLastNotificationResponse: () => (os.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    os.tapListeners.add(listener);
    return { remove: () => os.tapListeners.delete(listener) };
  },
});

/** Runs the registered task. One that has no definition is unregistered instead. */
async function runTask(body) {
  const task = os.definitions.get(os.tracking?.name);
  if (task) {
    await task(body);
  } else {
    os.tracking = null;
  }
}

function tap(request) {
  const response = { notification: { request } };
  os.lastTap = response;
  os.tapListeners.forEach((listener) => listener(response));
}

module.exports = { location, notifications, os, resetOs, runTask, tap, taskManager };

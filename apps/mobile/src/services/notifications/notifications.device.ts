import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationService } from "./notifications";

const CHANNEL_ID = "proximity-alerts";
const CHANNEL: Notifications.NotificationChannelInput = {
  name: "Saved vendors nearby",
  // A channel's importance cannot be raised once it exists.
  importance: Notifications.AndroidImportance.HIGH,
};

// Without a handler, nothing shows while the app is in front. Android needs the sound for a banner.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Creates Android's channel if it is missing, and tells whether the user has left it on. */
async function isChannelOpen(): Promise<boolean> {
  if (Platform.OS !== "android") {
    return true;
  }
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, CHANNEL);
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function isAllowedBy(
  ask: () => Promise<Notifications.NotificationPermissionsStatus>
): Promise<boolean> {
  try {
    // Android's prompt needs the channel to exist.
    const isOpen = await isChannelOpen();
    // Android's `granted` stays true when notifications are switched off.
    return (await ask()).status === Notifications.PermissionStatus.GRANTED && isOpen;
  } catch {
    return false;
  }
}

const isAllowed = () => isAllowedBy(Notifications.getPermissionsAsync);

export const deviceNotifications: NotificationService = {
  isAllowed,
  requestAccess: () =>
    isAllowedBy(() =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
    ),
  async post({ title, body, vendorId }) {
    // Android drops a forbidden notification and reports success.
    if (!(await isAllowed())) {
      throw new Error("Notifications are not allowed");
    }
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: vendorId === null ? {} : { vendorId } },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  onTap(listener) {
    let lastId: string | undefined;
    const report = (response: Notifications.NotificationResponse | null) => {
      const request = response?.notification.request;
      // The tap that launched the app may be both stored and sent as an event.
      if (request && request.identifier !== lastId) {
        lastId = request.identifier;
        Notifications.clearLastNotificationResponse();
        const vendorId = request.content.data?.vendorId;
        listener(typeof vendorId === "string" ? vendorId : null);
      }
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

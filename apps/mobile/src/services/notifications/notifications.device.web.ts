import type { LocalNotification, NotificationService } from "./notifications";

const listeners = new Set<(vendorId: LocalNotification["vendorId"]) => void>();

/** Safari on an iPhone has none, so there is nothing to allow and `post` rejects. */
const hasNotifications = () => "Notification" in window;

export const deviceNotifications: NotificationService = {
  isAllowed: () => Promise.resolve(!hasNotifications() || Notification.permission === "granted"),
  requestAccess: async () =>
    !hasNotifications() || (await Notification.requestPermission()) === "granted",
  // Chrome on Android throws here too: it takes notifications only from a service worker.
  post: ({ title, body, vendorId }) =>
    new Promise((resolve) => {
      if (Notification.permission !== "granted") {
        throw new Error("Notifications are not allowed");
      }
      const notification = new Notification(title, { body });
      notification.onclick = () => {
        window.focus();
        notification.close();
        listeners.forEach((listener) => listener(vendorId));
      };
      resolve();
    }),
  onTap(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

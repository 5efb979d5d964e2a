export interface LocalNotification {
  title: string;
  body: string;
  /** The one vendor that it is about, or null when it is about several. */
  vendorId: string | null;
}

/** Notifications that the app posts itself. No push service is involved. */
export interface NotificationService {
  /** Never prompts and never rejects. */
  isAllowed: () => Promise<boolean>;
  /** Never rejects. */
  requestAccess: () => Promise<boolean>;
  /** Shows it now, or rejects. */
  post: (notification: LocalNotification) => Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns how to stop. */
  onTap: (listener: (vendorId: LocalNotification["vendorId"]) => void) => () => void;
}

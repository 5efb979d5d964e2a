import { useCallback } from "react";

import { useTabNavigation } from "@/navigation/routes";
import type { LocalNotification } from "@/services/notifications/notifications";

/** Opens an alert's vendor with Saved behind it, or Saved itself for an alert about several. */
export function useOpenAlert(): (vendorId: LocalNotification["vendorId"]) => void {
  const navigation = useTabNavigation();
  return useCallback(
    (id) =>
      navigation.navigate(
        "SavedTab",
        id === null
          ? { screen: "Saved", pop: true }
          : { screen: "Vendor", params: { id }, initial: false }
      ),
    [navigation]
  );
}

import { useEffect } from "react";

import { useServices } from "@/services/services";

import { useShowTime } from "../hours/useShowTime";
import { useSettings } from "../settings/useSettings";
import { useStored } from "../storage/useStored";
import { readSavedVendors } from "./alertLog";
import { useAccessReview } from "./useAccessReview";
import { useAlertsWhileOpen } from "./useAlertsWhileOpen";
import { useBackgroundAlerts } from "./useBackgroundAlerts";
import { useOpenAlert } from "./useOpenAlert";

/** Keeps alerts running while they are wanted and allowed, and opens the one that is tapped. */
export function AlertsUpkeep() {
  const { backgroundLocation, notifications } = useServices();
  const { alertsEnabled } = useSettings();
  const vendors = useStored({ key: "savedVendors", read: readSavedVendors });
  // Until the list is read, assume that it has something, so that a running task is left alone.
  const isWatching = alertsEnabled && vendors?.length !== 0;
  // Nobody is followed in the background outside the show's dates.
  const canUseBackground = useShowTime().isRunning && backgroundLocation.isAvailable;

  useAccessReview();
  useBackgroundAlerts({ enabled: isWatching && canUseBackground });
  useAlertsWhileOpen({ enabled: isWatching && !canUseBackground });

  const openAlert = useOpenAlert();
  useEffect(
    // The tap that launched the app is reported at once, before the navigator's own effects run.
    () => notifications.onTap((vendorId) => queueMicrotask(() => openAlert(vendorId))),
    [notifications, openAlert]
  );
  return null;
}

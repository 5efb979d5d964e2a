import { useEffect } from "react";

import { useConfirm } from "@/design-system";
import type { LocalNotification } from "@/services/notifications/notifications";
import { useServices } from "@/services/services";

import { useLatestFix, usePosition } from "../position/usePosition";
import { raiseAlerts } from "./raiseAlerts";
import { strings } from "./strings";
import { useOpenAlert } from "./useOpenAlert";

/** Raises alerts from the app's own position watch, where there is no background task. */
export function useAlertsWhileOpen({ enabled }: { enabled: boolean }): void {
  const { clock, database, notifications } = useServices();
  const confirm = useConfirm();
  const openAlert = useOpenAlert();
  usePosition({ enabled });
  const fix = useLatestFix({ enabled });

  useEffect(() => {
    async function showInApp({ title, body: message, vendorId }: LocalNotification) {
      const labels = { confirmLabel: strings.view, cancelLabel: strings.dismiss };
      if (await confirm({ icon: "bell-ring-outline", title, message, ...labels })) {
        openAlert(vendorId);
      }
    }
    // Browsers on phones cannot post a notification from a page.
    const post = (alert: LocalNotification) =>
      notifications.post(alert).catch(() => void showInApp(alert));
    if (fix) {
      // A check that fails has spent nothing, and the next fix repeats it.
      raiseAlerts({ clock, database, post }, [fix]).catch(() => undefined);
    }
  }, [clock, confirm, database, fix, notifications, openAlert]);
}

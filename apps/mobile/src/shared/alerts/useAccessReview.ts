import { useEffect } from "react";

import { showToast } from "@/design-system";
import { useFlag } from "@/services/flags/flag";
import { useServices } from "@/services/services";

import { useMinute } from "../hours/useMinute";
import { usePosition } from "../position/usePosition";
import { useSettings } from "../settings/useSettings";
import { useWrite } from "../storage/useStored";
import { findObstacle, settleAlerts } from "./obstacles";
import { strings } from "./strings";

/** Turns alerts off when a permission is withdrawn, and on again when it is given back. */
export function useAccessReview(): void {
  const services = useServices();
  const write = useWrite();
  const { alertsEnabled, alertsObstacle } = useSettings();
  const isInFront = useFlag(services.foreground);
  // Permissions also change with the app in front, as in a browser's site settings.
  const minute = useMinute();
  const { status } = usePosition({ enabled: false });
  // No permission cures a failed start, and resuming would only fail again.
  const isWanted = alertsEnabled || (alertsObstacle !== null && alertsObstacle !== "failed");

  useEffect(() => {
    if (!isWanted || !isInFront) {
      return undefined;
    }
    let isCurrent = true;
    void findObstacle(services).then((obstacle) => {
      if (isCurrent && obstacle !== alertsObstacle) {
        void write((db) => settleAlerts(db, obstacle));
        showToast(
          obstacle ? strings.obstacles[obstacle] : strings.resumed,
          obstacle ? "danger" : "success"
        );
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [alertsObstacle, isInFront, isWanted, minute, services, status, write]);
}

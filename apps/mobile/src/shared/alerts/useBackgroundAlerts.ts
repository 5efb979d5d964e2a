import { useEffect } from "react";

import { showToast } from "@/design-system";
import { useFlag } from "@/services/flags/flag";
import { useServices } from "@/services/services";

import { useWrite } from "../storage/useStored";
import { findObstacle, settleAlerts } from "./obstacles";
import { strings } from "./strings";

/** Brings the task, whose registration outlives the app, in line with `enabled` on each return. */
export function useBackgroundAlerts({ enabled }: { enabled: boolean }): void {
  const services = useServices();
  const write = useWrite();
  const isInFront = useFlag(services.foreground);

  useEffect(() => {
    let isCurrent = true;
    if (!enabled) {
      void services.backgroundLocation.stop();
    } else if (isInFront) {
      services.backgroundLocation.start(strings.tracking).catch(async () => {
        const obstacle = (await findObstacle(services)) ?? "failed";
        // Android refuses to start once the app has left. The next return tries again.
        if (isCurrent && services.foreground.getState()) {
          showToast(strings.obstacles[obstacle], "danger");
          await write((db) => settleAlerts(db, obstacle));
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [enabled, isInFront, services, write]);
}

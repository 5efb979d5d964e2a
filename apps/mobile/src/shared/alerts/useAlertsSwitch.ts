import { useRef, useState } from "react";

import { useConfirm } from "@/design-system";
import { useServices } from "@/services/services";

import { usePositionTracker } from "../position/usePosition";
import { updateSettings } from "../settings/settings";
import { useSettings } from "../settings/useSettings";
import { useWrite } from "../storage/useStored";
import { firstObstacle, settleAlerts } from "./obstacles";
import { strings } from "./strings";

interface AlertsSwitch {
  /** Also true while the prompts are showing. */
  isOn: boolean;
  turnOn: () => Promise<void>;
  /** Also forgets the reason that alerts went off. */
  turnOff: () => Promise<void>;
}

export function useAlertsSwitch(): AlertsSwitch {
  const services = useServices();
  const tracker = usePositionTracker();
  const confirm = useConfirm();
  const write = useWrite();
  const { alertsEnabled } = useSettings();
  const [isAsking, setIsAsking] = useState(false);
  // A prompt may never settle, so the switch stays live and only its latest press counts.
  const presses = useRef(0);

  const clear = () =>
    write((db) => updateSettings(db, { alertsEnabled: false, alertsObstacle: null }));

  async function askForAlways() {
    const { isAllowed, requestAccess } = services.backgroundLocation;
    return (
      (await isAllowed()) ||
      ((await confirm({ icon: "bell-ring-outline", ...strings.always })) && requestAccess())
    );
  }

  return {
    isOn: alertsEnabled || isAsking,
    async turnOn() {
      const press = ++presses.current;
      setIsAsking(true);
      await clear();
      const obstacle = await firstObstacle(services, {
        notifications: services.notifications.requestAccess,
        location: tracker.requestAccess,
        always: askForAlways,
      });
      if (press === presses.current) {
        await write((db) => settleAlerts(db, obstacle));
        setIsAsking(false);
      }
    },
    async turnOff() {
      presses.current++;
      setIsAsking(false);
      await clear();
    },
  };
}

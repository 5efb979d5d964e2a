import type { IconName } from "@/design-system";

import { useOpenSystemSettings } from "../settings/useOpenSystemSettings";
import { strings } from "./strings";
import { type NoPositionStatus, usePositionTracker } from "./usePosition";

interface Remedy {
  label: string;
  onPress: () => void;
}

export interface LocationAdvice {
  icon: IconName;
  title: string;
  message: string;
  /** The likeliest cure comes first. */
  remedies: Remedy[];
}

export type AdvisedStatus = Exclude<NoPositionStatus, "checking">;

/** What to say, and what to offer, for each reason that there is no position. */
export function useLocationAdvice(): Record<AdvisedStatus, LocationAdvice> {
  const tracker = usePositionTracker();
  const openSettings = useOpenSystemSettings();
  const allow = { label: strings.allow, onPress: () => void tracker.requestAccess() };

  /** Android has a prompt for these. Where none appears or helps, Settings is the only way. */
  const promptOrSettings = (label: string, status: AdvisedStatus): Remedy => ({
    label,
    onPress: () =>
      void tracker.requestAccess().then((access) => {
        if (access === status) {
          openSettings();
        }
      }),
  });

  return {
    notAsked: { ...strings.notAsked, icon: "map-marker-radius-outline", remedies: [allow] },
    denied: { ...strings.denied, icon: "map-marker-radius-outline", remedies: [allow] },
    blocked: {
      ...strings.blocked,
      icon: "map-marker-off-outline",
      // After "Ask every time" is chosen in Settings, Android still reads as blocked until asked.
      remedies: [{ label: strings.openSettings, onPress: openSettings }, allow],
    },
    servicesOff: {
      ...strings.servicesOff,
      icon: "crosshairs-off",
      remedies: [promptOrSettings(strings.turnOn, "servicesOff")],
    },
    approximate: {
      ...strings.approximate,
      icon: "crosshairs-question",
      remedies: [promptOrSettings(strings.turnOnPrecise, "approximate")],
    },
    waiting: { ...strings.waiting, icon: "crosshairs-gps", remedies: [] },
    error: {
      ...strings.error,
      icon: "map-marker-alert-outline",
      remedies: [{ label: strings.tryAgain, onPress: tracker.retry }],
    },
  };
}

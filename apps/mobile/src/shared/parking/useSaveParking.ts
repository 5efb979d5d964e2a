import { type Fix, formatDistance } from "@antique-show/shared/geo";
import { isTooVagueForParking } from "@antique-show/shared/parking";
import { useState } from "react";

import { showToast, useConfirm } from "@/design-system";
import { useServices } from "@/services/services";

import { type AdvisedStatus, useLocationAdvice } from "../position/useLocationAdvice";
import { usePositionTracker } from "../position/usePosition";
import { useSettings } from "../settings/useSettings";
import { useWrite } from "../storage/useStored";
import { findParkingFix } from "./findParkingFix";
import { replaceParkingSpot, useParkingSpot } from "./parkingSpot";
import { strings } from "./strings";

export interface SaveParking {
  /** Takes a fresh fix, asking first where the rules say so. The old spot stays until it is stored. */
  save: () => void;
  isSaving: boolean;
}

export function useSaveParking(): SaveParking {
  const services = useServices();
  const tracker = usePositionTracker();
  const advice = useLocationAdvice();
  const spot = useParkingSpot();
  const { units } = useSettings();
  const confirm = useConfirm();
  const write = useWrite();
  const [isSaving, setIsSaving] = useState(false);

  async function offerRemedy(status: AdvisedStatus) {
    const { remedies, ...explanation } = advice[status];
    const [remedy] = remedies;
    if (remedy && (await confirm({ ...explanation, confirmLabel: remedy.label }))) {
      remedy.onPress();
    }
  }

  const mayReplace = (label: string) =>
    confirm({
      icon: "car-outline",
      title: strings.replace.title,
      message: strings.replace.message(label),
      confirmLabel: strings.replace.confirm,
    });

  /** Asks her what to do when no fix comes, or only a vague one. Null if she gives up. */
  async function settleOnFix(isApproximate: boolean): Promise<Fix | null> {
    const fix = await findParkingFix(services);
    if (!fix) {
      const shouldRetry = await confirm({
        icon: "map-marker-alert-outline",
        title: strings.noFix.title,
        message: isApproximate ? strings.noFix.approximate : strings.noFix.message,
        confirmLabel: strings.noFix.confirm,
      });
      return shouldRetry ? settleOnFix(isApproximate) : null;
    }
    if (!isApproximate && !isTooVagueForParking(fix)) {
      return fix;
    }
    const isGoodEnough = await confirm({
      icon: "crosshairs-question",
      title: strings.vague.title,
      message: isApproximate
        ? strings.vague.approximate
        : strings.vague.message(formatDistance(fix.accuracy ?? 0, units)),
      confirmLabel: strings.vague.confirm,
    });
    return isGoodEnough ? fix : null;
  }

  async function locateAndStore() {
    const known = await services.location.getAccess();
    const access = known === "granted" ? known : await tracker.requestAccess();
    if (access !== "granted" && access !== "approximate") {
      await offerRemedy(access);
      return false;
    }
    if (spot && !(await mayReplace(spot.label))) {
      return false;
    }
    const fix = await settleOnFix(access === "approximate");
    return fix !== null && write((db) => replaceParkingSpot(db, fix, services.clock.now()));
  }

  async function save() {
    setIsSaving(true);
    const isSaved = await locateAndStore();
    setIsSaving(false);
    if (isSaved) {
      showToast(strings.saved);
    }
  }

  return { save: () => void (isSaving || save()), isSaving };
}

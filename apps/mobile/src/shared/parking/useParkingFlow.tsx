import { type ReactNode, useState } from "react";

import { showToast, useConfirm } from "@/design-system";

import { useWrite } from "../storage/useStored";
import { ParkingLabelDialog } from "./ParkingLabelDialog";
import { deleteParkingSpot, useParkingSpot } from "./parkingSpot";
import { strings } from "./strings";
import { type SaveParking, useSaveParking } from "./useSaveParking";

export interface ParkingFlow extends SaveParking {
  editLabel: () => void;
  remove: () => void;
  /** Render these anywhere. */
  dialogs: ReactNode;
}

/** Call it from a screen: a sheet that closes would take the unanswered questions with it. */
export function useParkingFlow(): ParkingFlow {
  const spot = useParkingSpot();
  const { save, isSaving } = useSaveParking();
  const confirm = useConfirm();
  const write = useWrite();
  const [isLabelling, setIsLabelling] = useState(false);

  async function remove() {
    const isSure = await confirm({
      icon: "car-off",
      title: strings.remove.title,
      message: strings.remove.message,
      confirmLabel: strings.remove.confirm,
      destructive: true,
    });
    if (isSure && (await write(deleteParkingSpot))) {
      showToast(strings.deleted);
    }
  }

  return {
    save,
    isSaving,
    editLabel: () => setIsLabelling(true),
    remove: () => void remove(),
    dialogs: spot && isLabelling && (
      <ParkingLabelDialog label={spot.label} onClose={() => setIsLabelling(false)} />
    ),
  };
}

import type { Fix } from "@antique-show/shared/geo";
import dayjs from "dayjs";

import { Button, Sheet, Text } from "@/design-system";
import type { ParkingSpot } from "@/shared/parking/parkingSpot";
import { strings } from "@/shared/parking/strings";
import type { ParkingFlow } from "@/shared/parking/useParkingFlow";

import { Way } from "./Way";

interface CarSheetProps {
  spot: ParkingSpot;
  from: Fix | null;
  parking: ParkingFlow;
  onNavigate: () => void;
  onClose: () => void;
}

export function CarSheet({ spot, from, parking, onNavigate, onClose }: CarSheetProps) {
  // The flow's dialogs belong to the screen, and iOS cannot show them over a sheet.
  const closingFirst = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <Sheet title={spot.label || strings.car.name} onClose={onClose}>
      <Text ink="soft">{strings.car.savedAt(dayjs(spot.savedAt).format("ddd h:mm a"))}</Text>
      {from && <Way from={from} to={spot} />}
      <Button icon="car" label={strings.backToCar} onPress={onNavigate} />
      <Button
        kind="tinted"
        icon="tag-outline"
        label={spot.label ? strings.car.editLabel : strings.car.addLabel}
        onPress={closingFirst(parking.editLabel)}
      />
      <Button
        kind="grey"
        icon="trash-can-outline"
        label={strings.car.remove}
        onPress={closingFirst(parking.remove)}
      />
    </Sheet>
  );
}

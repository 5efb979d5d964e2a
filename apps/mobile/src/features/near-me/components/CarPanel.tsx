import dayjs from "dayjs";
import { StyleSheet } from "react-native";

import { Button, IconButton, Row } from "@/design-system";
import { useOpenMap } from "@/navigation/routes";
import type { ParkingSpot } from "@/shared/parking/parkingSpot";
import { strings } from "@/shared/parking/strings";
import type { ParkingFlow } from "@/shared/parking/useParkingFlow";
import type { LegWords } from "@/shared/position/describeLeg";

import { PlacePanel } from "./PlacePanel";

interface CarPanelProps {
  spot: ParkingSpot;
  words: LegWords;
  parking: ParkingFlow;
}

export function CarPanel({ spot, words, parking }: CarPanelProps) {
  const openMap = useOpenMap();
  return (
    <PlacePanel
      title={spot.label || strings.car.name}
      note={strings.car.savedAt(dayjs(spot.savedAt).format("ddd h:mm a"))}
      words={words}
    >
      <Row wrap>
        <Button
          size="small"
          icon="map-outline"
          label={strings.backToCar}
          style={styles.grow}
          onPress={() => openMap({ to: "car" })}
        />
        <Button
          kind="tinted"
          size="small"
          icon="tag-outline"
          label={spot.label ? strings.car.editLabel : strings.car.addLabel}
          style={styles.grow}
          onPress={parking.editLabel}
        />
      </Row>
      <Row>
        <Button
          kind="grey"
          size="small"
          label={strings.saveHere}
          busy={parking.isSaving}
          style={styles.fill}
          onPress={parking.save}
        />
        <IconButton
          icon="trash-can-outline"
          ink="danger"
          label={strings.car.remove}
          onPress={parking.remove}
        />
      </Row>
    </PlacePanel>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
});

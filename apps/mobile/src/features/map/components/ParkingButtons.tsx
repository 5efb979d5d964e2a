import { StyleSheet } from "react-native";

import { Button, IconButton, Row, space } from "@/design-system";
import { strings } from "@/shared/parking/strings";
import type { ParkingFlow } from "@/shared/parking/useParkingFlow";

interface ParkingButtonsProps {
  parking: ParkingFlow;
  hasSpot: boolean;
  isGoingBack: boolean;
  onGoBack: () => void;
}

export function ParkingButtons({ parking, hasSpot, isGoingBack, onGoBack }: ParkingButtonsProps) {
  return (
    <Row wrap style={styles.buttons}>
      <Button
        kind={hasSpot ? "tinted" : "filled"}
        size="small"
        icon={hasSpot ? undefined : "parking"}
        label={strings.saveHere}
        busy={parking.isSaving}
        style={styles.grow}
        onPress={parking.save}
      />
      {hasSpot &&
        (isGoingBack ? (
          <IconButton
            icon="trash-can-outline"
            ink="danger"
            label={strings.car.remove}
            onPress={parking.remove}
          />
        ) : (
          <Button
            size="small"
            icon="car"
            label={strings.backToCar}
            style={styles.grow}
            onPress={onGoBack}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ buttons: { rowGap: space.sm }, grow: { flexGrow: 1 } });

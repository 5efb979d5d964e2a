import { formatDistance } from "@antique-show/shared/geo";
import { StyleSheet, View } from "react-native";

import { Button, Notice, Row, space, Toggle } from "@/design-system";
import { useServices } from "@/services/services";

import { useShowTime } from "../hours/useShowTime";
import { useOpenSystemSettings } from "../settings/useOpenSystemSettings";
import { useSettings } from "../settings/useSettings";
import { strings } from "./strings";
import { useAlertsSwitch } from "./useAlertsSwitch";

function useDetail(): string {
  const { backgroundLocation } = useServices();
  const { alertRadiusM, units } = useSettings();
  const { isRunning } = useShowTime();
  const promise = strings.within(formatDistance(alertRadiusM, units));
  if (!backgroundLocation.isAvailable) {
    return `${promise} ${strings.whilePageIsOpen}`;
  }
  return isRunning ? promise : `${promise} ${strings.outsideShowDates}`;
}

export function AlertsToggle() {
  const { alertsObstacle } = useSettings();
  const { isOn, turnOn, turnOff } = useAlertsSwitch();
  const openSettings = useOpenSystemSettings();
  const detail = useDetail();
  return (
    <View style={styles.block}>
      <Toggle
        label={strings.toggle}
        detail={detail}
        value={isOn}
        onChange={(isWanted) => void (isWanted ? turnOn() : turnOff())}
      />
      {alertsObstacle && (
        <Notice tone="danger" icon="bell-off-outline" message={strings.obstacles[alertsObstacle]}>
          <Row wrap>
            <Button size="small" label={strings.openSettings} onPress={openSettings} />
            <Button
              size="small"
              kind="outlined"
              label={strings.dismiss}
              onPress={() => void turnOff()}
            />
          </Row>
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md },
});

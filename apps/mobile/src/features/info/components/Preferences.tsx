import { formatDistance } from "@antique-show/shared/geo";
import { StyleSheet, View } from "react-native";

import { Card, Chip, IconButton, Row, Text } from "@/design-system";
import { ALERT_RADIUS_M, stepAlertRadius, updateSettings } from "@/shared/settings/settings";
import { useSettings } from "@/shared/settings/useSettings";
import { useWrite } from "@/shared/storage/useStored";

import { strings } from "../strings";

const UNITS = ["mi", "km"] as const;

export function Preferences() {
  const { units, alertRadiusM } = useSettings();
  const write = useWrite();
  return (
    <Card>
      <Row spread wrap>
        <Text variant="subheading">{strings.units}</Text>
        <Row wrap style={styles.choices}>
          {UNITS.map((choice) => (
            <Chip
              key={choice}
              label={strings.unitNames[choice]}
              selected={choice === units}
              onPress={() => void write((db) => updateSettings(db, { units: choice }))}
            />
          ))}
        </Row>
      </Row>
      <Row spread wrap>
        <View style={styles.choices}>
          <Text variant="subheading">{strings.alertRadius}</Text>
          {units === "mi" && (
            <Text variant="caption" ink="soft">
              {strings.about(formatDistance(alertRadiusM, units))}
            </Text>
          )}
        </View>
        <Row style={styles.choices}>
          <IconButton
            kind="grey"
            icon="minus"
            label={strings.smallerRadius}
            disabled={alertRadiusM <= ALERT_RADIUS_M.min}
            onPress={() => void write((db) => stepAlertRadius(db, -1))}
          />
          <Text variant="figure" aria-live="polite" centred style={styles.radius}>
            {strings.metres(alertRadiusM)}
          </Text>
          <IconButton
            kind="grey"
            icon="plus"
            label={strings.largerRadius}
            disabled={alertRadiusM >= ALERT_RADIUS_M.max}
            onPress={() => void write((db) => stepAlertRadius(db, 1))}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ choices: { flexShrink: 1 }, radius: { minWidth: 56 } });

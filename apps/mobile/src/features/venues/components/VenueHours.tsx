import { formatDay } from "@antique-show/shared/hours";
import type { Venue } from "@antique-show/types";
import { StyleSheet, View } from "react-native";

import { Row, Text } from "@/design-system";
import { useShowTime } from "@/shared/hours/useShowTime";

import { hoursRuns } from "../hoursRuns";
import { strings } from "../strings";

interface VenueHoursProps {
  venue: Venue;
}

export function VenueHours({ venue }: VenueHoursProps) {
  const { date, show } = useShowTime();
  if (venue.hours.length === 0) {
    return <Text ink="soft">{strings.notListed}</Text>;
  }
  return hoursRuns(venue.hours, show).map(({ first, last, times }) => {
    const hasToday = first <= date && date <= last;
    const variant = hasToday ? "label" : "body";
    return (
      <Row key={first} accessible spread wrap style={styles.run}>
        <Text variant={variant}>
          {first === last ? formatDay(first) : `${formatDay(first)} – ${formatDay(last)}`}
        </Text>
        <View style={styles.times}>
          {(times.length > 0 ? times : [strings.closed]).map((time, index) => (
            <Text key={index} variant={variant} ink={times.length > 0 ? "main" : "soft"}>
              {time}
            </Text>
          ))}
        </View>
      </Row>
    );
  });
}

const styles = StyleSheet.create({ run: { alignItems: "flex-start" }, times: { flexShrink: 1 } });

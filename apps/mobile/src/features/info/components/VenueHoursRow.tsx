import { formatHours } from "@antique-show/shared/hours";
import type { Venue } from "@antique-show/types";
import { StyleSheet } from "react-native";

import { Card, Row, space, Text, Touchable } from "@/design-system";
import { useAppNavigation } from "@/navigation/routes";
import { OpenBadge } from "@/shared/hours/OpenBadge";

import { strings } from "../strings";

interface VenueHoursRowProps {
  venue: Venue;
  date: string;
}

export function VenueHoursRow({ venue, date }: VenueHoursRowProps) {
  const navigation = useAppNavigation();
  const hours = venue.hours.filter((entry) => entry.date === date).map(formatHours);
  return (
    <Card flush testID={`hours-${venue.id}`}>
      <Touchable style={styles.row} onPress={() => navigation.navigate("Venue", { id: venue.id })}>
        <Row spread wrap>
          <Text variant="subheading">{venue.name}</Text>
          <OpenBadge venue={venue} />
        </Row>
        {venue.hours.length > 0 && <Text>{hours.join(", ") || strings.closed}</Text>}
        {venue.admission !== "" && (
          <Text variant="caption" ink="soft">
            {strings.admission(venue.admission)}
          </Text>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs, padding: space.lg } });

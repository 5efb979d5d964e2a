import type { Venue } from "@antique-show/types";
import { StyleSheet, View } from "react-native";

import { Badge, Button, Card, Row, Section, space, Text } from "@/design-system";
import { useOpenMap } from "@/navigation/routes";
import { useGuide } from "@/shared/catalogue/useGuide";
import { OpenBadge } from "@/shared/hours/OpenBadge";
import { VENUE_ICONS } from "@/shared/pictures/icons";
import { strings as shared } from "@/shared/strings";

import { strings } from "../strings";
import { VenueHours } from "./VenueHours";
import { VenueThumbnail } from "./VenueThumbnail";

interface VenueSummaryProps {
  venue: Venue;
}

/** Everything above the venue's vendors. */
export function VenueSummary({ venue }: VenueSummaryProps) {
  const openMap = useOpenMap();
  const vendorCount = useGuide().vendorsAt(venue.id).length;
  return (
    <View style={styles.summary}>
      <View style={styles.name}>
        <Text variant="title" role="heading" aria-level={2}>
          {venue.name}
        </Text>
        <Row wrap>
          <Badge
            tone="brand"
            icon={VENUE_ICONS[venue.category]}
            label={shared.venueCategories[venue.category]}
          />
          <OpenBadge venue={venue} />
        </Row>
      </View>
      <View style={styles.name}>
        <VenueThumbnail key={`${venue.id} ${venue.lat} ${venue.lon}`} venue={venue} />
        <Button
          kind="tinted"
          icon="navigation-variant-outline"
          label={strings.navigate}
          onPress={() => openMap({ to: venue.id })}
        />
      </View>
      <Card>
        <View style={styles.fact}>
          <Text variant="overline" ink="soft" role="heading" aria-level={3}>
            {strings.hours}
          </Text>
          <VenueHours venue={venue} />
        </View>
        <View style={styles.fact}>
          <Text variant="overline" ink="soft" role="heading" aria-level={3}>
            {strings.admission}
          </Text>
          <Text>{venue.admission || strings.notListed}</Text>
        </View>
      </Card>
      {vendorCount > 0 && <Section title={shared.vendorCount(vendorCount)} />}
      {vendorCount === 0 && venue.category === "shopping" && (
        <Text ink="soft">{strings.noVendors}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.lg, paddingBottom: space.md },
  name: { gap: space.sm },
  fact: { gap: space.xs },
});

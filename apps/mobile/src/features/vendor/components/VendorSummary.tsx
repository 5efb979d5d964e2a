import { formatPriceRange } from "@antique-show/shared/money";
import { tagLabel } from "@antique-show/shared/words";
import type { Vendor } from "@antique-show/types";
import { StyleSheet, View } from "react-native";

import { Badge, LinkRow, Row, space, Text } from "@/design-system";
import { useAppNavigation } from "@/navigation/routes";
import { useGuide } from "@/shared/catalogue/useGuide";
import { OpenBadge } from "@/shared/hours/OpenBadge";
import { strings as shared } from "@/shared/strings";

import { strings } from "../strings";

interface VendorSummaryProps {
  vendor: Vendor;
}

export function VendorSummary({ vendor }: VendorSummaryProps) {
  const guide = useGuide();
  const navigation = useAppNavigation();
  const venue = guide.venueOf(vendor);
  const priceRange = formatPriceRange(vendor, guide.show.currency);
  return (
    <View style={styles.summary}>
      <Text variant="title" role="heading" aria-level={2}>
        {vendor.name}
      </Text>
      <Row wrap gap="md">
        <Text variant="figure" ink="brand" accessibilityHint={strings.priceRange}>
          {priceRange}
        </Text>
        <OpenBadge venue={venue} />
      </Row>
      <Row wrap gap="xs">
        {[...new Set(vendor.styleTags)].map((tag) => (
          <Badge key={tag} tone="accent" label={tagLabel(tag)} />
        ))}
        {[...new Set(vendor.categories)].map((tag) => (
          <Badge key={tag} label={tagLabel(tag)} />
        ))}
      </Row>
      <LinkRow
        icon="map-marker-outline"
        title={venue.name}
        caption={vendor.booth ? shared.booth(vendor.booth) : undefined}
        onPress={() => navigation.navigate("Venue", { id: venue.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.md } });

import type { Place } from "@antique-show/shared/clusters";
import type { Fix } from "@antique-show/shared/geo";
import { formatPrice } from "@antique-show/shared/money";
import { StyleSheet, View } from "react-native";

import { Button, IconDisc, Row, Sheet, space, Text, useIsCramped } from "@/design-system";
import { describePlace, findListing, type Listing } from "@/shared/catalogue/listing";
import { useGuide } from "@/shared/catalogue/useGuide";
import { OpenBadge } from "@/shared/hours/OpenBadge";
import { nameOf } from "@/shared/map/describePin";
import { KIND_ICONS } from "@/shared/map/kinds";
import { strings as map } from "@/shared/map/strings";
import { Picture } from "@/shared/pictures/Picture";
import { useOpenListing } from "@/shared/rows/useOpenListing";
import { SaveHeart } from "@/shared/saved/SaveHeart";

import { strings } from "../strings";
import { Way } from "./Way";

interface PlaceSheetProps {
  place: Place;
  from: Fix | null;
  onNavigate: () => void;
  onClose: () => void;
}

export function PlaceSheet({ place, from, onNavigate, onClose }: PlaceSheetProps) {
  const open = useOpenListing();
  const listing = findListing(useGuide(), place.id);
  return (
    <Sheet title={nameOf(place)} onClose={onClose}>
      {listing ? (
        <Summary listing={listing} />
      ) : (
        Boolean(place.name) && (
          <Row gap="md">
            <IconDisc icon={KIND_ICONS[place.kind]} size={28} gradient="cool" />
            <Text ink="soft">{map.kinds[place.kind]}</Text>
          </Row>
        )
      )}
      {from && <Way from={from} to={place} />}
      <Row wrap style={styles.actions}>
        <Button
          kind={listing ? "tinted" : "filled"}
          icon="navigation-variant-outline"
          label={strings.navigate}
          style={styles.grow}
          onPress={onNavigate}
        />
        {listing && (
          <Button label={strings.details} style={styles.grow} onPress={() => open(listing)} />
        )}
      </Row>
    </Sheet>
  );
}

function Summary({ listing }: { listing: Listing }) {
  const { show } = useGuide();
  const isCramped = useIsCramped();
  const { id, name, vendor, venue } = listing;
  return (
    <Row gap="md" style={styles.summary}>
      {!isCramped && <Picture listing={listing} size={80} />}
      <View style={styles.words}>
        <Text variant="caption" ink="soft">
          {vendor ? describePlace(venue.name, vendor.booth) : map.kinds[venue.category]}
        </Text>
        {vendor ? (
          <Text variant="figure" ink="brand">
            {formatPrice(undefined, vendor, show.currency)}
          </Text>
        ) : (
          venue.admission !== "" && <Text>{strings.admission(venue.admission)}</Text>
        )}
        <OpenBadge venue={venue} />
      </View>
      <SaveHeart id={id} name={name} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "flex-start" },
  words: { flex: 1, gap: space.xs },
  actions: { rowGap: space.sm, marginTop: space.xs },
  grow: { flexGrow: 1 },
});

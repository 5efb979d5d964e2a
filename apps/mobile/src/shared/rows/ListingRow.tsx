import { formatPrice } from "@antique-show/shared/money";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Row, space, Text, TOUCH_TARGET, Touchable, useIsCramped } from "@/design-system";

import { describePlace, findListing } from "../catalogue/listing";
import { useGuide } from "../catalogue/useGuide";
import { Picture } from "../pictures/Picture";
import { SaveHeart } from "../saved/SaveHeart";
import { strings } from "../strings";
import { useOpenListing } from "./useOpenListing";

interface ListingRowProps extends PropsWithChildren {
  /** A venue, vendor or item. One that is not in the catalogue shows nothing. */
  id: string;
  /** Goes above the name. */
  lead?: ReactNode;
  /** Goes beside the price. */
  status?: ReactNode;
  pictureSize?: number;
  /** Shows this picture in place of the listing's first. */
  photoUrl?: string;
  testID?: string;
}

/** A card that opens a listing and hearts it. Its children run under it at full width. */
export function ListingRow({
  id,
  lead,
  status,
  pictureSize,
  photoUrl,
  testID,
  children,
}: ListingRowProps) {
  const guide = useGuide();
  const open = useOpenListing();
  const isCramped = useIsCramped();
  const listing = findListing(guide, id);
  if (!listing) {
    return null;
  }
  const { name, item, vendor, venue } = listing;
  const vendorCount = guide.vendorsAt(venue.id).length;
  const place = vendor
    ? describePlace(venue.name, vendor.booth)
    : [strings.venueCategories[venue.category], vendorCount && strings.vendorCount(vendorCount)]
        .filter(Boolean)
        .join(" · ");

  return (
    <Card flush testID={testID}>
      <Touchable style={styles.body} onPress={() => open(listing)}>
        <View style={[styles.summary, !isCramped && styles.sideBySide]}>
          <Picture listing={listing} photoUrl={photoUrl} size={pictureSize ?? (vendor ? 80 : 56)} />
          <View style={[styles.words, !isCramped && styles.beside]}>
            <View style={[styles.words, !isCramped && styles.clearOfHeart]}>
              {lead}
              <Text variant="subheading">{name}</Text>
            </View>
            {item && <Text variant="caption">{vendor.name}</Text>}
            <Text variant="caption" ink="soft">
              {place}
            </Text>
            <Row wrap style={styles.figures}>
              {vendor && (
                <Text variant="figure" ink="brand">
                  {formatPrice(item, vendor, guide.show.currency)}
                </Text>
              )}
              {status}
            </Row>
          </View>
        </View>
        {children}
      </Touchable>
      <View style={styles.heart}>
        <SaveHeart id={id} name={name} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, padding: space.md },
  summary: { gap: space.md },
  sideBySide: { flexDirection: "row" },
  words: { gap: space.xxs },
  beside: { flex: 1 },
  clearOfHeart: { paddingRight: TOUCH_TARGET - space.md },
  figures: { marginTop: space.xxs },
  heart: { position: "absolute", top: space.xxs, right: space.xxs },
});

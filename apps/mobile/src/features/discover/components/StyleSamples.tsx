import { perGuide } from "@antique-show/shared/guide";
import { readItemTags, STYLE_MATCH_CATEGORIES } from "@antique-show/types";
import { StyleSheet } from "react-native";

import { Row } from "@/design-system";
import { findListing, type Listing } from "@/shared/catalogue/listing";
import { useGuide } from "@/shared/catalogue/useGuide";
import { Picture } from "@/shared/pictures/Picture";

// This runs before the first screen, so it never reads a whole large catalogue.
const SEARCHED_ITEMS = 300;

const samplesOf = perGuide((guide): Listing[] => {
  const items = guide.items.slice(0, SEARCHED_ITEMS).filter(({ photoUrl }) => photoUrl !== "");
  return STYLE_MATCH_CATEGORIES.flatMap((category) => {
    const item = items.find((candidate) => readItemTags(candidate).categories.includes(category));
    return (item && findListing(guide, item.id)) ?? [];
  });
});

/** A jewel, a scarf and an accessory from the show, to say at a glance what Style match finds. */
export function StyleSamples() {
  const samples = samplesOf(useGuide());
  if (samples.length < STYLE_MATCH_CATEGORIES.length) {
    return null;
  }
  return (
    <Row>
      {samples.map((listing) => (
        <Picture key={listing.id} listing={listing} size={96} style={styles.sample} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  sample: { flex: 1, width: "auto", height: "auto", aspectRatio: 1, maxHeight: 140 },
});

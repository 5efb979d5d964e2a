import { readItemTags, readVendorTags, SWATCHES } from "@antique-show/types";
import { Image, type ImageContentFit } from "expo-image";
import { useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon, radius, themedStyles } from "@/design-system";
import { useFlag } from "@/services/flags/flag";
import { useServices } from "@/services/services";

import type { Listing } from "../catalogue/listing";
import { useGuide } from "../catalogue/useGuide";
import { CATEGORY_ICONS, VENUE_ICONS } from "./icons";
import { pictureOf } from "./pictureOf";

interface PictureProps {
  listing: Listing;
  /** The side of the square. `style` can give it another shape. */
  size: number;
  /** Shows this photo of the listing in place of its first. */
  photoUrl?: string;
  fit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the text beside it names the thing. */
export function Picture({ listing, size, photoUrl, fit = "cover", style }: PictureProps) {
  const styles = useStyles();
  const guide = useGuide();
  const { api, online } = useServices();
  const url = api.pictureUrl(photoUrl ?? pictureOf(guide, listing));
  // A picture that failed gets another try when the row is reused or the signal returns.
  const attempt = `${url ?? ""} ${String(useFlag(online))}`;
  const [failed, setFailed] = useState<string>();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }, style]}>
      {url && failed !== attempt ? (
        <Image
          source={url}
          recyclingKey={url}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          contentFit={fit}
          style={StyleSheet.absoluteFill}
          onError={() => setFailed(attempt)}
        />
      ) : (
        <StandIn listing={listing} size={size / 2} />
      )}
    </View>
  );
}

const PALE = new Set(["white", "cream", "beige", "pink", "yellow", "gold", "silver"]);

function StandIn({
  listing: { item, vendor, venue },
  size,
}: Pick<PictureProps, "listing" | "size">) {
  const styles = useStyles();
  const tags = item ? readItemTags(item) : vendor && readVendorTags(vendor);
  const [category] = tags?.categories ?? [];
  const [colour] = tags?.colours ?? [];
  const unknownIcon = tags ? "storefront-outline" : VENUE_ICONS[venue.category];
  const ground = colour && { backgroundColor: SWATCHES[PALE.has(colour) ? "brown" : "cream"] };
  return (
    <View style={[StyleSheet.absoluteFill, styles.standIn, ground]}>
      <Icon
        name={category ? CATEGORY_ICONS[category] : unknownIcon}
        size={size}
        ink="brand"
        colour={colour && SWATCHES[colour]}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { overflow: "hidden", borderRadius: radius.md, backgroundColor: colours.tones.brand.tint },
  standIn: { alignItems: "center", justifyContent: "center" },
}));

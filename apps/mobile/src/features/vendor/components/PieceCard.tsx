import { formatPrice } from "@antique-show/shared/money";
import { View } from "react-native";

import { Badge, Card, radius, space, Text, themedStyles, Touchable } from "@/design-system";
import { findListing } from "@/shared/catalogue/listing";
import { useGuide } from "@/shared/catalogue/useGuide";
import { Picture } from "@/shared/pictures/Picture";
import { SaveHeart } from "@/shared/saved/SaveHeart";

import { strings } from "../strings";
import type { Photo } from "./PhotoViewer";

interface PieceCardProps {
  id: string;
  /** The piece that the visitor came for. */
  featured?: boolean;
  onEnlarge: (photo: Photo) => void;
}

export function PieceCard({ id, featured, onEnlarge }: PieceCardProps) {
  const styles = useStyles();
  const guide = useGuide();
  const listing = findListing(guide, id);
  if (listing?.type !== "item") {
    return null;
  }
  const price = formatPrice(listing.item, listing.vendor, guide.show.currency);
  return (
    <Card flush style={styles.card} testID={featured ? "featured-piece" : undefined}>
      <Touchable
        aria-label={strings.enlarge(`${listing.name}, ${price},`)}
        onPress={() => onEnlarge({ listing })}
      >
        <Picture listing={listing} size={160} style={styles.picture} />
        <View style={[styles.words, featured && styles.featuredWords]}>
          <Text variant={featured ? "heading" : "label"}>{listing.name}</Text>
          <Text variant={featured ? "heading" : "figure"} ink="brand">
            {price}
          </Text>
        </View>
        {featured && (
          <View style={styles.hint}>
            <Badge icon="arrow-expand" label={strings.showDealer} />
          </View>
        )}
      </Touchable>
      <View style={styles.heart}>
        <SaveHeart id={id} name={listing.name} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { flexGrow: 1, overflow: "hidden" },
  picture: { width: "100%", height: "auto", aspectRatio: 1, borderRadius: 0 },
  words: { gap: space.xxs, padding: space.md },
  featuredWords: { padding: space.lg },
  hint: { position: "absolute", top: space.md, left: space.md, right: 64 },
  heart: {
    position: "absolute",
    top: space.xs,
    right: space.xs,
    borderRadius: radius.full,
    backgroundColor: colours.surface,
  },
}));

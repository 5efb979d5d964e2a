import { formatPrice } from "@antique-show/shared/money";
import { View } from "react-native";

import { Icon, radius, space, Text, themedStyles, TOUCH_TARGET, Touchable } from "@/design-system";
import { findListing } from "@/shared/catalogue/listing";
import { useGuide } from "@/shared/catalogue/useGuide";
import { Picture } from "@/shared/pictures/Picture";
import { useOpenListing } from "@/shared/rows/useOpenListing";

import { strings } from "../strings";

const PICTURE_SIZE = 100;

interface EnsemblePieceProps {
  id: string;
  /** Left out when no other result would go with the rest. */
  onSwap: (() => void) | undefined;
}

export function EnsemblePiece({ id, onSwap }: EnsemblePieceProps) {
  const styles = useStyles();
  const guide = useGuide();
  const open = useOpenListing();
  const listing = findListing(guide, id);
  if (!listing?.item) {
    return null;
  }
  return (
    <View style={styles.piece}>
      <Touchable style={styles.body} onPress={() => open(listing)}>
        <View>
          <Picture listing={listing} size={PICTURE_SIZE} style={styles.picture} />
          <View style={styles.price}>
            <Text variant="badge">
              {formatPrice(listing.item, listing.vendor, guide.show.currency)}
            </Text>
          </View>
        </View>
        <Text variant="caption">{listing.name}</Text>
      </Touchable>
      {onSwap && (
        <Touchable
          aria-label={strings.ensemble.swap(listing.name)}
          pressedScale={0.9}
          style={styles.swap}
          onPress={onSwap}
        >
          <View style={styles.disc}>
            <Icon name="autorenew" size={16} ink="main" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  piece: { flexGrow: 1 },
  body: { flexGrow: 1, gap: space.xs },
  picture: { width: "100%", maxWidth: 168, height: "auto", aspectRatio: 1 },
  price: {
    position: "absolute",
    bottom: space.xs,
    left: space.xs,
    maxWidth: "92%",
    paddingHorizontal: 6,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
    backgroundColor: colours.surface,
  },
  swap: {
    position: "absolute",
    top: -space.xs,
    right: -space.xs,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: { padding: space.xs, borderRadius: radius.full, backgroundColor: colours.surface },
}));

import { formatPrice } from "@antique-show/shared/money";
import { View } from "react-native";

import { Icon, radius, space, Text, themedStyles, TOUCH_TARGET, Touchable } from "@/design-system";
import { findListing } from "@/shared/catalogue/listing";
import { useGuide } from "@/shared/catalogue/useGuide";
import { Picture } from "@/shared/pictures/Picture";
import { useOpenListing } from "@/shared/rows/useOpenListing";

import { strings } from "../strings";

const PICTURE_SIZE = 96;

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
        <Picture listing={listing} size={PICTURE_SIZE} style={styles.picture} />
        <Text variant="caption" style={styles.name}>
          {listing.name}
        </Text>
        <Text variant="badge" ink="brand">
          {formatPrice(listing.item, listing.vendor, guide.show.currency)}
        </Text>
      </Touchable>
      {onSwap && (
        <Touchable
          aria-label={strings.ensemble.swap(listing.name)}
          pressedScale={0.9}
          style={styles.swap}
          onPress={onSwap}
        >
          <View style={styles.disc}>
            <Icon name="autorenew" size={18} ink="main" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  piece: { flexGrow: 1 },
  body: { flexGrow: 1, gap: space.xxs },
  picture: { width: "100%" },
  name: { flexGrow: 1, marginTop: space.xxs },
  swap: {
    position: "absolute",
    top: -space.xs,
    right: -space.xs,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: { padding: 5, borderRadius: radius.full, backgroundColor: colours.surface },
}));

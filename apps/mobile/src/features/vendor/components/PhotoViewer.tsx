import { formatPrice } from "@antique-show/shared/money";
import { Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, IconButton, Screen, space, Text } from "@/design-system";
import { describePlace, type Listing } from "@/shared/catalogue/listing";
import { useGuide } from "@/shared/catalogue/useGuide";
import { Picture } from "@/shared/pictures/Picture";

import { strings } from "../strings";

export interface Photo {
  listing: Listing;
  /** One of a vendor's own photos. A piece has only one. */
  photoUrl?: string;
}

interface PhotoViewerProps extends Photo {
  onClose: () => void;
}

/** A photo as large as it goes, to hold up at the booth. */
export function PhotoViewer({ listing, photoUrl, onClose }: PhotoViewerProps) {
  const { currency } = useGuide().show;
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const { name, item, vendor, venue } = listing;
  return (
    <Modal animationType="fade" aria-label={name} onRequestClose={onClose}>
      <Screen>
        <IconButton
          kind="grey"
          icon="close"
          label={strings.close}
          style={styles.close}
          onPress={onClose}
        />
        <Picture
          listing={listing}
          photoUrl={photoUrl}
          size={width}
          fit="contain"
          style={styles.picture}
        />
        <View style={[styles.caption, { paddingBottom: bottom + GUTTER }]}>
          <Text variant="title" role="heading" centred>
            {name}
          </Text>
          {item && (
            <Text variant="heading" ink="brand" centred>
              {formatPrice(item, vendor, currency)}
            </Text>
          )}
          <Text ink="soft" centred>
            {describePlace(venue.name, vendor?.booth ?? null)}
          </Text>
        </View>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  close: { alignSelf: "flex-end", margin: space.md },
  picture: { flex: 1, height: "auto", borderRadius: 0, backgroundColor: "transparent" },
  caption: { gap: space.xs, padding: GUTTER },
});

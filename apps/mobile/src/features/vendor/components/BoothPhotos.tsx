import { ScrollView, StyleSheet } from "react-native";

import { space, Touchable } from "@/design-system";
import type { Listing } from "@/shared/catalogue/listing";
import { Picture } from "@/shared/pictures/Picture";

import { strings } from "../strings";
import type { Photo } from "./PhotoViewer";

interface BoothPhotosProps {
  listing: Listing;
  photoUrls: string[];
  onEnlarge: (photo: Photo) => void;
}

export function BoothPhotos({ listing, photoUrls, onEnlarge }: BoothPhotosProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {photoUrls.map((photoUrl, index) => (
        <Touchable
          key={index}
          aria-label={strings.enlarge(strings.boothPhoto(index, listing.name))}
          onPress={() => onEnlarge({ listing, photoUrl })}
        >
          <Picture listing={listing} photoUrl={photoUrl} size={140} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { gap: space.md } });

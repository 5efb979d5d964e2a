import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  BackHeader,
  GUTTER,
  KeyboardScroll,
  Screen,
  Section,
  space,
  Text,
  useIsCramped,
} from "@/design-system";
import type { ScreenProps } from "@/navigation/routes";
import { findListing } from "@/shared/catalogue/listing";
import { useGuide } from "@/shared/catalogue/useGuide";
import { NoLongerListed } from "@/shared/rows/NoLongerListed";
import { SaveHeart } from "@/shared/saved/SaveHeart";

import { BoothPhotos } from "../components/BoothPhotos";
import { NoteField } from "../components/NoteField";
import { type Photo, PhotoViewer } from "../components/PhotoViewer";
import { PieceCard } from "../components/PieceCard";
import { VendorActions } from "../components/VendorActions";
import { VendorSummary } from "../components/VendorSummary";
import { strings } from "../strings";

export function VendorScreen({ route: { params } }: ScreenProps<"Vendor">) {
  const guide = useGuide();
  const columns = useIsCramped() ? 1 : 2;
  const [enlarged, setEnlarged] = useState<Photo>();
  const listing = findListing(guide, params.id);
  if (listing?.type !== "vendor") {
    return <NoLongerListed title={strings.title} />;
  }
  const { id, name, vendor } = listing;
  const pieces = guide.itemsOf(id);
  const featured = pieces.find((piece) => piece.id === params.item);
  const ownPhotos = vendor.photoUrls.filter((url) => !pieces.some((p) => p.photoUrl === url));

  return (
    <Screen
      header={<BackHeader title={strings.title} action={<SaveHeart id={id} name={name} />} />}
      footer={<VendorActions vendor={vendor} />}
    >
      <FlashList
        // A link can swap the vendor under an open screen, which must then start at the top.
        key={`${id} ${featured?.id ?? ""}`}
        data={pieces}
        numColumns={columns}
        keyExtractor={(piece) => piece.id}
        renderScrollComponent={KeyboardScroll}
        contentContainerStyle={styles.grid}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <PieceCard id={item.id} onEnlarge={setEnlarged} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.top}>
            {featured && <PieceCard featured id={featured.id} onEnlarge={setEnlarged} />}
            <VendorSummary vendor={vendor} />
            {ownPhotos.length > 0 && (
              <BoothPhotos listing={listing} photoUrls={ownPhotos} onEnlarge={setEnlarged} />
            )}
            <NoteField vendor={listing} />
            {pieces.length > 0 ? (
              <Section title={strings.pieces(pieces.length)} />
            ) : (
              <Text ink="soft">{strings.noPieces}</Text>
            )}
          </View>
        }
      />
      {enlarged && <PhotoViewer {...enlarged} onClose={() => setEnlarged(undefined)} />}
    </Screen>
  );
}

const HALF_GAP = space.md / 2;

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GUTTER - HALF_GAP, paddingBottom: GUTTER },
  top: { gap: space.xl, padding: HALF_GAP },
  cell: { flex: 1, padding: HALF_GAP },
});

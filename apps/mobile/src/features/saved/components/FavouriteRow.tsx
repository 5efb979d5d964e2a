import { StyleSheet, View } from "react-native";

import { Badge, Card, Icon, Row, space, Text } from "@/design-system";
import { describePlace } from "@/shared/catalogue/listing";
import { ListingRow } from "@/shared/rows/ListingRow";
import type { Favourite } from "@/shared/saved/favourites";
import { SaveHeart } from "@/shared/saved/SaveHeart";
import { strings as shared } from "@/shared/strings";

interface FavouriteRowProps {
  favourite: Favourite;
}

export function FavouriteRow({ favourite: { targetType, note, place } }: FavouriteRowProps) {
  const noteLine = note.trim() !== "" && (
    <Row style={styles.note}>
      <Icon name="note-text-outline" size={18} />
      <Text ink="soft">{note}</Text>
    </Row>
  );
  if (place.listed) {
    return <ListingRow id={place.id}>{noteLine}</ListingRow>;
  }
  return (
    <Card>
      <Row style={styles.note}>
        <View style={styles.words}>
          <Text variant="subheading">{place.name}</Text>
          {targetType === "item" && <Text variant="caption">{place.vendorName}</Text>}
          {targetType !== "venue" && (
            <Text variant="caption" ink="soft">
              {describePlace(place.venueName, place.booth)}
            </Text>
          )}
          <Badge tone="warning" label={shared.noLongerListed} />
        </View>
        <SaveHeart id={place.id} name={place.name} />
      </Row>
      {noteLine}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: "flex-start" },
  words: { flex: 1, gap: space.xs },
});

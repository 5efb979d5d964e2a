import { StyleSheet, View } from "react-native";

import {
  Badge,
  Card,
  IconButton,
  Row,
  space,
  Text,
  Touchable,
  useIsCramped,
} from "@/design-system";
import { useAppNavigation } from "@/navigation/routes";
import { describePlace } from "@/shared/catalogue/listing";
import { type MustVisit, removeMustVisit, setVisited } from "@/shared/saved/mustVisits";
import { useWrite } from "@/shared/storage/useStored";
import { strings as shared } from "@/shared/strings";

import { strings } from "../strings";
import { MoveHandle } from "./MoveHandle";

interface MustVisitRowProps {
  entry: MustVisit;
  index: number;
  count: number;
  onMove: (to: number) => void;
}

export function MustVisitRow({ entry, index, count, onMove }: MustVisitRowProps) {
  const { vendorId, visited, place } = entry;
  const navigation = useAppNavigation();
  const write = useWrite();
  const isCramped = useIsCramped();
  const words = (
    <Touchable
      style={[styles.words, !isCramped && styles.fill]}
      onPress={() => navigation.navigate("Vendor", { id: vendorId })}
    >
      <Text variant="overline" ink="accent">
        {strings.stop(index)}
      </Text>
      <Text variant="subheading" ink={visited ? "soft" : "main"} style={visited && styles.done}>
        {place.name}
      </Text>
      <Text variant="caption" ink="soft">
        {describePlace(place.venueName, place.booth)}
      </Text>
      {!place.listed && <Badge tone="warning" label={shared.noLongerListed} />}
    </Touchable>
  );
  return (
    <View style={styles.slot}>
      <Card flush style={styles.card} testID={`must-visit-${vendorId}`}>
        {isCramped && words}
        <Row spread style={styles.controls}>
          <IconButton
            role="checkbox"
            aria-checked={visited}
            icon={visited ? "check-circle" : "checkbox-blank-circle-outline"}
            ink={visited ? "success" : "soft"}
            label={strings.visited(place.name)}
            onPress={() => void write((db) => setVisited(db, vendorId, !visited))}
          />
          {!isCramped && words}
          <IconButton
            icon="close"
            ink="soft"
            label={shared.removeFromMustVisit(place.name)}
            onPress={() => void write((db) => removeMustVisit(db, vendorId))}
          />
          <MoveHandle name={place.name} index={index} count={count} onMove={onMove} />
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // Inside the row, so that the list counts the gap when it makes room for a dragged one.
  slot: { paddingBottom: space.md },
  card: { padding: space.xs },
  controls: { columnGap: 0 },
  words: { gap: space.xxs, paddingHorizontal: space.xs, paddingVertical: space.sm },
  fill: { flex: 1 },
  done: { textDecorationLine: "line-through" },
});

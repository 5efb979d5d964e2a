import { VENUE_CATEGORIES } from "@antique-show/types";
import { StyleSheet, View } from "react-native";

import { Icon, Sheet, space, Text, TOUCH_TARGET, Touchable } from "@/design-system";
import { useGuide } from "@/shared/catalogue/useGuide";
import { VENUE_ICONS } from "@/shared/pictures/icons";
import { strings as sharedStrings } from "@/shared/strings";

import { strings } from "../strings";

interface VenueSheetProps {
  chosenId: string | undefined;
  onChoose: (venueId: string) => void;
  onClose: () => void;
}

export function VenueSheet({ chosenId, onChoose, onClose }: VenueSheetProps) {
  const venues = [...useGuide().venues].sort((a, b) => a.name.localeCompare(b.name));
  const groups = VENUE_CATEGORIES.map((category) => ({
    category,
    members: venues.filter((venue) => venue.category === category),
  })).filter(({ members }) => members.length > 0);

  return (
    <Sheet title={strings.plan} onClose={onClose}>
      {groups.map(({ category, members }) => (
        <View key={category}>
          <Text variant="overline" ink="soft" role="heading" aria-level={3}>
            {sharedStrings.venueCategories[category]}
          </Text>
          {members.map(({ id, name }) => (
            <Touchable
              key={id}
              aria-label={name}
              style={styles.venue}
              onPress={() => {
                onChoose(id);
                onClose();
              }}
            >
              <Icon
                name={id === chosenId ? "check-circle" : VENUE_ICONS[category]}
                ink={id === chosenId ? "brand" : "soft"}
              />
              <Text variant="input">{name}</Text>
            </Touchable>
          ))}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  venue: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: TOUCH_TARGET + space.xs,
    paddingVertical: space.xs,
  },
});

import { distanceBetween } from "@antique-show/shared/geo";
import type { Point, Venue } from "@antique-show/types";
import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  BackHeader,
  Chip,
  contentStyles,
  EmptyState,
  ListGap,
  Row,
  Screen,
  space,
  Text,
} from "@/design-system";
import { useGuide } from "@/shared/catalogue/useGuide";
import { LocationPrompt } from "@/shared/position/LocationPrompt";
import { usePosition } from "@/shared/position/usePosition";

import { VenueRow } from "../components/VenueRow";
import { strings } from "../strings";

const SORTS = ["name", "distance"] as const;
const names = new Intl.Collator("en", { numeric: true });
/** The list is re-sorted on purpose, so it must not chase the row that was on top. */
const STAY_PUT = { disabled: true };

function sortVenues(venues: readonly Venue[], from: Point | null): Venue[] {
  const distanceTo = (venue: Venue) => (from ? distanceBetween(from, venue) : 0);
  return [...venues].sort((a, b) => distanceTo(a) - distanceTo(b) || names.compare(a.name, b.name));
}

export function VenuesScreen() {
  const { venues } = useGuide();
  const [sort, setSort] = useState<(typeof SORTS)[number]>("name");
  const { status, fix } = usePosition({ enabled: useIsFocused() });
  const from = sort === "distance" ? fix : null;
  const sorted = useMemo(() => sortVenues(venues, from), [venues, from]);

  const header = (
    <View style={styles.header}>
      <Row spread wrap>
        <Text ink="soft">{strings.count(venues.length)}</Text>
        <Row wrap style={styles.sorts}>
          {SORTS.map((option) => (
            <Chip
              key={option}
              label={strings.sorts[option]}
              aria-label={strings.sortBy(strings.sorts[option])}
              icon={option === "name" ? "sort-alphabetical-ascending" : "map-marker-distance"}
              selected={option === sort}
              onPress={() => setSort(option)}
            />
          ))}
        </Row>
      </Row>
      {sort === "distance" && !fix && (
        <>
          <LocationPrompt compact status={status} />
          <Text variant="caption" ink="soft">
            {strings.byNameForNow}
          </Text>
        </>
      )}
    </View>
  );

  return (
    <Screen header={<BackHeader title={strings.title} />}>
      <FlashList
        data={sorted}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <VenueRow venue={item} fix={fix} />}
        maintainVisibleContentPosition={STAY_PUT}
        contentContainerStyle={contentStyles.list}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon="barn" title={strings.noVenues} message={strings.noVenuesAdvice} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingBottom: space.md },
  sorts: { flexShrink: 1 },
});

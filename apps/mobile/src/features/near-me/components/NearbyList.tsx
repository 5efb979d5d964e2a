import { type NearbyVendor, whereaboutsOf } from "@antique-show/shared/nearby";
import { useScrollToTop } from "@react-navigation/native";
import { useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { Button, GUTTER, Notice, shadow, space } from "@/design-system";
import { useGuide } from "@/shared/catalogue/useGuide";
import { useShowTime } from "@/shared/hours/useShowTime";

import type { Filters } from "../hooks/useFilters";
import { useHeld } from "../hooks/useHeld";
import { useNearbyRows } from "../hooks/useNearbyRows";
import type { Origin } from "../hooks/useOrigin";
import { useScreenReader } from "../hooks/useScreenReader";
import { useTouchHold } from "../hooks/useTouchHold";
import { strings } from "../strings";
import { Essentials } from "./Essentials";
import { FilterStrip } from "./FilterStrip";
import { NearbyRow } from "./NearbyRow";
import { NoRows } from "./NoRows";
import { WhereaboutsLine } from "./WhereaboutsLine";

/** Once this much of the first row has scrolled away, she is reading and not glancing. */
const READING_DEPTH = 60;

interface NearbyListProps {
  origin: Origin;
  filters: Filters;
  onPlan: () => void;
}

/**
 * Nothing changes under a finger. While she reads further down, or listens, the rows keep their
 * order and a button offers the new one.
 */
export function NearbyList({ origin: liveOrigin, filters, onPlan }: NearbyListProps) {
  const list = useRef<FlatList<NearbyVendor>>(null);
  const headerHeight = useRef(0);
  const [isReading, setIsReading] = useState(false);
  const isListening = useScreenReader();
  const touch = useTouchHold();
  const [origin] = useHeld(liveOrigin, touch.isTouched);
  const [time] = useHeld(useShowTime(), touch.isTouched);
  const whereabouts = whereaboutsOf(useGuide(), origin.point);
  const { rows, isOutOfOrder, reorder, showMore } = useNearbyRows({
    from: origin.point,
    time,
    filters: filters.applied,
    holdsOrder: isReading || isListening,
  });
  useScrollToTop(list);

  const header = (
    <View
      style={styles.header}
      onLayout={({ nativeEvent }) => {
        headerHeight.current = nativeEvent.layout.height;
      }}
    >
      {whereabouts?.relation === "far" && (
        <View style={styles.gutter}>
          <Notice icon="map-search-outline" message={strings.farAdvice}>
            <Button size="small" label={strings.plan} onPress={onPlan} />
          </Notice>
        </View>
      )}
      <Essentials origin={origin} />
      <FilterStrip
        choices={filters.choices}
        choose={filters.choose}
        hasLook={filters.matchCounts !== undefined}
      />
    </View>
  );

  return (
    <View testID="near-me-list" style={styles.fill} {...touch.areaProps}>
      <WhereaboutsLine origin={origin} whereabouts={whereabouts} />
      {isOutOfOrder && (
        <Button
          icon="arrow-up"
          size="small"
          label={strings.showNearest}
          style={styles.showNearest}
          onPress={() => {
            reorder();
            list.current?.scrollToOffset({ offset: 0, animated: false });
          }}
        />
      )}
      {/* FlashList reuses its rows out of order, and screen readers follow the order of the views. */}
      <FlatList
        ref={list}
        data={rows}
        keyExtractor={({ vendor }) => vendor.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <NearbyRow
              row={item}
              precision={origin}
              matchCount={filters.matchCounts?.get(item.vendor.id) ?? 0}
              isVisited={filters.visitedIds.has(item.vendor.id)}
            />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoRows onClearFilters={filters.clear} />}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={3}
        scrollEventThrottle={50}
        onEndReached={showMore}
        onScroll={({ nativeEvent }) => {
          touch.onScroll();
          setIsReading(nativeEvent.contentOffset.y > headerHeight.current + READING_DEPTH);
        }}
        {...touch.dragProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: space.xs, paddingVertical: space.xs },
  gutter: { paddingHorizontal: GUTTER, paddingBottom: space.xs },
  row: { paddingHorizontal: GUTTER, paddingBottom: space.sm },
  // Room for the last row to scroll clear of the floating button.
  content: { paddingBottom: space.huge * 2 },
  showNearest: {
    position: "absolute",
    bottom: space.md,
    zIndex: 1,
    alignSelf: "center",
    boxShadow: shadow.raised,
  },
});

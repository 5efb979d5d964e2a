import type { SearchHit } from "@antique-show/shared/search";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, useState } from "react";
import { Platform } from "react-native";

import { contentStyles, ListGap } from "@/design-system";
import { ListingRow } from "@/shared/rows/ListingRow";

/** The list lays out every row that it is given, so it gets more only as the visitor scrolls. */
const ROWS_PER_PAGE = 40;

const idOf = ({ item, vendor }: SearchHit) => (item ?? vendor).id;

interface HitListProps {
  hits: SearchHit[];
}

export function HitList({ hits }: HitListProps) {
  const list = useRef<FlashListRef<SearchHit>>(null);
  const [grown, setGrown] = useState({ hits, rows: ROWS_PER_PAGE });
  const rows = grown.hits === hits ? grown.rows : ROWS_PER_PAGE;
  const shown = useMemo(() => hits.slice(0, rows), [hits, rows]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [hits]);
  return (
    <FlashList
      ref={list}
      data={shown}
      keyExtractor={idOf}
      renderItem={({ item: hit }) => <ListingRow id={idOf(hit)} testID={`result-${idOf(hit)}`} />}
      onEndReached={
        rows < hits.length ? () => setGrown({ hits, rows: rows + ROWS_PER_PAGE }) : undefined
      }
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ListGap}
      contentContainerStyle={contentStyles.list}
      keyboardShouldPersistTaps="handled"
      // A browser also reports the scroll back to the top, which would end the typing.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
    />
  );
}

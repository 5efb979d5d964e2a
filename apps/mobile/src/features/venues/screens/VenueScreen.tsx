import { compareBooths } from "@antique-show/shared/geo";
import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";

import { BackHeader, contentStyles, ListGap, Screen } from "@/design-system";
import type { ScreenProps } from "@/navigation/routes";
import { useGuide } from "@/shared/catalogue/useGuide";
import { ListingRow } from "@/shared/rows/ListingRow";
import { NoLongerListed } from "@/shared/rows/NoLongerListed";
import { SaveHeart } from "@/shared/saved/SaveHeart";

import { VenueSummary } from "../components/VenueSummary";
import { strings } from "../strings";

export function VenueScreen({ route }: ScreenProps<"Venue">) {
  const { id } = route.params;
  const guide = useGuide();
  const venue = guide.venueById.get(id);
  const vendors = useMemo(
    () => [...guide.vendorsAt(id)].sort((a, b) => compareBooths(a.booth, b.booth)),
    [guide, id]
  );
  if (!venue) {
    return <NoLongerListed title={strings.venue} />;
  }
  return (
    <Screen
      header={<BackHeader title={strings.venue} action={<SaveHeart id={id} name={venue.name} />} />}
    >
      <FlashList
        data={vendors}
        keyExtractor={(vendor) => vendor.id}
        renderItem={({ item }) => <ListingRow id={item.id} testID={`vendor-${item.id}`} />}
        contentContainerStyle={contentStyles.list}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={<VenueSummary venue={venue} />}
      />
    </Screen>
  );
}

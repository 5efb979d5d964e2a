import { useAppNavigation } from "@/navigation/routes";

import type { Listing } from "../catalogue/listing";

/** Opens a venue's screen, or a vendor's, at the piece if there is one. */
export function useOpenListing(): (listing: Listing) => void {
  const navigation = useAppNavigation();
  return ({ venue, vendor, item }) =>
    vendor
      ? navigation.navigate("Vendor", { id: vendor.id, ...(item && { item: item.id }) })
      : navigation.navigate("Venue", { id: venue.id });
}

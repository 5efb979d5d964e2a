import type { Guide } from "@antique-show/shared/guide";

import type { Listing } from "../catalogue/listing";

/** The catalogue's path of the picture that stands for a listing, or "". */
export function pictureOf(guide: Guide, { item, vendor }: Listing): string {
  if (item || !vendor) {
    return item?.photoUrl ?? "";
  }
  return (
    vendor.photoUrls[0] ?? guide.itemsOf(vendor.id).find(({ photoUrl }) => photoUrl)?.photoUrl ?? ""
  );
}

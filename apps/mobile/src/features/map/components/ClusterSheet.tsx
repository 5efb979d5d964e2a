import type { Place } from "@antique-show/shared/clusters";
import { compareBooths } from "@antique-show/shared/geo";
import { useState } from "react";

import { Button, LinkRow, Sheet } from "@/design-system";
import { useGuide } from "@/shared/catalogue/useGuide";
import { nameOf } from "@/shared/map/describePin";
import { KIND_ICONS } from "@/shared/map/kinds";
import { ListingRow } from "@/shared/rows/ListingRow";

import { strings } from "../strings";

/** A hall whose booths were never surveyed puts hundreds of vendors on one point. */
const PAGE = 20;

interface ClusterSheetProps {
  places: readonly Place[];
  onChooseEssential: (place: Place) => void;
  onClose: () => void;
}

/** Lists places that are too close together for pins of their own. */
export function ClusterSheet({ places, onChooseEssential, onClose }: ClusterSheetProps) {
  const { vendorById } = useGuide();
  const [shown, setShown] = useState(PAGE);
  const isVendor = ({ kind }: Place) => Number(kind === "vendor");
  const boothOf = ({ id }: Place) => vendorById.get(id)?.booth ?? null;
  const sorted = [...places].sort(
    (a, b) => isVendor(a) - isVendor(b) || compareBooths(boothOf(a), boothOf(b))
  );
  const more = Math.min(PAGE, places.length - shown);

  return (
    <Sheet title={strings.here(places.length)} onClose={onClose}>
      {sorted
        .slice(0, shown)
        .map((place) =>
          place.layer === "essentials" ? (
            <LinkRow
              key={place.id}
              icon={KIND_ICONS[place.kind]}
              title={nameOf(place)}
              onPress={() => onChooseEssential(place)}
            />
          ) : (
            <ListingRow key={place.id} id={place.id} />
          )
        )}
      {more > 0 && (
        <Button
          kind="tinted"
          label={strings.showMore(more)}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Sheet>
  );
}

import { legBetween, nearestEssential } from "@antique-show/shared/nearby";
import type { EssentialKind, Point } from "@antique-show/types";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, GUTTER, Row, space } from "@/design-system";
import { useOpenMap } from "@/navigation/routes";
import { useGuide } from "@/shared/catalogue/useGuide";
import { useParkingSpot } from "@/shared/parking/parkingSpot";
import { strings as parkingStrings } from "@/shared/parking/strings";
import { useParkingFlow } from "@/shared/parking/useParkingFlow";
import { ESSENTIAL_ICONS } from "@/shared/pictures/icons";
import { describeLeg } from "@/shared/position/describeLeg";
import { useLatestFix } from "@/shared/position/usePosition";
import { strings as sharedStrings } from "@/shared/strings";

import type { Origin } from "../hooks/useOrigin";
import { strings } from "../strings";
import { CarPanel } from "./CarPanel";
import { EssentialTile } from "./EssentialTile";
import { PlacePanel } from "./PlacePanel";

const KINDS = ["restroom", "atm", "food"] as const;

interface EssentialsProps {
  origin: Origin;
}

/** The nearest restroom, ATM and food, and her car. A tap opens one to walk by. */
export const Essentials = memo(function Essentials({ origin }: EssentialsProps) {
  const guide = useGuide();
  const spot = useParkingSpot();
  const parking = useParkingFlow();
  const openMap = useOpenMap();
  const [opened, setOpened] = useState<EssentialKind | "car">();
  const hasPanel = opened === "car" ? spot !== null : opened !== undefined;
  // Steps of 25 m are too coarse for the last few rows of a car park.
  const latest = useLatestFix({ enabled: hasPanel && !origin.isPlanning });

  const wordsTo = (place: Point) => describeLeg(legBetween(latest ?? origin.point, place), origin);
  const toggleProps = (tile: typeof opened) => ({
    isOpen: tile === opened,
    onPress: () => setOpened(tile === opened ? undefined : tile),
  });
  const nearest = KINDS.map((kind) => ({
    kind,
    place: nearestEssential(guide, origin.point, kind),
  }));
  const openedPlace = nearest.find(({ kind }) => kind === opened)?.place;

  return (
    <View style={styles.essentials}>
      <Row wrap style={styles.tiles}>
        {nearest.map(({ kind, place }) => (
          <EssentialTile
            key={kind}
            icon={ESSENTIAL_ICONS[kind]}
            name={sharedStrings.essentialKinds[kind]}
            detail={place ? wordsTo(place) : strings.noneListed}
            disabled={!place}
            {...toggleProps(kind)}
          />
        ))}
        <EssentialTile
          icon="car"
          name={parkingStrings.car.name}
          isBusy={parking.isSaving}
          {...(spot
            ? { detail: wordsTo(spot), ...toggleProps("car") }
            : {
                detail: strings.saveSpot,
                "aria-label": parkingStrings.saveHere,
                onPress() {
                  setOpened("car");
                  parking.save();
                },
              })}
        />
      </Row>
      {openedPlace && (
        <PlacePanel
          title={openedPlace.name ?? sharedStrings.essentialKinds[openedPlace.kind]}
          note={strings.nearestOfKind}
          words={wordsTo(openedPlace)}
        >
          <Button
            kind="tinted"
            size="small"
            icon="map-outline"
            label={strings.showOnMap}
            onPress={() => openMap({ to: openedPlace.id })}
          />
        </PlacePanel>
      )}
      {spot && opened === "car" && <CarPanel spot={spot} words={wordsTo(spot)} parking={parking} />}
      {parking.dialogs}
    </View>
  );
});

const styles = StyleSheet.create({
  essentials: { gap: space.sm, paddingHorizontal: GUTTER },
  tiles: { alignItems: "stretch", rowGap: space.sm },
});

import { contains, visibleBounds } from "@antique-show/shared/clusters";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";

import { Button, Notice, Screen, space, themedStyles } from "@/design-system";
import type { ScreenProps } from "@/navigation/routes";
import { framePoints } from "@/shared/map/framing";
import { MapView } from "@/shared/map/MapView";
import { useParkingSpot } from "@/shared/parking/parkingSpot";
import { useParkingFlow } from "@/shared/parking/useParkingFlow";
import { LocationPrompt } from "@/shared/position/LocationPrompt";
import { useLatestFix, usePosition } from "@/shared/position/usePosition";
import { useSavedIds } from "@/shared/saved/useSaved";

import { MapControls } from "../components/MapControls";
import { MapDock } from "../components/MapDock";
import { MapHeader } from "../components/MapHeader";
import { MapSheet, type Selection } from "../components/MapSheet";
import { ParkingButtons } from "../components/ParkingButtons";
import { RoutePanel } from "../components/RoutePanel";
import { frameCluster } from "../frameCluster";
import { useAimedCamera } from "../hooks/useAimedCamera";
import { CAR, useDestination } from "../hooks/useDestination";
import { useLocate } from "../hooks/useLocate";
import { type Chips, NO_CHIPS, useMapFilter } from "../hooks/useMapFilter";
import { usePins } from "../hooks/usePins";
import { useStableHandler } from "../hooks/useStableHandler";
import { TARGET, withLandmarks } from "../landmarks";
import { strings } from "../strings";

export function MapScreen({ navigation, route: { params } }: ScreenProps<"Map">) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { status, fix } = usePosition({ enabled: isFocused });
  const you = useLatestFix({ enabled: isFocused }) ?? fix;
  const spot = useParkingSpot();
  const parking = useParkingFlow();
  const savedIds = useSavedIds();

  const to = params?.to;
  const target = useDestination(to ?? params?.focus, spot);
  const start = to ? you : null;
  const route = useMemo(
    () => (start && target ? ([start, target] as const) : undefined),
    [start, target]
  );
  const camera = useAimedCamera({ request: params, target, from: start });
  const locating = useLocate(you, camera);
  const { chips, places, choose } = useMapFilter(savedIds);
  const { pins, markers } = usePins(places, camera.viewport, savedIds);

  const [selection, setSelection] = useState<Selection>();
  useEffect(() => navigation.addListener("blur", () => setSelection(undefined)), [navigation]);

  function navigateTo(id: string | undefined) {
    setSelection(undefined);
    navigation.setParams({ to: id, focus: undefined });
  }

  function changeChips(next: Chips) {
    const shown = choose(next);
    const bounds = visibleBounds(camera.viewport);
    if (shown.length > 0 && !shown.some((place) => contains(bounds, place))) {
      camera.show(framePoints(shown));
    }
  }

  const pressMarker = useStableHandler((id: string) => {
    const pin = pins.find(({ lead }) => lead.id === id);
    const closer = pin && frameCluster(pin, camera.viewport);
    if (closer) {
      camera.show(closer);
    } else if (id === TARGET) {
      setSelection(target?.place && [target.place]);
    } else {
      setSelection(id === CAR ? CAR : pin?.places);
    }
  });

  return (
    <Screen header={<MapHeader chips={chips} onChange={changeChips} />}>
      <MapView
        camera={camera}
        markers={withLandmarks(markers, { you, car: spot, target: target?.place })}
        route={route}
        style={styles.map}
        onPressMarker={pressMarker}
      >
        <MapControls camera={camera} onLocate={locating.start} />
      </MapView>
      <MapDock>
        {places.length === 0 && (
          <Notice message={chips.savedOnly ? strings.nothingSaved : strings.nothingListed}>
            {(chips.savedOnly || chips.layers.length > 0) && (
              <Button
                size="small"
                label={strings.clearFilters}
                onPress={() => changeChips(NO_CHIPS)}
              />
            )}
          </Notice>
        )}
        {to && (
          <RoutePanel
            to={to}
            destination={target}
            from={you}
            status={status}
            onEnd={() => navigateTo(undefined)}
          />
        )}
        {locating.isWaiting && !(to && target) && (
          <LocationPrompt compact status={status}>
            <Button kind="text" size="small" label={strings.notNow} onPress={locating.cancel} />
          </LocationPrompt>
        )}
        <ParkingButtons
          parking={parking}
          hasSpot={spot !== null}
          isGoingBack={to === CAR}
          onGoBack={() => navigateTo(CAR)}
        />
      </MapDock>
      {selection && (
        <MapSheet
          selection={selection}
          from={you}
          parking={parking}
          onSelect={setSelection}
          onNavigate={navigateTo}
        />
      )}
      {parking.dialogs}
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  map: { flex: 1, marginTop: space.xs, borderTopWidth: 1, borderTopColor: colours.border },
}));

import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import { Button, Chip, IconButton, Row, Screen, ScreenScroll, TabHeader } from "@/design-system";
import { useGuide } from "@/shared/catalogue/useGuide";
import { LocationPrompt } from "@/shared/position/LocationPrompt";

import { Compass } from "../components/Compass";
import { NearbyList } from "../components/NearbyList";
import { VenueSheet } from "../components/VenueSheet";
import { useFilters } from "../hooks/useFilters";
import { useOrigin } from "../hooks/useOrigin";
import { strings } from "../strings";

export function NearMeScreen() {
  const { venueById } = useGuide();
  const isFocused = useIsFocused();
  const [startId, setStartId] = useState<string>();
  const [isChoosingStart, setIsChoosingStart] = useState(false);
  const start = startId === undefined ? undefined : venueById.get(startId);
  const { origin, status } = useOrigin(start, isFocused);
  const filters = useFilters();
  const chooseStart = () => setIsChoosingStart(true);

  const actions = origin && (
    <Row gap="xs">
      {start && (
        <IconButton
          icon="crosshairs-gps"
          ink="brand"
          label={strings.myLocation}
          onPress={() => setStartId(undefined)}
        />
      )}
      <Chip
        tinted
        icon="map-search-outline"
        label={start ? strings.changeStart : strings.planShort}
        onPress={chooseStart}
      />
    </Row>
  );

  return (
    <Screen header={<TabHeader title={strings.title} action={actions} />}>
      {origin ? (
        <Compass enabled={isFocused && !start}>
          <NearbyList key={start?.id} origin={origin} filters={filters} onPlan={chooseStart} />
        </Compass>
      ) : (
        <ScreenScroll>
          <LocationPrompt status={status}>
            <Button kind="text" label={strings.plan} onPress={chooseStart} />
          </LocationPrompt>
        </ScreenScroll>
      )}
      {isChoosingStart && (
        <VenueSheet
          chosenId={start?.id}
          onChoose={setStartId}
          onClose={() => setIsChoosingStart(false)}
        />
      )}
    </Screen>
  );
}

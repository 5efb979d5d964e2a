import { useState } from "react";

import { BackHeader, EmptyState, IconButton, Screen, ScreenScroll } from "@/design-system";
import type { ScreenProps } from "@/navigation/routes";

import { Matches } from "../components/Matches";
import { NoOutfit } from "../components/NoOutfit";
import { useLook } from "../hooks/useLook";
import { strings } from "../strings";

export function ResultsScreen({ navigation, route }: ScreenProps<"Results">) {
  const open = useLook(route.params.id);
  const [insisted, setInsisted] = useState(false);
  if (!open) {
    return (
      <Screen header={<BackHeader title={strings.results.title} />}>
        {open === null && (
          <ScreenScroll>
            <EmptyState
              icon="image-off-outline"
              title={strings.results.gone}
              message={strings.results.goneWhy}
            />
          </ScreenScroll>
        )}
      </Screen>
    );
  }
  const { mode } = open.look;
  const retake = () => navigation.replace("PhotoPicker", { mode });
  const action = <IconButton icon="camera-outline" label={strings.newPhoto} onPress={retake} />;
  // Tags read from no outfit mean nothing. In a dark or blurred photo, one may only be hard to see.
  const hasNoOutfit = open.advice?.join() === "no-outfit";
  return (
    <Screen header={<BackHeader title={strings.modes[mode].name} action={action} />}>
      {hasNoOutfit && !insisted ? (
        <NoOutfit onRetake={retake} onInsist={() => setInsisted(true)} />
      ) : (
        <Matches key={open.id} open={open} onRetake={retake} />
      )}
    </Screen>
  );
}

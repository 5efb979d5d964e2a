import { BackHeader, EmptyState, IconButton, Screen, ScreenScroll } from "@/design-system";
import type { ScreenProps } from "@/navigation/routes";

import { Matches } from "../components/Matches";
import { useLook } from "../hooks/useLook";
import { strings } from "../strings";

export function ResultsScreen({ navigation, route }: ScreenProps<"Results">) {
  const open = useLook(route.params.id);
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
  return (
    <Screen header={<BackHeader title={strings.modes[mode].name} action={action} />}>
      <Matches key={open.id} open={open} onRetake={retake} />
    </Screen>
  );
}

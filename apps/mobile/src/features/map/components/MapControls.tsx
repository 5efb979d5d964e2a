import { MAX_ZOOM, MIN_ZOOM } from "@antique-show/shared/clusters";
import { View } from "react-native";

import { IconButton, radius, shadow, space, themedStyles } from "@/design-system";
import { useGuide } from "@/shared/catalogue/useGuide";
import { frameShow } from "@/shared/map/framing";
import type { MapCamera } from "@/shared/map/useMapCamera";

import { strings } from "../strings";

/** Below this height there is no room for the zoom buttons. */
const SHORT_MAP = 230;

interface MapControlsProps {
  camera: MapCamera;
  onLocate: () => void;
}

export function MapControls({ camera, onLocate }: MapControlsProps) {
  const styles = useStyles();
  const guide = useGuide();
  const { centre, zoom, height } = camera.viewport;
  const zoomBy = (step: number) => camera.show({ points: [centre], closestZoom: zoom + step });
  return (
    <View style={styles.controls}>
      {height >= SHORT_MAP && (
        <View style={styles.group}>
          <IconButton
            icon="plus"
            label={strings.zoomIn}
            disabled={zoom >= MAX_ZOOM}
            onPress={() => zoomBy(1)}
          />
          <IconButton
            icon="minus"
            label={strings.zoomOut}
            disabled={zoom <= MIN_ZOOM}
            onPress={() => zoomBy(-1)}
          />
        </View>
      )}
      <View style={styles.group}>
        <IconButton
          icon="arrow-expand-all"
          label={strings.wholeShow}
          onPress={() => camera.show(frameShow(guide))}
        />
        <IconButton icon="crosshairs-gps" label={strings.locate} onPress={onLocate} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  // High enough to leave the provider's legal link in view.
  controls: { position: "absolute", right: space.md, bottom: space.huge, gap: space.sm },

  group: {
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: shadow.raised,
  },
}));

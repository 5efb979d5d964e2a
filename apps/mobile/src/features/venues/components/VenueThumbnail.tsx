import type { Venue } from "@antique-show/types";
import { StyleSheet, View } from "react-native";

import { Icon, radius, shadow, space, themedStyles, Touchable } from "@/design-system";
import { useOpenMap } from "@/navigation/routes";
import { useGuide } from "@/shared/catalogue/useGuide";
import { framePlace } from "@/shared/map/framing";
import { MapView } from "@/shared/map/MapView";
import { useMapCamera } from "@/shared/map/useMapCamera";

import { strings } from "../strings";

interface VenueThumbnailProps {
  venue: Venue;
}

export function VenueThumbnail({ venue }: VenueThumbnailProps) {
  const styles = useStyles();
  const guide = useGuide();
  const openMap = useOpenMap();
  const camera = useMapCamera(() => framePlace(guide, venue));
  const { id, name, lat, lon, category } = venue;
  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.still}>
        <MapView
          camera={camera}
          markers={[{ id, lat, lon, label: name, look: { shape: "flag", kind: category } }]}
          style={styles.map}
        />
      </View>
      <Touchable
        aria-label={strings.showOnMap}
        style={StyleSheet.absoluteFill}
        onPress={() => openMap({ focus: id })}
      >
        <View style={styles.hint}>
          <Icon name="arrow-expand" size={18} ink="main" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    overflow: "hidden",
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colours.border,
  },
  still: { pointerEvents: "none" },
  map: { height: 180 },
  hint: {
    alignSelf: "flex-end",
    margin: space.sm,
    padding: space.sm,
    borderRadius: radius.full,
    backgroundColor: colours.surface,
    boxShadow: shadow.card,
  },
}));

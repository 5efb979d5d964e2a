import { View } from "react-native";

import { radius, space, Text, themedStyles, useIsCramped } from "@/design-system";
import type { LegWords } from "@/shared/position/describeLeg";

import { Direction } from "./Direction";

interface SignpostProps {
  words: LegWords;
}

/** How far, which way and how long. Its width is steady, so new figures never rewrap a row. */
export function Signpost({ words: { distance, way } }: SignpostProps) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <View style={[styles.signpost, isCramped ? styles.across : styles.down]}>
      <View style={[styles.pill, !way && styles.arrived]}>
        <Text variant={way ? "figure" : "label"} ink="onFill" centred>
          {distance}
        </Text>
      </View>
      {way && (
        <View style={[styles.way, isCramped && styles.inLine]}>
          <Direction bearing={way.bearing} size="large" />
          <Text variant="caption" ink="soft">
            {way.walk}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  signpost: { gap: space.xs },
  // Tall enough for an arrow, so that arriving, or a compass that comes and goes, moves nothing.
  down: { minWidth: 84, minHeight: 76 },
  across: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.md },
  pill: {
    minHeight: 28,
    justifyContent: "center",
    paddingHorizontal: space.xs + space.xxs,
    borderRadius: radius.lg,
    backgroundColor: colours.brandFill,
  },
  arrived: { backgroundColor: colours.accentFill },
  way: { alignItems: "center" },
  inLine: { flexDirection: "row", gap: space.sm },
}));

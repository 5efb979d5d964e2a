import { View } from "react-native";

import { Icon, radius, space, Text, themedStyles, TOUCH_TARGET, useColours } from "@/design-system";

import { fillOf, KIND_ICONS } from "./kinds";
import { boxOf, type Caption, type MarkerLook } from "./marker";

const DISC = 40;
const SMALL_DISC = 34;
const BADGE = 18;
/** Badges sit on the disc's rim, inside the box: Android crops a marker to it. */
const BADGE_CORNERS = [
  { top: 0, right: 0 },
  { top: 0, left: 0 },
  { bottom: 0, right: 0 },
];

interface MarkerFaceProps {
  look: MarkerLook;
}

/** How a marker is drawn on every kind of map. Like the map's own labels, it keeps its size. */
export function MarkerFace({ look }: MarkerFaceProps) {
  const styles = useStyles();
  const colours = useColours();
  const { width, height } = boxOf(look);
  if (look.shape === "dot") {
    return (
      <View collapsable={false} style={[styles.centred, { width, height }]}>
        <View style={styles.halo} />
        <View style={styles.dot} />
      </View>
    );
  }
  const fill = { backgroundColor: fillOf(look.kind, colours) };
  if (look.shape === "flag") {
    return (
      <View collapsable={false} style={[styles.flag, { width, height }]}>
        <View style={[styles.tip, fill]} />
        <View style={[styles.centred, styles.disc, styles.head, fill]}>
          <Icon name={KIND_ICONS[look.kind]} ink="onFill" />
        </View>
      </View>
    );
  }
  const isVendor = look.shape === "pin" && look.kind === "vendor";
  return (
    <View
      collapsable={false}
      style={[styles.row, look.caption?.side === "left" && styles.reversed, { width, height }]}
    >
      <View style={[styles.centred, styles.target]}>
        {look.shape === "cluster" ? (
          <>
            <View style={[styles.centred, styles.disc, fill]}>
              <Text
                variant={look.count < 1000 ? "pin" : "tab"}
                ink="onFill"
                allowFontScaling={false}
              >
                {look.count}
              </Text>
            </View>
            {look.badges.map((kind, place) => (
              <View key={kind} style={[styles.centred, styles.badge, BADGE_CORNERS[place]]}>
                <Icon name={KIND_ICONS[kind]} size={13} ink="success" />
              </View>
            ))}
          </>
        ) : (
          <>
            <View
              style={[styles.centred, styles.disc, styles.small, isVendor ? styles.hollow : fill]}
            >
              <Icon name={KIND_ICONS[look.kind]} size={18} ink={isVendor ? "brand" : "onFill"} />
            </View>
            {look.isSaved && (
              <View style={[styles.centred, styles.badge, BADGE_CORNERS[0]]}>
                <Icon name="heart" size={12} ink="heart" />
              </View>
            )}
          </>
        )}
      </View>
      {look.caption && <CaptionText {...look.caption} />}
    </View>
  );
}

function CaptionText({ text, side }: Caption) {
  const styles = useStyles();
  return (
    <Text
      variant="tab"
      allowFontScaling={false}
      numberOfLines={2}
      style={[styles.caption, side === "left" && styles.ranged]}
    >
      {text}
    </Text>
  );
}

const useStyles = themedStyles((colours) => ({
  centred: { alignItems: "center", justifyContent: "center" },
  row: { flexDirection: "row", alignItems: "center" },
  reversed: { flexDirection: "row-reverse" },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colours.surface,
  },
  small: { width: SMALL_DISC, height: SMALL_DISC },
  hollow: { borderColor: colours.brandFill, backgroundColor: colours.surface },
  badge: {
    position: "absolute",
    width: BADGE,
    height: BADGE,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  caption: {
    flex: 1,
    paddingHorizontal: space.xxs,
    textShadowColor: colours.page,
    textShadowRadius: 3,
  },
  ranged: { textAlign: "right" },
  flag: { alignItems: "center" },
  head: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  tip: {
    position: "absolute",
    bottom: 4,
    width: 18,
    height: 18,
    borderRadius: 2,
    transform: [{ rotate: "45deg" }],
  },
  halo: {
    position: "absolute",
    inset: 0,
    borderRadius: radius.full,
    backgroundColor: colours.position,
    opacity: 0.25,
  },
  dot: {
    width: BADGE,
    height: BADGE,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colours.onGradient,
    backgroundColor: colours.position,
  },
}));

import { View } from "react-native";

import { Icon, radius, space, Text, themedStyles, TOUCH_TARGET, useColours } from "@/design-system";

import { fillOf, KIND_ICONS } from "./kinds";
import { boxOf, type Caption, type ClusterLook, type MarkerLook, type PinLook } from "./marker";

const DISC = 40;
const SMALL_DISC = 34;
const BADGE = 18;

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
  if (look.shape === "flag") {
    const fill = { backgroundColor: fillOf(look.kind, colours) };
    return (
      <View collapsable={false} style={[styles.flag, { width, height }]}>
        <View style={[styles.drop, fill]} />
        <View style={[styles.centred, styles.target]}>
          <Icon name={KIND_ICONS[look.kind]} size={20} ink="onFill" />
        </View>
      </View>
    );
  }
  return (
    <View
      collapsable={false}
      style={[styles.row, look.caption?.side === "left" && styles.reversed, { width, height }]}
    >
      <View style={[styles.centred, styles.target]}>
        {look.shape === "cluster" ? <ClusterDisc {...look} /> : <PlaceDisc {...look} />}
      </View>
      {look.caption && <CaptionText {...look.caption} />}
    </View>
  );
}

function ClusterDisc({ kind, count, badges }: ClusterLook) {
  const styles = useStyles();
  const fill = { backgroundColor: fillOf(kind, useColours()) };
  return (
    <View style={[styles.centred, styles.disc, badges.length > 0 && styles.tile, fill]}>
      <Text variant={count < 1000 ? "pin" : "tab"} ink="onFill" allowFontScaling={false}>
        {count}
      </Text>
      <View style={styles.badges}>
        {badges.map((badge) => (
          <Icon key={badge} name={KIND_ICONS[badge]} size={12} ink="onFill" />
        ))}
      </View>
    </View>
  );
}

/** Booths are hollow, so that their venue stands out among them. */
function PlaceDisc({ kind, isSaved }: PinLook) {
  const styles = useStyles();
  const fill = { backgroundColor: fillOf(kind, useColours()) };
  const isBooth = kind === "vendor";
  return (
    <>
      <View style={[styles.centred, styles.disc, styles.small, isBooth ? styles.hollow : fill]}>
        <Icon name={KIND_ICONS[kind]} size={18} ink={isBooth ? "brand" : "onFill"} />
      </View>
      {isSaved && (
        <View style={[styles.centred, styles.badge]}>
          <Icon name="heart" size={12} ink="heart" />
        </View>
      )}
    </>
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
  tile: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.md, borderWidth: 0 },
  badges: { flexDirection: "row", gap: 1 },
  badge: {
    position: "absolute",
    top: 0,
    right: 0,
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
  // A square with one sharp corner, turned to point down.
  drop: {
    position: "absolute",
    top: (TOUCH_TARGET - DISC) / 2,
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    borderBottomRightRadius: 2,
    borderWidth: 2,
    borderColor: colours.surface,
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

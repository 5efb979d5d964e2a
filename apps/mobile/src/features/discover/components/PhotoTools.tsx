import type { PhotoMode } from "@antique-show/types";
import { View } from "react-native";

import {
  Badge,
  type Gradient,
  IconDisc,
  type IconName,
  radius,
  shadow,
  space,
  Text,
  themedStyles,
  Touchable,
  useIsCramped,
} from "@/design-system";
import { useFlag } from "@/services/flags/flag";
import { useServices } from "@/services/services";
import { strings as shared } from "@/shared/strings";

import { strings } from "../strings";
import { StyleSamples } from "./StyleSamples";

const LOOKS: Record<PhotoMode, { icon: IconName; gradient: Gradient }> = {
  style: { icon: "necklace", gradient: "brand" },
  visual: { icon: "image-search-outline", gradient: "warm" },
  room: { icon: "sofa-outline", gradient: "cool" },
};

interface PhotoToolsProps {
  onOpen: (mode: PhotoMode) => void;
}

export function PhotoTools({ onOpen }: PhotoToolsProps) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <View style={styles.tools}>
      <Tool mode="style" featured onOpen={onOpen} />
      <View style={[styles.tools, !isCramped && styles.sideBySide]}>
        <Tool mode="visual" onOpen={onOpen} />
        <Tool mode="room" onOpen={onOpen} />
      </View>
    </View>
  );
}

interface ToolProps extends PhotoToolsProps {
  mode: PhotoMode;
  featured?: boolean;
}

function Tool({ mode, featured, onOpen }: ToolProps) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const isOnline = useFlag(useServices().online);
  const { title, caption } = strings.tools[mode];
  const isWide = featured && !isCramped;
  return (
    <View style={[styles.tile, featured ? styles.featured : !isCramped && styles.fill]}>
      <Touchable
        aria-label={title}
        accessibilityHint={isOnline ? caption : shared.needsConnection}
        disabled={!isOnline}
        style={styles.content}
        onPress={() => onOpen(mode)}
      >
        <View style={[styles.tools, isWide && styles.wide]}>
          <IconDisc {...LOOKS[mode]} />
          <View style={[styles.words, isWide && styles.fill]}>
            <Text variant={featured ? "heading" : "subheading"}>{title}</Text>
            <Text variant="caption" ink="soft">
              {caption}
            </Text>
          </View>
        </View>
        {featured && <StyleSamples />}
      </Touchable>
      {!isOnline && (
        <View style={styles.offline}>
          <Badge tone="warning" icon="cloud-off-outline" label={shared.needsConnection} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  tools: { gap: space.md },
  sideBySide: { flexDirection: "row" },
  fill: { flex: 1 },
  tile: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: shadow.card,
  },
  featured: { backgroundColor: colours.tones.brand.tint, borderColor: colours.tones.brand.tint },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  wide: { flexDirection: "row", alignItems: "center" },
  words: { gap: space.xxs },
  offline: { paddingHorizontal: space.md, paddingBottom: space.md },
}));

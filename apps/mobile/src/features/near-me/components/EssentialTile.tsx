import { ActivityIndicator } from "react-native";

import {
  Icon,
  type IconName,
  radius,
  Row,
  space,
  Text,
  themedStyles,
  Touchable,
  type TouchableProps,
  useColours,
  useIsCramped,
} from "@/design-system";
import type { LegWords } from "@/shared/position/describeLeg";

import { Direction } from "./Direction";

interface EssentialTileProps extends Pick<TouchableProps, "aria-label" | "onPress" | "disabled"> {
  icon: IconName;
  name: string;
  /** The way there, or a few words in its place. */
  detail: LegWords | string;
  isOpen?: boolean;
  isBusy?: boolean;
}

export function EssentialTile({
  icon,
  name,
  detail,
  isOpen,
  isBusy,
  ...props
}: EssentialTileProps) {
  const styles = useStyles();
  const { brand } = useColours();
  const isCramped = useIsCramped();
  const words: LegWords =
    typeof detail === "string" ? { distance: detail, spoken: detail } : detail;
  return (
    <Touchable
      aria-label={`${name}, ${words.spoken}`}
      aria-expanded={isOpen}
      aria-busy={isBusy}
      pressedScale={0.96}
      {...props}
      style={[styles.tile, isCramped && styles.wide, isOpen && styles.open]}
    >
      <Row gap="xs">
        {isBusy ? (
          <ActivityIndicator aria-hidden color={brand} />
        ) : (
          <Icon name={icon} size={20} ink="brand" />
        )}
        {words.way && <Direction bearing={words.way.bearing} size="small" />}
      </Row>
      <Text variant="caption" ink="soft" centred>
        {name}
      </Text>
      <Text variant="label" centred>
        {words.distance}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: "center",
    paddingVertical: space.xs + space.xxs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  wide: { flexBasis: "40%" },
  open: { borderColor: colours.brandFill, backgroundColor: colours.tones.brand.tint },
}));

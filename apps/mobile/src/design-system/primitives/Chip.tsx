import { View } from "react-native";

import { radius, space, TOUCH_TARGET } from "../theme/metrics";
import { themedStyles } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Swatch } from "./Swatch";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children" | "style"> {
  label: string;
  /** Leave it out for a chip that acts and has no state. */
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  swatch?: string;
  /** The peach look of a suggestion. */
  tinted?: boolean;
}

/** The pill is 36 high, inside a full-size touch target. */
export function Chip({ label, selected, icon, trailingIcon, swatch, tinted, ...props }: ChipProps) {
  const styles = useStyles();
  const restingInk = tinted ? "brand" : "soft";
  const ink = selected ? "onFill" : restingInk;
  return (
    <Touchable
      aria-label={label}
      // Phones announce the first and browsers the second.
      accessibilityState={{ selected }}
      aria-pressed={selected}
      pressedScale={0.96}
      {...props}
      style={styles.target}
    >
      <View style={[styles.pill, tinted && styles.tinted, selected && styles.selected]}>
        {swatch && <Swatch colour={swatch} />}
        {icon && <Icon name={icon} size={16} ink={ink} />}
        <Text variant="label" ink={ink}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} ink={ink} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: "100%", paddingVertical: space.xs },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: TOUCH_TARGET,
    minHeight: 36,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  tinted: { backgroundColor: colours.tones.brand.tint, borderColor: colours.tones.brand.tint },
  selected: { backgroundColor: colours.brandFill, borderColor: colours.brandFill },
}));

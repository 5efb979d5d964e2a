import { ActivityIndicator } from "react-native";

import { type Ink, inkColour } from "../theme/ink";
import { radius, space, TOUCH_TARGET } from "../theme/metrics";
import { themedStyles, useColours } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const INKS = {
  filled: "onFill",
  danger: "onFill",
  outlined: "brand",
  tinted: "brand",
  grey: "main",
  text: "brand",
} as const satisfies Record<string, Ink>;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  kind?: keyof typeof INKS;
  size?: "regular" | "small";
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  kind = "filled",
  size = "regular",
  icon,
  busy = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const colours = useColours();
  const ink = INKS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      pressedScale={0.96}
      {...props}
      disabled={busy || disabled}
      style={[styles.button, styles[size], styles[kind], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkColour(colours, ink)} />
      ) : (
        icon && <Icon name={icon} ink={ink} size={size === "small" ? 18 : 20} />
      )}
      <Text variant={size === "small" ? "label" : "subheading"} ink={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  regular: { minHeight: 52, paddingHorizontal: space.lg },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  filled: { backgroundColor: colours.brandFill },
  danger: { backgroundColor: colours.dangerFill },
  outlined: { borderWidth: 1.5, borderColor: colours.brandFill },
  tinted: { backgroundColor: colours.tones.brand.tint },
  grey: { backgroundColor: colours.tones.neutral.tint },
  text: {},
}));

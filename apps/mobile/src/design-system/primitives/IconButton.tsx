import type { Ink } from "../theme/ink";
import { radius, TOUCH_TARGET } from "../theme/metrics";
import { themedStyles } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
  kind?: "plain" | "grey" | "filled";
  ink?: Ink;
}

export function IconButton({
  icon,
  label,
  kind = "plain",
  ink = kind === "filled" ? "onFill" : "main",
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      pressedScale={0.9}
      {...props}
      style={[styles.button, styles[kind], style]}
    >
      <Icon name={icon} size={24} ink={ink} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  plain: {},
  grey: { backgroundColor: colours.tones.neutral.tint },
  filled: { backgroundColor: colours.brandFill },
}));

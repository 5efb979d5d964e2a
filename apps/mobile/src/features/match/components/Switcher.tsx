import { View } from "react-native";

import { radius, space, Text, themedStyles, TOUCH_TARGET, Touchable } from "@/design-system";

interface SwitcherProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A segmented control: one of a few options, all in view. */
export function Switcher<Value>({ label, options, value, onChange }: SwitcherProps<Value>) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.switcher}>
      <View style={styles.track} />
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            aria-label={option.label}
            accessibilityState={{ selected }}
            aria-pressed={selected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text variant="badge" ink={selected ? "onFill" : "accent"}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  switcher: { flexDirection: "row" },
  track: {
    position: "absolute",
    inset: 0,
    marginVertical: space.xs,
    borderRadius: radius.xl,
    backgroundColor: colours.tones.accent.tint,
  },
  target: { minHeight: TOUCH_TARGET, paddingVertical: space.xs },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 10,
    borderRadius: radius.xl,
  },
  selected: { backgroundColor: colours.accentFill },
}));

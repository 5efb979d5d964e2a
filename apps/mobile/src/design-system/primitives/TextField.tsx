import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { radius, space } from "../theme/metrics";
import { typography } from "../theme/typography";
import { themedStyles, useColours } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where the place makes it plain. */
  hideLabel?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  icon,
  trailing,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  const footnote = error ?? hint;
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.box, focused && styles.focused, error ? styles.invalid : null]}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colours.textSoft}
          cursorColor={colours.brand}
          textAlignVertical={props.multiline ? "top" : "center"}
          {...props}
          style={[styles.input, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {footnote ? (
        <Text variant="caption" ink={error ? "danger" : "soft"} role={error ? "alert" : undefined}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.brandFill, boxShadow: `0 0 0 1px ${colours.brandFill}` },
  invalid: { borderColor: colours.dangerFill },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    color: colours.text,
    // The box shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));

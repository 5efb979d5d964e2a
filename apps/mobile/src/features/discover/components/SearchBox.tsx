import { Icon, radius, space, Text, themedStyles, Touchable } from "@/design-system";

import { strings } from "../strings";

interface SearchBoxProps {
  onPress: () => void;
}

/** Opens the search screen, whose own field takes the keyboard. */
export function SearchBox({ onPress }: SearchBoxProps) {
  return (
    <Touchable aria-label={strings.search} style={useStyles().box} onPress={onPress}>
      <Icon name="magnify" />
      <Text variant="input" ink="soft">
        {strings.search}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
}));

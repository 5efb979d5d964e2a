import {
  type Choices,
  isMetal,
  type Look,
  METALS,
  OCCASIONS,
  type Revision,
} from "@antique-show/shared/pairing";
import { tagLabel } from "@antique-show/shared/words";
import { StyleSheet, View } from "react-native";

import { ChipStrip, GUTTER, space, Text } from "@/design-system";

import { strings } from "../strings";
import { MenuChip } from "./MenuChip";
import { Switcher } from "./Switcher";

const words = strings.choices;
const COLOUR_OPTIONS = [
  { value: false, label: words.match },
  { value: true, label: words.contrast },
];
const METAL_OPTIONS = METALS.map((value) => ({ value, label: tagLabel(value) }));
const OCCASION_OPTIONS = OCCASIONS.map((value) => ({ value, label: words.occasions[value] }));

interface LookingForProps {
  look: Look;
  onRevise: (revision: Revision) => void;
}

/** The query in words and, for an outfit, the choices that steer it. */
export function LookingFor({ look: { mode, query, choices }, onRevise }: LookingForProps) {
  const choose = (choice: Choices) => onRevise({ choices: { ...choices, ...choice } });
  return (
    <View style={styles.section}>
      <Text ink="soft" style={styles.sentence}>
        <Text variant="label">{strings.lookingFor}</Text> {strings.describeQuery(query)}
      </Text>
      {mode === "style" && (
        <ChipStrip>
          <Switcher
            label={words.colours}
            options={COLOUR_OPTIONS}
            value={choices.contrast ?? false}
            onChange={(contrast) => choose({ contrast })}
          />
          <Switcher
            label={words.metal}
            options={METAL_OPTIONS}
            value={query.colours.find(isMetal)}
            onChange={(metal) => choose({ metal })}
          />
          <MenuChip
            label={words.occasion}
            title={words.occasion}
            anyLabel={words.anyOccasion}
            options={OCCASION_OPTIONS}
            value={choices.occasion}
            onChange={(occasion) => choose({ occasion })}
          />
        </ChipStrip>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xxs },
  sentence: { paddingHorizontal: GUTTER },
});

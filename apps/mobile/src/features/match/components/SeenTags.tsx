import { correctTag, type Look, type Revision } from "@antique-show/shared/pairing";
import { type Colour, SWATCHES } from "@antique-show/types";
import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { View } from "react-native";

import { IconButton, radius, Row, space, Text, themedStyles, useColours } from "@/design-system";

import { strings } from "../strings";
import { TagChip } from "./TagChip";
import { TAG_FIELDS, TagSheet, type TagTarget } from "./TagSheet";

/** As a hex alpha: faint enough that text reads on a wash of any colour, light or dark. */
const WASH = "22";

/** The photo's colours, fading into the app's own when there is only one. */
function washOf(colours: readonly Colour[], brand: string): [string, string] {
  const [first = brand, second = brand] = colours.map((colour) => SWATCHES[colour]);
  return [first + WASH, second + WASH];
}

interface SeenTagsProps {
  look: Look;
  onRevise: (revision: Revision) => void;
}

/** What the photo showed. Each tag opens the words that could replace it. */
export function SeenTags({ look, onRevise }: SeenTagsProps) {
  const styles = useStyles();
  const [target, setTarget] = useState<TagTarget>();
  return (
    <LinearGradient
      colors={washOf(look.seen.colours, useColours().brand)}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Row spread>
        <View style={styles.verdict}>
          <Text variant="title" role="heading" aria-level={2}>
            {strings.lookName(look)}
          </Text>
          <Text variant="caption" ink="soft">
            {strings.tags.hint}
          </Text>
        </View>
        <IconButton
          icon="plus"
          label={strings.tags.add}
          style={styles.add}
          onPress={() => setTarget({})}
        />
      </Row>
      <View style={styles.chips}>
        {TAG_FIELDS.flatMap((field) =>
          look.seen[field].map((tag) => (
            <TagChip
              key={`${field} ${tag}`}
              field={field}
              tag={tag}
              accessibilityHint={strings.tags.change[field]}
              onPress={() => setTarget({ field, from: tag })}
            />
          ))
        )}
      </View>
      {target && (
        <TagSheet
          look={look}
          target={target}
          onClose={() => setTarget(undefined)}
          onCorrect={(correction) => {
            setTarget(undefined);
            onRevise(correctTag(look, correction));
          }}
        />
      )}
    </LinearGradient>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    gap: space.xs,
    padding: space.md,
    paddingBottom: space.sm,
    borderRadius: radius.xl,
    backgroundColor: colours.surface,
  },
  verdict: { flex: 1, paddingLeft: space.xs },
  add: { backgroundColor: colours.surface },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
}));

import { correctTag, type Look, type Revision } from "@antique-show/shared/pairing";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton, Row, space, Text } from "@/design-system";

import { strings } from "../strings";
import { TagChip } from "./TagChip";
import { TAG_FIELDS, TagSheet, type TagTarget } from "./TagSheet";

interface SeenTagsProps {
  look: Look;
  onRevise: (revision: Revision) => void;
}

/** What the photo showed. Each tag opens the words that could replace it. */
export function SeenTags({ look, onRevise }: SeenTagsProps) {
  const [target, setTarget] = useState<TagTarget>();
  return (
    <View style={styles.seen}>
      <Row spread wrap>
        <Text variant="heading" role="heading" aria-level={2}>
          {strings.modes[look.mode].subject}
        </Text>
        <Text variant="caption" ink="soft">
          {strings.tags.hint}
        </Text>
      </Row>
      <View style={styles.groups}>
        {TAG_FIELDS.filter((field) => look.seen[field].length > 0).map((field) => (
          <View key={field} style={styles.group}>
            <Text variant="caption" ink="soft">
              {strings.tags.fields[field]}
            </Text>
            <View style={styles.chips}>
              {look.seen[field].map((tag) => (
                <TagChip
                  key={tag}
                  field={field}
                  tag={tag}
                  accessibilityHint={strings.tags.change(tag)}
                  onPress={() => setTarget({ field, from: tag })}
                />
              ))}
            </View>
          </View>
        ))}
        <IconButton
          icon="plus"
          ink="brand"
          label={strings.tags.add}
          onPress={() => setTarget({})}
        />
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
    </View>
  );
}

const styles = StyleSheet.create({
  seen: { gap: space.xs },
  groups: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", columnGap: space.md },
  group: { maxWidth: "100%" },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xs },
});

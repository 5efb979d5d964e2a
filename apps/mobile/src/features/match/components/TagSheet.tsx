import { CATEGORIES_OF_MODE } from "@antique-show/shared/matching";
import type { Correction, Look } from "@antique-show/shared/pairing";
import { CATEGORIES, COLOURS, MATERIALS, STYLES, type Tags } from "@antique-show/types";
import { View } from "react-native";

import { Button, Row, Sheet, Text } from "@/design-system";

import { strings } from "../strings";
import { TagChip } from "./TagChip";

export const TAG_FIELDS = ["style", "colours", "materials", "categories"] as const;

/** The tag to change, or with no `field` a tag to add. */
export type TagTarget = Partial<Pick<Correction, "field" | "from">>;

interface TagSheetProps {
  look: Look;
  target: TagTarget;
  onCorrect: (correction: Correction) => void;
  onClose: () => void;
}

export function TagSheet({ look, target, onCorrect, onClose }: TagSheetProps) {
  const { field: only, from } = target;
  const options: Record<keyof Tags, readonly string[]> = {
    style: [...STYLES].sort(),
    colours: COLOURS,
    materials: [...MATERIALS].sort(),
    categories: look.mode === "room" ? CATEGORIES_OF_MODE.room : CATEGORIES,
  };
  return (
    <Sheet title={only ? strings.tags.change[only] : strings.tags.add} onClose={onClose}>
      {(only ? [only] : TAG_FIELDS).map((field) => (
        <View key={field}>
          {!only && (
            <Text variant="overline" ink="soft">
              {strings.tags.fields[field]}
            </Text>
          )}
          <Row wrap>
            {options[field].map((tag) => (
              <TagChip
                key={tag}
                field={field}
                tag={tag}
                selected={tag === from}
                onPress={() => onCorrect({ field, from, to: tag })}
              />
            ))}
          </Row>
        </View>
      ))}
      {only && from && (
        <Button
          kind="grey"
          label={strings.tags.remove(from)}
          onPress={() => onCorrect({ field: only, from })}
        />
      )}
    </Sheet>
  );
}

import { useState } from "react";
import { StyleSheet } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import { Button, IconButton, Sheet } from "@/design-system";

import { strings } from "../strings";

const HOLD_MS = 150;

interface MoveHandleProps {
  name: string;
  index: number;
  count: number;
  onMove: (to: number) => void;
}

/** Drags its row when held. A tap or a screen reader's actions move it without dragging. */
export function MoveHandle({ name, index, count, onMove }: MoveHandleProps) {
  const drag = useReorderableDrag();
  const [isChoosing, setChoosing] = useState(false);
  const moves = [
    { label: strings.moves.top, to: 0, possible: index > 1 },
    { label: strings.moves.up, to: index - 1, possible: index > 0 },
    { label: strings.moves.down, to: index + 1, possible: index < count - 1 },
  ].filter(({ possible }) => possible);

  function move(chosen: string) {
    setChoosing(false);
    moves.filter(({ label }) => label === chosen).forEach(({ to }) => onMove(to));
  }

  return (
    <>
      <IconButton
        icon="drag-horizontal-variant"
        ink="soft"
        label={strings.reorder(name)}
        accessibilityHint={strings.reorderHint}
        accessibilityActions={moves.map(({ label }) => ({ name: label, label }))}
        disabled={moves.length === 0}
        style={styles.handle}
        delayLongPress={HOLD_MS}
        onAccessibilityAction={({ nativeEvent }) => move(nativeEvent.actionName)}
        onLongPress={drag}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={name} onClose={() => setChoosing(false)}>
          {moves.map(({ label }) => (
            <Button key={label} kind="grey" label={label} onPress={() => move(label)} />
          ))}
        </Sheet>
      )}
    </>
  );
}

// Otherwise a browser takes the drag for a scroll.
const styles = StyleSheet.create({ handle: { touchAction: "none" } });

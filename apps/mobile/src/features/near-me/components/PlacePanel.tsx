import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Card, Row, space, Text } from "@/design-system";
import type { LegWords } from "@/shared/position/describeLeg";

import { Signpost } from "./Signpost";

interface PlacePanelProps extends PropsWithChildren {
  title: string;
  note: string;
  words: LegWords;
}

/** The way to one place. Its children are what can be done about it. */
export function PlacePanel({ title, note, words, children }: PlacePanelProps) {
  return (
    <Card style={styles.panel}>
      <Row
        accessible
        role="group"
        aria-label={`${title}, ${words.spoken}, ${note}`}
        wrap
        gap="md"
        style={styles.top}
      >
        <Signpost words={words} />
        <View style={styles.words}>
          <Text variant="subheading">{title}</Text>
          <Text ink="soft">{note}</Text>
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.md },
  top: { alignItems: "flex-start" },
  words: { flexGrow: 1, flexBasis: "50%", gap: space.xxs },
});

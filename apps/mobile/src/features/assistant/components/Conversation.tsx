import { useRef, useState } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from "react-native";

import { Button, contentStyles, space } from "@/design-system";
import { ListingRow } from "@/shared/rows/ListingRow";

import type { ChatMessage } from "../stores/chat";
import { strings } from "../strings";
import { Bubble } from "./Bubble";

const MESSAGES_PER_PAGE = 12;

interface ConversationProps {
  messages: readonly ChatMessage[];
  pending: string | undefined;
}

export function Conversation({ messages, pending }: ConversationProps) {
  const scroller = useRef<ScrollView>(null);
  const scrolledFor = useRef<string>(undefined);
  const [hidden, setHidden] = useState(Math.max(0, messages.length - MESSAGES_PER_PAGE));
  const [older, latest] = [messages.slice(hidden, -2), messages.slice(-2)];
  const latestKey = pending === undefined ? latest[0]?.id : `asking after ${latest[0]?.id ?? ""}`;

  // An answer with its cards is taller than the screen, so its start is shown and not its end.
  const showFromItsStart = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (scrolledFor.current !== latestKey) {
      const animated = scrolledFor.current !== undefined;
      scrolledFor.current = latestKey;
      scroller.current?.scrollTo({ y: layout.y - space.sm, animated });
    }
  };
  const show = ({ id, role, text, citedIds }: ChatMessage) => (
    <View key={id} style={styles.stack}>
      <Bubble role={role} text={text} />
      {citedIds.map((cited) => (
        <ListingRow key={cited} id={cited} testID={`cited-${cited}`} />
      ))}
    </View>
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyles.list, styles.stack]}
    >
      {hidden > 0 && (
        <Button
          kind="text"
          label={strings.earlier}
          onPress={() => setHidden(Math.max(0, hidden - MESSAGES_PER_PAGE))}
        />
      )}
      {(pending === undefined ? older : [...older, ...latest]).map(show)}
      <View key={latestKey} style={styles.stack} onLayout={showFromItsStart}>
        {pending === undefined ? (
          latest.map(show)
        ) : (
          <>
            <Bubble role="user" text={pending} />
            <Bubble role="assistant" text={strings.thinking} />
          </>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.md } });

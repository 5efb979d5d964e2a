import { useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";

import { BackHeader, GUTTER, IconButton, Screen, space, TextField } from "@/design-system";

import { SearchResults } from "../components/SearchResults";
import { strings } from "../strings";

const MAX_LENGTH = 100;

export function SearchScreen() {
  const [text, setText] = useState("");
  // The field shows each key at once, and the results follow when there is time.
  const settledText = useDeferredValue(text);
  return (
    <Screen header={<BackHeader title={strings.title} />}>
      <View style={styles.field}>
        <TextField
          label={strings.field}
          hideLabel
          placeholder={strings.field}
          icon="magnify"
          value={text}
          onChangeText={setText}
          maxLength={MAX_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            text !== "" && (
              <IconButton
                icon="close"
                ink="soft"
                label={strings.clear}
                onPress={() => setText("")}
              />
            )
          }
        />
      </View>
      <SearchResults text={settledText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingTop: space.xs, paddingBottom: space.sm },
});

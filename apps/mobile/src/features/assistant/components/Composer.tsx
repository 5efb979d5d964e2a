import { MAX_MESSAGE_LENGTH } from "@antique-show/types";
import { Platform, View } from "react-native";

import { GUTTER, IconButton, Notice, space, TextField, themedStyles } from "@/design-system";
import { strings as sharedStrings } from "@/shared/strings";

import { setDraft, useDraft } from "../stores/draft";
import { strings } from "../strings";

interface ComposerProps {
  isOnline: boolean;
  isBusy: boolean;
  hasFailed: boolean;
  onSend: (message: string) => void;
}

export function Composer({ isOnline, isBusy, hasFailed, onSend }: ComposerProps) {
  const styles = useStyles();
  const draft = useDraft(({ text }) => text);
  const message = draft.trim();
  return (
    <View style={styles.composer}>
      {!isOnline && (
        <Notice icon="wifi-off" tone="warning" message={sharedStrings.needsConnection} />
      )}
      {isOnline && hasFailed && (
        <Notice icon="alert-circle-outline" tone="danger" message={strings.failed} />
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            label={strings.field}
            hideLabel
            placeholder={strings.placeholder}
            value={draft}
            onChangeText={setDraft}
            maxLength={MAX_MESSAGE_LENGTH}
            // A browser's text area neither grows nor sends on Enter.
            multiline={Platform.OS !== "web"}
            submitBehavior="blurAndSubmit"
            enterKeyHint="send"
            onSubmitEditing={() => onSend(message)}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          kind="filled"
          label={strings.send}
          disabled={!isOnline || isBusy || message === ""}
          onPress={() => onSend(message)}
          style={styles.send}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  composer: {
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colours.border,
    backgroundColor: colours.surface,
  },
  row: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
  field: { flex: 1 },
  input: { maxHeight: 112 },
  send: { marginBottom: 3 },
}));

import { StyleSheet } from "react-native";

import { TextField } from "@/design-system";
import type { Listing } from "@/shared/catalogue/listing";
import { MAX_NOTE_LENGTH } from "@/shared/saved/favourites";

import { useNote } from "../hooks/useNote";
import { strings } from "../strings";

const WARN_AT_CHARACTERS_LEFT = 100;

interface NoteFieldProps {
  vendor: Listing;
}

export function NoteField({ vendor }: NoteFieldProps) {
  const { text, failed, change } = useNote(vendor);
  const left = MAX_NOTE_LENGTH - text.length;
  return (
    <TextField
      multiline
      label={strings.note}
      placeholder={strings.notePlaceholder}
      hint={left < WARN_AT_CHARACTERS_LEFT ? strings.noteRoom(left) : strings.noteHint}
      error={failed ? strings.noteNotSaved : undefined}
      maxLength={MAX_NOTE_LENGTH}
      value={text}
      style={styles.input}
      onChangeText={change}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 72 } });

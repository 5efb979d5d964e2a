import { ScrollView, StyleSheet, View } from "react-native";

import { Chip, contentStyles, EmptyState } from "@/design-system";

import { strings } from "../strings";

interface StartersProps {
  onChoose: (question: string) => void;
}

export function Starters({ onChoose }: StartersProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyles.sections}>
      <EmptyState icon="creation" title={strings.greeting} message={strings.hint}>
        <View style={styles.starters}>
          {strings.starters.map((starter) => (
            <Chip key={starter} label={starter} tinted onPress={() => onChoose(starter)} />
          ))}
        </View>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ starters: { alignItems: "center" } });

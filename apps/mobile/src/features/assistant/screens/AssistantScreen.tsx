import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { BackHeader, IconButton, Screen, useConfirm } from "@/design-system";
import { useFlag } from "@/services/flags/flag";
import { useServices } from "@/services/services";
import { useStored, useWrite } from "@/shared/storage/useStored";

import { Composer } from "../components/Composer";
import { Conversation } from "../components/Conversation";
import { Starters } from "../components/Starters";
import { useAsk } from "../hooks/useAsk";
import { chatQuery, clearChat } from "../stores/chat";
import { setDraft } from "../stores/draft";
import { strings } from "../strings";

export function AssistantScreen() {
  const messages = useStored(chatQuery);
  const isOnline = useFlag(useServices().online);
  const { ask, pending, hasFailed } = useAsk();
  const confirm = useConfirm();
  const write = useWrite();
  const isBusy = pending !== undefined;
  const hasHistory = Boolean(messages?.length);

  const send = (message: string) => {
    if (isOnline && !isBusy && message !== "") {
      Keyboard.dismiss();
      ask(message);
    }
  };
  const start = (starter: string) => {
    setDraft(starter);
    send(starter);
  };
  const clear = async () => {
    if (await confirm({ ...strings.confirmClear, icon: "delete-outline", destructive: true })) {
      await write(clearChat);
    }
  };
  const clearButton = hasHistory && (
    <IconButton
      icon="delete-outline"
      label={strings.clear}
      disabled={isBusy}
      onPress={() => void clear()}
    />
  );

  return (
    <Screen header={<BackHeader title={strings.title} action={clearButton} />}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <View style={styles.fill}>
          {messages &&
            (hasHistory || isBusy ? (
              <Conversation messages={messages} pending={pending} />
            ) : (
              <Starters onChoose={start} />
            ))}
        </View>
        <Composer isOnline={isOnline} isBusy={isBusy} hasFailed={hasFailed} onSend={send} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

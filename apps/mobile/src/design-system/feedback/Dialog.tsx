import type { PropsWithChildren } from "react";
import { Modal, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { Row } from "../layout/Row";
import { Button } from "../primitives/Button";
import type { IconName } from "../primitives/Icon";
import { IconDisc } from "../primitives/IconDisc";
import { Text } from "../primitives/Text";
import { strings } from "../strings";
import { radius, space } from "../theme/metrics";
import { themedStyles } from "../theme/useTheme";

export interface Question {
  icon: IconName;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface DialogProps extends Question, PropsWithChildren {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Shows while it is mounted. For a plain yes or no, call `useConfirm` instead. */
export function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = strings.cancel,
  destructive,
  onConfirm,
  onCancel,
  children,
}: DialogProps) {
  const styles = useStyles();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <View style={styles.dialog}>
            <View style={styles.disc}>
              <IconDisc icon={icon} size={56} />
            </View>
            <Text variant="heading" role="heading" centred>
              {title}
            </Text>
            {message && (
              <Text ink="soft" centred>
                {message}
              </Text>
            )}
            {children}
            <Row wrap style={styles.buttons}>
              <Button kind="grey" label={cancelLabel} style={styles.button} onPress={onCancel} />
              <Button
                kind={destructive ? "danger" : "filled"}
                label={confirmLabel}
                style={styles.button}
                onPress={onConfirm}
              />
            </Row>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.xl },
  dialog: {
    width: "100%",
    maxWidth: 340,
    gap: space.md,
    padding: space.xxl,
    borderRadius: radius.lg,
    backgroundColor: colours.surface,
  },
  disc: { alignSelf: "center" },
  buttons: { marginTop: space.sm, rowGap: space.sm },
  button: { flexGrow: 1, minWidth: "45%" },
}));

import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { PropsWithChildren } from "react";
import { Modal, Pressable, StyleSheet, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Row } from "../layout/Row";
import { IconButton } from "../primitives/IconButton";
import { Text } from "../primitives/Text";
import { strings } from "../strings";
import { duration, GUTTER, radius, space } from "../theme/metrics";
import { themedStyles } from "../theme/useTheme";
import { ConfirmProvider } from "./confirm";

const TALLEST = 0.85;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** Shows while it is mounted. The modal gives it a focus trap and Android's back button. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        {/* iOS presents a dialog over this modal only if it is rendered inside it. */}
        <ConfirmProvider>
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
            onPress={onClose}
          />
          <BottomSheet
            enablePanDownToClose
            animationConfigs={{ duration: duration.fast }}
            maxDynamicContentSize={height * TALLEST}
            // The library's defaults present the whole sheet as one slider, hiding its content.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={null}
            handleComponent={Handle}
            style={styles.sheet}
            onClose={onClose}
          >
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: bottom + GUTTER }]}
            >
              <Row spread>
                <Text variant="heading" role="heading">
                  {title}
                </Text>
                <IconButton kind="grey" icon="close" label={strings.close} onPress={onClose} />
              </Row>
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </ConfirmProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Handle() {
  return <Row style={useStyles().handle} />;
}

const useStyles = themedStyles((colours) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  // The web's focus trap can land here, and would draw a ring round the whole screen.
  backdrop: { outlineStyle: "solid", outlineWidth: 0 },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.surface,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.full,
    backgroundColor: colours.outline,
  },
  content: { gap: space.md, paddingHorizontal: GUTTER },
}));

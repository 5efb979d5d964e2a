import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { Entrance } from "../layout/Entrance";
import { Icon } from "../primitives/Icon";
import { Text } from "../primitives/Text";
import { radius, shadow, space } from "../theme/metrics";
import { themedStyles } from "../theme/useTheme";

const KINDS = {
  success: { icon: "check-circle-outline", lastsMs: 3000 },
  danger: { icon: "alert-circle-outline", lastsMs: 6000 },
} as const;

interface Toast {
  message: string;
  tone: keyof typeof KINDS;
}

const useToastStore = create<{ toast?: Toast }>(() => ({}));

export function showToast(message: string, tone: Toast["tone"] = "success"): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const hide = () => useToastStore.setState({ toast: undefined });
    const timer = setTimeout(hide, KINDS[toast.tone].lastsMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { top: top + space.sm }]}>
      {toast && (
        <Entrance key={toast.message} style={styles.toast}>
          <Icon name={KINDS[toast.tone].icon} ink={toast.tone} />
          <Text variant="label">{toast.message}</Text>
        </Entrance>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  host: { position: "absolute", left: space.lg, right: space.lg, pointerEvents: "none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: shadow.raised,
  },
}));

import { shelvesOf } from "@antique-show/shared/matching";
import type { PhotoMode } from "@antique-show/types";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { Spinner } from "@/design-system";
import { useGuide } from "@/shared/catalogue/useGuide";

import { strings } from "../strings";

const SLOW_AFTER_MS = 8000;
const UPLOAD_HEAD_START_MS = 100;

interface WaitingProps {
  mode: PhotoMode;
}

export function Waiting({ mode }: WaitingProps) {
  const guide = useGuide();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timers = [
      setTimeout(() => setIsSlow(true), SLOW_AFTER_MS),
      // The wait for the network hides the one-time cost of indexing the show.
      setTimeout(() => shelvesOf(guide), UPLOAD_HEAD_START_MS),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [guide]);
  return (
    <View aria-live="polite">
      <Spinner label={isSlow ? strings.picker.slow : strings.modes[mode].working} />
    </View>
  );
}

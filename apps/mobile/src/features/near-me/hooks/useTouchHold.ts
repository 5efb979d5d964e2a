import { useEffect, useRef, useState } from "react";
import type { PointerEvent } from "react-native";

/** Covers the gap between two taps, and between a flick and its first scroll event. */
const SETTLE_MS = 600;
/** No real finger is this still. The end of a touch is lost if its view goes first. */
const LOST_TOUCH_MS = 30_000;

/** Whether a finger is on the list, has only just left it, or has set it gliding. */
export function useTouchHold() {
  const [isTouched, setIsTouched] = useState(false);
  const isDown = useRef(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function release() {
    isDown.current = false;
    setIsTouched(false);
  }

  function hold() {
    setIsTouched(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(release, isDown.current ? LOST_TOUCH_MS : SETTLE_MS);
  }

  function press() {
    isDown.current = true;
    hold();
  }

  function lift() {
    if (isDown.current) {
      isDown.current = false;
      hold();
    }
  }

  return {
    isTouched,
    /** Phones send touch events. A mouse sends only pointer events. */
    areaProps: {
      onTouchStart: press,
      onTouchMove: press,
      onTouchEnd: lift,
      onTouchCancel: lift,
      onPointerDown: press,
      onPointerUp: lift,
      onPointerLeave: ({ nativeEvent }: PointerEvent) => {
        // A finger "leaves" when the browser takes it over for scrolling, though it is still down.
        if (nativeEvent.pointerType === "mouse") {
          lift();
        }
      },
    },
    /** Android cancels the touch when a drag begins. */
    dragProps: { onScrollBeginDrag: press, onScrollEndDrag: lift },
    onScroll: hold,
  };
}

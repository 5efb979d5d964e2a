import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

import type { Flag } from "./flag";

// iOS is "inactive" under its own permission dialogs and the app switcher, but still in front.
const foreground = createStore(() => AppState.currentState !== "background");
AppState.addEventListener("change", (state) => foreground.setState(state !== "background"));

export const deviceForeground: Flag = foreground;

import { openSettings } from "expo-linking";

import type { SystemSettings } from "./systemSettings";

export const deviceSystemSettings: SystemSettings = {
  open: () =>
    openSettings().then(
      () => true,
      () => false
    ),
};

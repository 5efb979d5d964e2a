import { createContext, type PropsWithChildren, use } from "react";

import { useStored } from "../storage/useStored";
import { readSettings, type Settings } from "./settings";

const SettingsContext = createContext<Settings | undefined>(undefined);

/** Holds its children back until the database has opened. */
export function SettingsProvider({ children }: PropsWithChildren) {
  const settings = useStored({ key: "settings", read: readSettings });
  return settings && <SettingsContext value={settings}>{children}</SettingsContext>;
}

export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (!settings) {
    throw new Error("useSettings needs a SettingsProvider");
  }
  return settings;
}

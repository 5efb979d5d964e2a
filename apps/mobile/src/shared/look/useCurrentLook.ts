import type { Tags } from "@antique-show/types";

import { useStored } from "../storage/useStored";
import { looksQuery, type StoredLook } from "./storedLooks";

const latestOutfit = (looks: StoredLook[]) =>
  looks.find(({ look }) => look.mode === "style")?.look.seen;

/** What the latest Style match saw, as she corrected it. */
export function useCurrentLook(): Tags | undefined {
  return useStored(looksQuery, latestOutfit);
}

import type { Guide } from "@antique-show/shared/guide";
import { createContext, use } from "react";

export const GuideContext = createContext<Guide | undefined>(undefined);

/** The current catalogue. No screen mounts before there is one. */
export function useGuide(): Guide {
  const guide = use(GuideContext);
  if (!guide) {
    throw new Error("useGuide needs a GuideContext");
  }
  return guide;
}

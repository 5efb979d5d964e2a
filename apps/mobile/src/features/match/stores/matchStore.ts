import { create } from "zustand";

import type { Photo } from "@/services/photos/photos";
import type { StoredLook } from "@/shared/look/storedLooks";

export interface OpenLook extends StoredLook {
  /** The backend's doubts about the photo. */
  advice?: string[];
}

interface MatchState {
  /** The look last made or changed. Results shows it without waiting for the disk. */
  latest?: OpenLook;
  /** A photo that outlived the app's process, on its way to the picker. */
  recovered?: Photo;
}

export const useMatchStore = create<MatchState>(() => ({}));

import { lookFrom, reviseLook, type Revision } from "@antique-show/shared/pairing";
import type { Analysis, PhotoMode } from "@antique-show/types";
import { v4 as uuid } from "uuid";

import { useServices } from "@/services/services";
import { looksQuery, storeLook } from "@/shared/look/storedLooks";
import { useStored, useWrite } from "@/shared/storage/useStored";

import { type OpenLook, useMatchStore } from "../stores/matchStore";

/** Null when there is no such look, and undefined until that is known. */
export function useLook(id: string): OpenLook | null | undefined {
  const latest = useMatchStore(({ latest }) => (latest?.id === id ? latest : undefined));
  const stored = useStored(looksQuery, (looks) =>
    latest ? null : (looks.find((look) => look.id === id) ?? null)
  );
  return latest ?? stored;
}

/** Makes a look of the backend's reply, and returns its id. */
export function useCreateLook(): (mode: PhotoMode, analysis: Analysis) => string {
  const { clock } = useServices();
  const write = useWrite();
  return (mode, analysis) => {
    const { advice } = analysis;
    const latest = { id: uuid(), createdAt: clock.now(), look: lookFrom(mode, analysis), advice };
    useMatchStore.setState({ latest });
    // A photo of no outfit must not become the look that Near Me goes by.
    if (!advice?.includes("no-outfit")) {
      void write((db) => storeLook(db, latest));
    }
    return latest.id;
  };
}

export function useReviseLook(open: OpenLook): (revision: Revision) => OpenLook {
  const write = useWrite();
  return (revision) => {
    const latest = { ...open, look: reviseLook(open.look, revision) };
    useMatchStore.setState({ latest });
    void write((db) => storeLook(db, latest));
    return latest;
  };
}

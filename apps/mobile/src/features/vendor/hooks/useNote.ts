import { useRef, useState } from "react";

import { useServices } from "@/services/services";
import type { Listing } from "@/shared/catalogue/listing";
import { writeNote } from "@/shared/saved/favourites";
import { useFavourite } from "@/shared/saved/useSaved";
import { useWrite } from "@/shared/storage/useStored";

interface Note {
  text: string;
  failed: boolean;
  change: (text: string) => void;
}

/** Stores every keystroke, so that no way of leaving the screen or the app loses one. */
export function useNote(vendor: Listing): Note {
  const { clock } = useServices();
  const write = useWrite();
  const stored = useFavourite(vendor.id)?.note ?? "";
  const [unsaved, setUnsaved] = useState<string>();
  const [failed, setFailed] = useState(false);
  const waiting = useRef<{ text: string }>(undefined);

  // Keystrokes join the write that is still waiting its turn, so the queue never lags the typing.
  async function change(text: string) {
    setUnsaved(text);
    if (waiting.current) {
      waiting.current.text = text;
      return;
    }
    const batch = { text };
    waiting.current = batch;
    const close = () => {
      waiting.current = waiting.current === batch ? undefined : waiting.current;
    };
    const saved = await write((db) => {
      close();
      return writeNote(db, vendor, batch.text, clock.now());
    });
    close();
    setFailed(!saved);
    if (saved) {
      setUnsaved((latest) => (latest === batch.text ? undefined : latest));
    }
  }

  return { text: unsaved ?? stored, failed, change: (text) => void change(text) };
}

import type { Analysis, PhotoMode } from "@antique-show/types";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import type { Photo, PhotoSource } from "@/services/photos/photos";
import { useServices } from "@/services/services";

import { useMatchStore } from "../stores/matchStore";

export type Problem = "denied" | "unreadable" | "failed";

interface Progress {
  isWorking?: boolean;
  problem?: Problem;
}

/** From the picker to the backend's reply. The photo is held for a retry until the screen closes. */
export function usePhotoAnalysis(mode: PhotoMode, onAnalysed: (analysis: Analysis) => void) {
  const { api, photos } = useServices();
  const [photo, setPhoto] = useState<Photo>();
  const [progress, setProgress] = useState<Progress>({});
  const attempt = useRef<AbortController>(undefined);
  const { mutateAsync } = useMutation({
    mutationFn: (upload: { photo: Photo; signal: AbortSignal }) =>
      api.analyse(upload.photo, mode, upload.signal),
  });

  useEffect(() => () => attempt.current?.abort(), []);
  useEffect(() => photo && (() => photos.discard(photo)), [photo, photos]);

  /** Runs `work` in place of any earlier attempt. Once it is cancelled, nothing comes of it. */
  async function run(work: (signal: AbortSignal) => Promise<Problem | undefined>) {
    attempt.current?.abort();
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    setProgress({ isWorking: true });
    const problem = await work(signal);
    if (problem && !signal.aborted) {
      setProgress({ problem });
    }
  }

  async function upload(prepared: Photo, signal: AbortSignal) {
    const analysis = await mutateAsync({ photo: prepared, signal }).catch(() => undefined);
    if (analysis && !signal.aborted) {
      onAnalysed(analysis);
    }
    return analysis ? undefined : "failed";
  }

  const analyse = (picked: Photo) =>
    run(async (signal) => {
      setPhoto(undefined);
      const prepared = await photos.prepare(picked).catch(() => undefined);
      if (!prepared) {
        return "unreadable";
      }
      if (signal.aborted) {
        photos.discard(prepared);
        return undefined;
      }
      setPhoto(prepared);
      return upload(prepared, signal);
    });

  const recovered = useMatchStore((state) => state.recovered);
  const resume = useEffectEvent(analyse);
  useEffect(() => {
    if (recovered) {
      useMatchStore.setState({ recovered: undefined });
      queueMicrotask(() => void resume(recovered));
    }
  }, [recovered]);

  async function pick(source: PhotoSource) {
    const picked = await photos.pick(source, mode).catch(() => "unreadable" as const);
    if (typeof picked === "object") {
      await analyse(picked);
    } else if (picked !== "cancelled") {
      setProgress({ problem: picked });
    }
  }

  return {
    ...progress,
    photo,
    pick: (source: PhotoSource) => void pick(source),
    retry: photo && (() => void run((signal) => upload(photo, signal))),
    cancel: () => {
      attempt.current?.abort();
      setProgress({});
    },
  };
}

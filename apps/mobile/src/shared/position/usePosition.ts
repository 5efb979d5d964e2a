import type { Fix } from "@antique-show/shared/geo";
import { useEffect } from "react";
import { useStore } from "zustand";

import type { LocationAccess } from "@/services/location/location";
import { type Services, useServices } from "@/services/services";

import { useMinute } from "../hours/useMinute";
import { createPositionTracker, type PositionState, type PositionTracker } from "./positionTracker";

/** Why there is no position. */
export type NoPositionStatus =
  Exclude<LocationAccess, "granted"> | "checking" | "waiting" | "error";

export type Position = { status: "located"; fix: Fix } | { status: NoPositionStatus; fix: null };

const trackers = new WeakMap<Services, PositionTracker>();

function trackerOf(services: Services): PositionTracker {
  const tracker = trackers.get(services) ?? createPositionTracker(services);
  trackers.set(services, tracker);
  return tracker;
}

export function usePositionTracker(): PositionTracker {
  return trackerOf(useServices());
}

function usePositionState<T>(select: (state: PositionState) => T): T {
  return useStore(usePositionTracker().store, select);
}

const anchorOf = ({ track }: PositionState) => track?.anchor ?? null;

function whyNoPosition({ access, failures }: PositionState): NoPositionStatus {
  if (access === "granted") {
    return failures > 0 ? "error" : "waiting";
  }
  return access ?? "checking";
}

/**
 * The live position, which changes only when the 25 m rule calls for a refresh. It never prompts.
 * The watch runs while any caller is `enabled`, so a screen passes whether it is focused.
 */
export function usePosition({ enabled }: { enabled: boolean }): Position {
  const tracker = usePositionTracker();
  useEffect(() => (enabled ? tracker.retain() : undefined), [enabled, tracker]);
  const fix = usePositionState(anchorOf);
  const status = usePositionState(whyNoPosition);
  return fix ? { status: "located", fix } : { status, fix };
}

/** Every usable fix, about one a second, while a `usePosition` keeps the watch running. */
export function useLatestFix({ enabled } = { enabled: true }): Fix | null {
  return usePositionState(({ track }) => (enabled && track ? track.latest : null));
}

/** A recent position if access was already given. It never prompts and starts no watch. */
export function useKnownPosition(): Fix | null {
  const tracker = usePositionTracker();
  useEffect(() => void tracker.glance(), [tracker]);
  return usePositionState(anchorOf);
}

/** The position's age in whole minutes, or null while it is live. */
export function useStaleMinutes(): number | null {
  const { clock } = useServices();
  useMinute();
  return usePositionState(({ track, isProvisional }) => {
    const minutes = track ? Math.max(0, Math.floor((clock.now() - track.latest.time) / 60_000)) : 0;
    return minutes > 0 || (track && isProvisional) ? minutes : null;
  });
}

import type { Fix } from "@antique-show/shared/geo";
import { advanceTrack, type Track } from "@antique-show/shared/nearby";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { LocationAccess } from "@/services/location/location";
import type { Services } from "@/services/services";

/** An older position says little about where a walker is now. */
const USABLE_FOR_MS = 10 * 60_000;
/** A watch can die without a word, so one that is silent this long is started afresh. */
const SILENCE_MS = 30_000;
/** Android's quick settings and a browser's site settings change access with the app in front. */
const ACCESS_POLL_MS = 2000;
const FIRST_RETRY_MS = 250;

export interface PositionState {
  /** Null until it has been read. */
  access: LocationAccess | null;
  /** Null unless access is granted and there is a recent fix. */
  track: Track | null;
  /** True while the track is only a one-off reading, which the first live fix replaces. */
  isProvisional: boolean;
  /** Errors and silences since the last fix. */
  failures: number;
}

export interface PositionTracker {
  store: StoreApi<PositionState>;
  /** Keeps the app's one watch running, while the app is in front, until the result is called. */
  retain: () => () => void;
  /** Finds a position without a prompt or a watch. */
  glance: () => Promise<void>;
  /** Shows the system's prompt. Only ever call it from a press. */
  requestAccess: () => Promise<LocationAccess>;
  retry: () => void;
}

type Devices = Pick<Services, "location" | "clock" | "foreground">;

export function createPositionTracker({ location, clock, foreground }: Devices): PositionTracker {
  const store = createStore<PositionState>(() => ({
    access: null,
    track: null,
    isProvisional: false,
    failures: 0,
  }));
  const isRecent = (fix: Fix) => clock.now() - fix.time <= USABLE_FOR_MS;
  let holders = 0;
  /** Rises at each stop, so that an answer which comes after it is dropped. */
  let run = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopWatch: (() => void) | undefined;
  let stopFollowingForeground: (() => void) | undefined;

  function schedule(action: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function setAccess(access: LocationAccess) {
    store.setState(({ track }) => ({
      access,
      track: access === "granted" && track && isRecent(track.latest) ? track : null,
    }));
  }

  /** Only a request can tell blocked from denied, so a plain read must not undo that. */
  async function readAccess() {
    const access = await location.getAccess();
    const isStillBlocked =
      store.getState().access === "blocked" && (access === "denied" || access === "notAsked");
    setAccess(isStillBlocked ? "blocked" : access);
    return access;
  }

  function offer(fix: Fix | null) {
    const { access, track } = store.getState();
    const isNews = !track || (fix !== null && fix.time - track.latest.time > SILENCE_MS);
    if (fix && access === "granted" && isRecent(fix) && isNews) {
      store.setState({ track: advanceTrack(null, fix), isProvisional: true });
    }
  }

  function onFix(fix: Fix) {
    schedule(() => fail(0), SILENCE_MS);
    // iOS opens a watch with its cached fix, whatever its age.
    if (isRecent(fix)) {
      store.setState(({ track, isProvisional }) => ({
        track: advanceTrack(isProvisional ? null : track, fix),
        isProvisional: false,
        failures: 0,
      }));
    }
  }

  function fail(retryInMs: number) {
    stop();
    store.setState(({ failures }) => ({ failures: failures + 1 }));
    schedule(restart, retryInMs);
  }

  function onError() {
    fail(Math.min(SILENCE_MS, FIRST_RETRY_MS * 2 ** store.getState().failures));
  }

  async function start() {
    const thisRun = run;
    const access = await readAccess();
    if (thisRun !== run) {
      return;
    }
    if (access !== "granted") {
      schedule(restart, ACCESS_POLL_MS);
      return;
    }
    schedule(() => fail(0), SILENCE_MS);
    stopWatch = location.watch(onFix, onError);
    offer(await location.lastKnownFix());
  }

  function stop() {
    run++;
    clearTimeout(timer);
    stopWatch?.();
    stopWatch = undefined;
  }

  function restart() {
    stop();
    if (holders > 0 && foreground.getState()) {
      void start();
    }
  }

  return {
    store,
    retain() {
      if (++holders === 1) {
        stopFollowingForeground = foreground.subscribe(restart);
        restart();
      }
      return () => {
        if (--holders === 0) {
          stopFollowingForeground?.();
          stop();
        }
      };
    },
    async glance() {
      if (holders > 0 || (await readAccess()) !== "granted") {
        return;
      }
      offer(await location.lastKnownFix());
      if (!store.getState().track) {
        offer(await location.currentFix().catch(() => null));
      }
    },
    async requestAccess() {
      const access = await location.requestAccess();
      setAccess(access);
      if (access !== "granted" || !stopWatch) {
        restart();
      }
      return access;
    },
    retry() {
      store.setState({ failures: 0 });
      restart();
    },
  };
}

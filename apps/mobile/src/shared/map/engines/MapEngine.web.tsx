import { MAX_ZOOM } from "@antique-show/shared/clusters";
import { type ComponentType, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { create } from "zustand";

import type { EngineLimits, EngineProps } from "./engine";
import { PlanMap } from "./PlanMap";

/** Leaves the network to the first screen for this long. */
const PRELOAD_AFTER_MS = 2000;

export const engineLimits: EngineLimits = { closestZoom: MAX_ZOOM, pinMargin: 16 };

const useLibrary = create<{ LibreMap?: ComponentType<EngineProps> }>(() => ({}));

function loadLibrary() {
  if (navigator.onLine) {
    import("./libre/LibreMap").then(
      ({ LibreMap }) => useLibrary.setState({ LibreMap }),
      // The plan stands in, and the next map to open tries again.
      () => undefined
    );
  }
}

// MapLibre is a bundle of its own, fetched ahead so that it is there when the signal is not.
setTimeout(loadLibrary, PRELOAD_AFTER_MS);

/** The plan shows until MapLibre has loaded, and in a browser that has no WebGL. */
export function MapEngine(props: EngineProps) {
  const library = useLibrary();
  useEffect(loadLibrary, []);
  const plan = <PlanMap {...props} />;
  return library.LibreMap ? (
    <ErrorBoundary fallback={plan}>
      <library.LibreMap {...props} />
    </ErrorBoundary>
  ) : (
    plan
  );
}

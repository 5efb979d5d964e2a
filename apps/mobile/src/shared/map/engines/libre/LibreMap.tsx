import "maplibre-gl/dist/maplibre-gl.css";

import { type Camera, MAX_ZOOM, MIN_ZOOM } from "@antique-show/shared/clusters";
import { AttributionControl, Map as Libre, prewarm, setWorkerUrl } from "maplibre-gl";
import { type CSSProperties, useEffect, useEffectEvent, useRef, useState } from "react";

import { useColours } from "@/design-system";

import { strings } from "../../strings";
import { type EngineProps, FLIGHT_MS, pressHandlerOf } from "../engine";
import { PlanMap } from "../PlanMap";
import { LibreMarker } from "./LibreMarker";
import { DOTS_IMAGE, DOTS_PIXEL_RATIO, drawDots, toLngLat, ZOOM_OFFSET } from "./style";
import { useMapStyle } from "./useMapStyle";

// The bundler cannot see the worker, so the build copies it. Started now, it needs no signal later.
setWorkerUrl("/maplibre/maplibre-gl-worker.mjs");
prewarm();

const toLibre = ({ centre, zoom }: Camera) => ({
  center: toLngLat(centre),
  zoom: zoom - ZOOM_OFFSET,
});

function positionOf(map: Libre): Camera {
  const { lat, lng } = map.getCenter();
  return { centre: { lat, lon: lng }, zoom: map.getZoom() + ZOOM_OFFSET };
}

export function LibreMap(props: EngineProps) {
  const { camera, markers, route, onPressMarker } = props;
  const colours = useColours();
  const style = useMapStyle(route);
  const container = useRef<HTMLDivElement>(null);
  /** Set once it has drawn its ground. */
  const [map, setMap] = useState<Libre>();
  const isLive = onPressMarker !== undefined;

  const createMap = useEffectEvent((element: HTMLElement) => {
    const created = new Libre({
      ...toLibre(camera.viewport),
      container: element,
      style,
      interactive: isLive,
      minZoom: MIN_ZOOM - ZOOM_OFFSET,
      maxZoom: MAX_ZOOM - ZOOM_OFFSET,
      maxPitch: 0,
      dragRotate: false,
      renderWorldCopies: false,
      attributionControl: false,
      locale: { "Map.Title": strings.map },
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.addControl(new AttributionControl({ compact: false }), "bottom-left");
    created.on("style.load", () => {
      const dots = drawDots(colours);
      if (dots && !created.hasImage(DOTS_IMAGE)) {
        created.addImage(DOTS_IMAGE, dots, { pixelRatio: DOTS_PIXEL_RATIO });
      }
    });
    let last = positionOf(created);
    created.on("move", (event) => {
      // A resize also counts as a move, and a turn of the wheel carries no sign of its hand.
      const now = positionOf(created);
      if (!("isFlight" in event) && JSON.stringify(now) !== JSON.stringify(last)) {
        camera.release();
        camera.report(now);
      }
      last = now;
    });
    created.on("load", () => {
      setMap(created);
    });
    return created;
  });
  useEffect(() => {
    const created = container.current && createMap(container.current);
    return () => created?.remove();
  }, []);

  useEffect(() => void map?.setStyle(style), [map, style]);

  const arrived = useRef(false);
  const catchUp = useEffectEvent((ready: Libre) => {
    const duration = arrived.current && isLive ? FLIGHT_MS : 0;
    ready.easeTo({ ...toLibre(camera.viewport), duration }, { isFlight: true });
    arrived.current = true;
  });
  useEffect(() => map && catchUp(map), [map, camera.goal]);

  return (
    <>
      <div ref={container} style={{ ...FILL, visibility: map ? "visible" : "hidden" }} />
      {map ? (
        markers.map((marker) => (
          <LibreMarker
            key={marker.id}
            map={map}
            marker={marker}
            onPress={pressHandlerOf(marker, onPressMarker)}
          />
        ))
      ) : (
        <PlanMap {...props} />
      )}
    </>
  );
}

/** Isolated, or the markers would show through a sheet. */
const FILL: CSSProperties = { position: "absolute", inset: 0, isolation: "isolate" };
